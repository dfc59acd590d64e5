import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { PressScope } from '../../../components/PressGuard'
import { useServices } from '../../../context/ServicesContext'
import { getEmergencies, getUnansweredSerious } from '../../../stores/liveStore'
import { hasUpdateNotice } from '../../../stores/updateStore'
import { usePalette } from '../../../theme/paperThemes'
import { useConnectionStatus } from '../connectionStatus'
import { EmergencyStack } from './EmergencyStack'
import { ConnectionStrip } from './ConnectionStrip'
import { OccurrenceStrip } from './OccurrenceStrip'
import { LateMessageStrip, useLateMessage } from './LateMessageStrip'
import { UpdateStrip } from './UpdateStrip'
import { useSoundProblem } from './useSoundProblem'
import { WarningStrip } from './WarningStrip'

/** The top of every operator and admin screen: emergencies and high occurrences, then connection, sound and update warnings. */
export function OfficeBanner(): ReactNode {
    const { t } = useTranslation()
    const { live, updates } = useServices()
    const { page, emergency } = usePalette()
    const { top } = useSafeAreaInsets()
    const alerts = useStore(live.store, (state) => state.alerts)
    const emergencies = getEmergencies(alerts)
    const [occurrence, ...earlier] = getUnansweredSerious(alerts).filter(
        ({ facts }) => facts.type === 'high_occurrence',
    )
    const lateMessage = useLateMessage()
    const soundProblem = useSoundProblem()
    const hasUpdate = useStore(updates, hasUpdateNotice)
    const connectionStatus = useConnectionStatus()
    const isDisconnected =
        connectionStatus === 'reconnecting' || connectionStatus === 'offline'
    const isRinging = emergencies[0]?.status === 'open'
    if (
        emergencies.length === 0 &&
        !occurrence &&
        !lateMessage &&
        !isDisconnected &&
        !soundProblem &&
        !hasUpdate
    )
        return null

    const layout = [
        occurrence?.id,
        lateMessage?.alertId,
        isDisconnected,
        soundProblem?.kind,
        ...emergencies.map(({ status }) => status),
    ].join()
    return (
        <View
            role="banner"
            style={{
                paddingTop: top,
                backgroundColor: isRinging ? emergency.background : page,
            }}
        >
            {isRinging && <StatusBar style="light" />}
            <View className="gap-px" style={{ backgroundColor: page }}>
                {emergencies.length > 0 && (
                    <EmergencyStack emergencies={emergencies} />
                )}
                <PressScope resetKey={layout}>
                    {occurrence && (
                        <OccurrenceStrip
                            alert={occurrence}
                            others={earlier.length}
                        />
                    )}
                    {lateMessage && <LateMessageStrip {...lateMessage} />}
                    {isDisconnected && (
                        <ConnectionStrip connectionStatus={connectionStatus} />
                    )}
                    {soundProblem && (
                        <WarningStrip
                            icon="volume-off"
                            tone="warn"
                            text={t(`desk.sound.${soundProblem.kind}.text`)}
                            detail={
                                !isRinging &&
                                t(`desk.sound.${soundProblem.kind}.hint`)
                            }
                            actionLabel={t(
                                `desk.sound.${soundProblem.kind}.action`,
                            )}
                            onAction={() => void soundProblem.fix()}
                        />
                    )}
                    {/* A page that is reloaded offline fails to load, and the browser does not retry. */}
                    {hasUpdate && connectionStatus !== 'offline' && (
                        <UpdateStrip />
                    )}
                </PressScope>
            </View>
        </View>
    )
}
