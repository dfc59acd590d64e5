import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { PressScope } from '../../../components/PressGuard'
import { useServices } from '../../../context/ServicesContext'
import { getEmergencies } from '../../../stores/liveStore'
import { hasUpdateNotice } from '../../../stores/updateStore'
import { usePalette } from '../../../theme/paperThemes'
import { useConnectionStatus } from '../connectionStatus'
import { EmergencyStack } from './EmergencyStack'
import { ConnectionStrip } from './ConnectionStrip'
import { UpdateStrip } from './UpdateStrip'
import { WarningStrip } from './WarningStrip'

/** Lies across every operator and admin screen: the emergencies, then whatever would keep the next from being heard. */
export function OfficeBanner(): ReactNode {
    const { t } = useTranslation()
    const { live, devices, updates } = useServices()
    const { page, emergency } = usePalette()
    const { top } = useSafeAreaInsets()
    const emergencies = getEmergencies(
        useStore(live.store, ({ alerts }) => alerts),
    )
    const soundBlocked = useStore(live.store, (state) => state.soundBlocked)
    const hasUpdate = useStore(updates, hasUpdateNotice)
    const link = useConnectionStatus()
    const isCutOff = link === 'reconnecting' || link === 'offline'
    const isRinging = emergencies[0]?.status === 'open'
    if (emergencies.length === 0 && !isCutOff && !soundBlocked && !hasUpdate)
        return null

    const layout = [
        isCutOff,
        soundBlocked,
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
                    {isCutOff && <ConnectionStrip link={link} />}
                    {soundBlocked && (
                        <WarningStrip
                            icon="volume-off"
                            tone="warn"
                            text={t('desk.sound.blocked')}
                            aside={!isRinging && t('desk.sound.blockedHint')}
                            remedy={t('desk.sound.unblock')}
                            onRemedy={() => void devices.alarm.unblock()}
                        />
                    )}
                    {/* A page that is reloaded offline does not come back by itself. */}
                    {hasUpdate && link !== 'offline' && <UpdateStrip />}
                </PressScope>
            </View>
        </View>
    )
}
