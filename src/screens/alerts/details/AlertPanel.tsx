import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { PressScope } from '../../../components/PressGuard'
import { useAcknowledge } from '../../../context/live/useAcknowledge'
import { useOptionalRound } from '../../../context/live/useBoard'
import type { QueryResult } from '../../../context/queryResult'
import { isEmergency, isActiveEmergency } from '../../../stores/liveStore'
import { LiveMap } from '../../../components/desk/LiveMap'
import {
    MapAndPanel,
    type MapPlacement,
} from '../../../components/desk/MapAndPanel'
import { WelfareSection } from '../../deskWelfare/WelfareSection'
import { usePanelThread } from '../../messages/usePanelThread'
import { RoutineLog } from '../log/RoutineLog'
import { AlertHeader } from './AlertHeader'
import { CallList } from './CallList'
import { DraftRow } from './DraftRow'
import { AlertEvidence } from './AlertEvidence'
import { SendHelp } from './SendHelp'
import { DispatchDetails } from './DispatchDetails'
import { SiteInstructions } from './SiteInstructions'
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
                kind={isOpen || isEmergency(alert) ? 'outline' : 'main'}
                label={t('alerts.actions.resolveWithNote')}
                onPress={onResolve}
            />
        </PressScope>
    )
}

interface CallButtonProps {
    readonly alert: Alert
    readonly number: string
}

function CallButton({ alert, number }: CallButtonProps): ReactNode {
    const { t } = useTranslation()
    const call = useCall(alert)
    return (
        <ActionButton
            grow={!isEmergency(alert)}
            kind="tonal"
            icon="phone"
            label={t('alerts.actions.call')}
            onPress={() => {
                call({
                    role: 'patroller',
                    name: alert.patroller?.name ?? '',
                    number,
                })
            }}
        />
    )
}

export interface AlertPanelProps {
    readonly alert: Alert
    readonly details: QueryResult<AlertDetails>
    readonly mapPlacement: MapPlacement
    readonly onResolve: () => void
    readonly onClose?: () => void
    /** Goes last. */
    readonly children?: ReactNode
}

/** An alert's facts, and what an operator can do about it. */
export function AlertPanel({
    alert,
    details,
    mapPlacement,
    onResolve,
    onClose,
    children,
}: AlertPanelProps): ReactNode {
    const { t } = useTranslation()
    const round = useOptionalRound(alert.round?.id)
    const { thread, openThread } = usePanelThread()
    const isRoutine = !isEmergency(alert)
    const phone = details.data?.patrollerPhone
    const callButton = phone ? (
        <CallButton alert={alert} number={phone} />
    ) : null
    const isUnresolved = alert.status !== 'resolved'
    const dispatch = { alert, details: details.data }
    // An emergency's large map has a `DispatchBar` under it.
    const hasBar = !isRoutine && mapPlacement === 'elsewhere'
    const hasMap =
        mapPlacement === 'beside' ||
        alert.position !== null ||
        alert.round !== null

    return (
        <MapAndPanel
            label={t(
                isRoutine ? 'alerts.details.pageTitle' : 'workspace.details',
            )}
            mapPlacement={mapPlacement}
            map={
                hasMap && (
                    <View className="flex-1">
                        <LiveMap
                            alert={alert}
                            large={mapPlacement === 'beside'}
                        />
                    </View>
                )
            }
            overlay={thread}
            header={
                <AlertHeader
                    alert={alert}
                    round={round}
                    action={callButton}
                    onClose={onClose}
                />
            }
            footer={
                isUnresolved && (
                    <StatusActions alert={alert} onResolve={onResolve} />
                )
            }
        >
            <DraftRow alertId={alert.id} onPress={onResolve} />
            {isRoutine && <AlertEvidence alert={alert} round={round} />}
            {!hasBar && <DispatchDetails {...dispatch} />}
            {isRoutine && (
                <View className="flex-row flex-wrap gap-3">
                    {callButton}
                    <ActionButton
                        grow
                        kind="tonal"
                        icon="message-text-outline"
                        label={t(
                            `alerts.actions.${phone ? 'message' : 'messagePatroller'}`,
                        )}
                        accessibilityLabel={t(
                            'alerts.actions.messagePatroller',
                        )}
                        onPress={() => {
                            openThread({
                                threadId: alert.threadId,
                                name:
                                    alert.patroller?.name ??
                                    alert.round?.name ??
                                    '',
                                addressee: alert.patroller ?? undefined,
                            })
                        }}
                    />
                </View>
            )}
            {!isActiveEmergency(alert) && (
                <WelfareSection round={round} patroller={alert.patroller} />
            )}
            {!hasBar && <SiteInstructions {...dispatch} />}
            {details.data && <CallList details={details.data} />}
            {isActiveEmergency(alert) && (
                <SendHelp alert={alert} onMessage={openThread} />
            )}
            {isRoutine && <RoutineLog alert={alert} details={details} />}
            {round && (
                <ActionButton
                    kind="quiet"
                    icon="routes"
                    label={t('alerts.actions.openRound')}
                    onPress={() => {
                        router.push(`/round/${round.id}`)
                    }}
                />
            )}
            {children}
        </MapAndPanel>
    )
}
