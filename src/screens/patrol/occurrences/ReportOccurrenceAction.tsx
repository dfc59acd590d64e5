import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE } from '@wardline/domain/time/units'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { FormDialog } from '../../../components/forms/FormDialog'
import { Icon } from '../../../components/Icon'
import { ListRow } from '../../../components/ListRow'
import { useMyRounds } from '../../../context/patroller/useMyRounds'
import { usePagedQuery } from '../../../context/useApiQuery'
import { useMembership } from '../../../context/useMembership'
import { useNow } from '../../../context/useNow'
import { useFormats } from '../../../i18n/formats'
import { patrolPaths } from '../patrolPaths'
import { findOccurrenceRounds } from './occurrenceRounds'

interface SiteDialogProps {
    readonly onClose: () => void
}

function SiteDialog({ onClose }: SiteDialogProps): ReactNode {
    const { t } = useTranslation()
    const { dayAndTime } = useFormats()
    const today = useMyRounds().data ?? []
    const past = usePagedQuery(roundsApi.history, { query: {} })
    const rounds = findOccurrenceRounds(
        [...today, ...(past.data ?? [])],
        useMembership().user.id,
        useNow(MINUTE),
    )
    const hasNone = rounds.length === 0 && !past.isLoading

    return (
        <FormDialog
            title={t('occurrences.chooseSite')}
            text={t(`occurrences.${hasNone ? 'noSite' : 'chooseSiteHint'}`)}
            onDismiss={onClose}
        >
            {rounds.map((round) => (
                <ListRow
                    key={round.site.id}
                    title={round.site.name}
                    detail={`${round.name} · ${dayAndTime(round.scheduledStart, round.clock)}`}
                    trailing={<Icon name="chevron-right" />}
                    onPress={() => {
                        onClose()
                        router.push(patrolPaths.newOccurrence(round))
                    }}
                />
            ))}
        </FormDialog>
    )
}

/** Reports an occurrence from outside any round's page. */
export function ReportOccurrenceAction(): ReactNode {
    const { t } = useTranslation()
    const [isChoosing, setChoosing] = useState(false)
    return (
        <>
            <ActionButton
                kind="tonal"
                icon="alert-outline"
                label={t('occurrences.report')}
                onPress={() => {
                    setChoosing(true)
                }}
            />
            {isChoosing && (
                <SiteDialog
                    onClose={() => {
                        setChoosing(false)
                    }}
                />
            )}
        </>
    )
}
