import type { Alert } from '@wardline/domain/alerts/schemas'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { QueryView } from '../../../components/QueryView'
import { PressScope } from '../../../components/PressGuard'
import { SectionTitle } from '../../../components/SectionTitle'
import { AppText } from '../../../components/AppText'
import { useAcknowledge } from '../../../context/live/useAcknowledge'
import { useAlert } from '../../../context/live/useAlerts'
import { useOptionalRound } from '../../../context/live/useBoard'
import {
    isEmergency,
    isCritical,
    isActiveEmergency,
} from '../../../stores/liveStore'
import { LiveMap } from '../../../components/desk/LiveMap'
import {
    MapAndPanel,
    type MapPlacement,
} from '../../../components/desk/MapAndPanel'
import { PendingPanel } from '../../../components/desk/PendingPanel'
import { WelfareSection } from '../../deskWelfare/WelfareSection'
import { usePanelThread } from '../../messages/usePanelThread'
import { NOTE_KINDS, type NoteKind } from '../NoteDialog'
import { AlertHeader } from './AlertHeader'
import { CallList } from './CallList'
import { DraftRow } from './DraftRow'
import { AlertEvidence } from './AlertEvidence'
import { SendHelp } from './SendHelp'
import { DispatchDetails } from './DispatchDetails'
import { Timeline } from './Timeline'
import { buildTimelineLines } from './timelineLines'
import { useCall } from './useCall'

interface StatusActionsProps {
    readonly alert: Alert
    readonly onResolve: () => void
}

function StatusActions({ alert, onResolve }: StatusActionsProps): ReactNode {
    const { t } = useTranslation()
    const { acknowledge, busy } = useAcknowledge(alert)
    const isOpen = alert.status === 'open'
    return (
        <PressScope resetKey={alert.status}>
            {isOpen && (
                <ActionButton
                    grow
                    icon="check"
                    label={t('alerts.actions.acknowledge')}
                    busy={busy}
                    onPress={acknowledge}
                />
            )}
            <ActionButton
                grow
                kind={isOpen ? 'outline' : 'main'}
                label={t('alerts.actions.resolveWithNote')}
                onPress={onResolve}
            />
        </PressScope>
    )
}

interface ContactActionsProps {
    readonly alert: Alert
    readonly phone: string | null | undefined
    readonly onMessage: () => void
}

function ContactActions({
    alert,
    phone,
    onMessage,
}: ContactActionsProps): ReactNode {
    const { t } = useTranslation()
    const call = useCall(alert)
    const fullLabel = t('alerts.actions.messagePatroller')
    return (
        <View className="flex-row flex-wrap gap-3">
            {phone ? (
                <ActionButton
                    grow
                    kind="tonal"
                    icon="phone"
                    label={t('alerts.actions.call')}
                    onPress={() => {
                        call({
                            role: 'patroller',
                            name: alert.patroller?.name ?? '',
                            number: phone,
                        })
                    }}
                />
            ) : null}
            <ActionButton
                grow
                kind="tonal"
                icon="message-text-outline"
                label={phone ? t('alerts.actions.message') : fullLabel}
                accessibilityLabel={fullLabel}
                onPress={onMessage}
            />
        </View>
    )
}

interface AlertPanelProps {
    readonly alertId: string
    readonly mapPlacement: MapPlacement
    /** Opens one of the screen's `useNoteDialogs`. */
    readonly onOpenNote: (kind: NoteKind) => void
    readonly onClose?: () => void
}

/** One alert, with all that an operator needs in order to act on it. */
export function AlertPanel({
    alertId,
    mapPlacement,
    onOpenNote,
    onClose,
}: AlertPanelProps): ReactNode {
    const { t } = useTranslation()
    const { alert, details } = useAlert(alertId)
    const round = useOptionalRound(alert?.round?.id)
    const { thread, openThread } = usePanelThread()
    if (!alert) return <PendingPanel query={details} onClose={onClose} />

    const isUnresolved = alert.status !== 'resolved'
    const instructions =
        isCritical(alert) && isUnresolved && details.data?.siteInstructions
    const hasMap =
        mapPlacement === 'beside' ||
        alert.position !== null ||
        alert.round !== null

    return (
        <MapAndPanel
            label={t('alerts.details.pageTitle')}
            mapPlacement={mapPlacement}
            map={
                hasMap && (
                    <LiveMap alert={alert} large={mapPlacement === 'beside'} />
                )
            }
            overlay={thread}
            header={
                <AlertHeader alert={alert} round={round} onClose={onClose} />
            }
            footer={
                isUnresolved && (
                    <StatusActions
                        alert={alert}
                        onResolve={() => {
                            onOpenNote('resolution')
                        }}
                    />
                )
            }
        >
            {NOTE_KINDS.map((kind) => (
                <DraftRow
                    key={kind}
                    kind={kind}
                    alertId={alertId}
                    onOpenNote={onOpenNote}
                />
            ))}
            {!isEmergency(alert) && (
                <AlertEvidence alert={alert} round={round} />
            )}
            <DispatchDetails alert={alert} details={details.data} />
            <ContactActions
                alert={alert}
                phone={details.data?.patrollerPhone}
                onMessage={() => {
                    openThread({
                        threadId: alert.threadId,
                        name: alert.patroller?.name ?? alert.round?.name ?? '',
                        addressee: alert.patroller ?? undefined,
                    })
                }}
            />
            {!isActiveEmergency(alert) && (
                <WelfareSection round={round} patroller={alert.patroller} />
            )}
            {instructions ? (
                <View className="gap-2">
                    <SectionTitle>
                        {t('alerts.details.instructions')}
                    </SectionTitle>
                    <AppText selectable>{instructions}</AppText>
                </View>
            ) : null}
            {details.data && <CallList details={details.data} />}
            {isActiveEmergency(alert) && (
                <SendHelp alert={alert} onMessage={openThread} />
            )}
            <SectionTitle>{t('alerts.details.timeline')}</SectionTitle>
            <QueryView query={details}>
                {({ timeline }) => (
                    <Timeline
                        lines={buildTimelineLines(t, alert, timeline, round)}
                        clock={alert.clock}
                    />
                )}
            </QueryView>
            <View className="flex-row flex-wrap gap-2">
                <ActionButton
                    grow
                    kind="quiet"
                    icon="note-plus-outline"
                    label={t('alerts.actions.addNote')}
                    onPress={() => {
                        onOpenNote('note')
                    }}
                />
                {round && (
                    <ActionButton
                        grow
                        kind="quiet"
                        icon="routes"
                        label={t('alerts.actions.openRound')}
                        onPress={() => {
                            router.push(`/round/${round.id}`)
                        }}
                    />
                )}
            </View>
        </MapAndPanel>
    )
}
