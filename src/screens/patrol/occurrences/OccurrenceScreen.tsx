import {
    type OccurrenceDraft,
    occurrenceDraft,
} from '@wardline/domain/occurrences/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { DiscardGuard } from '../../../components/forms/DiscardGuard'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { Notice } from '../../../components/Notice'
import { Page } from '../../../components/shell/Page'
import { leavePage } from '../../../components/shell/PageHeader'
import { useCurrentFix } from '../../../context/patroller/useFix'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { useSavedForm } from '../../../context/useSavedDraft'
import { useFormats } from '../../../i18n/formats'
import { getOccurrenceDraftOptions } from './occurrenceDrafts'
import { OccurrenceFields } from './OccurrenceFields'

function AutomaticPosition(): ReactNode {
    const { t } = useTranslation()
    const { coordinates, distance } = useFormats()
    const fix = useCurrentFix()
    if (!fix)
        return (
            <ListRow
                title={t('occurrences.noPosition')}
                detail={t('occurrences.noPositionHint')}
                leading={<IconDisc icon="crosshairs-question" tone="neutral" />}
            />
        )
    return (
        <ListRow
            title={t('occurrences.position')}
            detail={[
                coordinates(fix),
                fix.accuracyM !== null && `±${distance(fix.accuracyM)}`,
            ]
                .filter(Boolean)
                .join(' · ')}
            leading={<IconDisc icon="crosshairs-gps" tone="good" />}
        />
    )
}

interface OccurrenceScreenProps {
    readonly round: Round
}

export function OccurrenceScreen({ round }: OccurrenceScreenProps): ReactNode {
    const { t } = useTranslation()
    const { patrol, devices } = useServices()
    const { user } = useMembership()
    const { occurrenceId } = useLocalSearchParams<{ occurrenceId?: string }>()
    const reported = round.occurrences.find(
        ({ id, by }) => id === occurrenceId && by.id === user.id,
    )
    // The round can end with the form open, and a new occurrence is accepted even then.
    const editing = hasEnded(round) ? undefined : reported
    const isLockedOut = reported !== editing
    const draft = useSavedForm<OccurrenceDraft, OccurrenceDraft>(
        occurrenceDraft,
        getOccurrenceDraftOptions(round.id, occurrenceId, reported),
    )
    const willAlert =
        useWatch({ control: draft.control, name: 'severity' }) === 'high' &&
        editing?.severity !== 'high'
    const saveLabel = t(`occurrences.${willAlert ? 'saveAndAlert' : 'save'}`)

    function save(): void {
        draft.submit(async (occurrence, clientId) => {
            await (editing
                ? patrol.editOccurrence(round.id, editing.id, occurrence)
                : patrol.reportOccurrence(round.id, occurrence, clientId))
            devices.system.haptic('success')
            leavePage()
        })
    }

    return (
        <Page
            title={t(`occurrences.${editing ? 'editTitle' : 'newTitle'}`)}
            subtitle={`${round.name} · ${round.site.name}`}
            footer={
                <>
                    <ErrorNotice text={draft.failure} />
                    <ActionButton
                        label={
                            isLockedOut ? t('occurrences.saveAsNew') : saveLabel
                        }
                        busy={draft.saving}
                        onPress={save}
                    />
                </>
            }
        >
            {isLockedOut && (
                <Notice
                    icon="lock-outline"
                    tone="warn"
                    text={t('occurrences.locked')}
                />
            )}
            {editing?.severity === 'high' && (
                <Notice
                    icon="information-outline"
                    tone="neutral"
                    text={t('occurrences.alertKept')}
                />
            )}
            <OccurrenceFields control={draft.control} />
            {!editing && <AutomaticPosition />}
            <DiscardGuard
                when={!draft.isBlank && !draft.saving}
                onDiscard={draft.discard}
            />
        </Page>
    )
}
