import type { Alert } from '@wardline/domain/alerts/schemas'
import { router, usePathname } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { Icon } from '../../../components/Icon'
import { GuardedRows } from '../../../components/PressGuard'
import { Touchable } from '../../../components/Touchable'
import { AppText } from '../../../components/AppText'
import { useServices } from '../../../context/ServicesContext'
import { usePalette } from '../../../theme/paperThemes'
import { useWide } from '../../../theme/useWide'
import { OpenEmergencyStrip } from './OpenEmergencyStrip'
import { AcknowledgedEmergencyStrip } from './AcknowledgedEmergencyStrip'

const MOST_OF_THE_SCREEN = 0.55

interface EmergencyStackProps {
    /** Unresolved, the most pressing first. */
    readonly emergencies: readonly Alert[]
}

function isOpen({ status }: Alert): boolean {
    return status === 'open'
}

export function EmergencyStack({
    emergencies,
}: EmergencyStackProps): ReactNode {
    const { t } = useTranslation()
    const { selection } = useServices()
    const palette = usePalette()
    const { height } = useWindowDimensions()
    const isWide = useWide()
    const pathname = usePathname()
    const hasPanel = isWide && pathname === '/desk'
    const [isUnfolded, setIsUnfolded] = useState(false)
    const room = isWide ? 3 : 1
    // While the desk rings there is always an Acknowledge in sight, even if only for a call sent by mistake.
    const firstOpen = emergencies.find(isOpen)
    const inSight = emergencies.filter(
        (alert, index) => index < room || alert === firstOpen,
    )
    const folded = emergencies.filter((alert) => !inSight.includes(alert))
    const foldTone = folded.some(isOpen) ? 'emergency' : 'bad'

    function stripFor(alert: Alert): ReactNode {
        const { id } = alert
        const open = (): void => {
            setIsUnfolded(false)
            selection.select({ kind: 'alert', id })
            if (!hasPanel && pathname !== `/alert/${id}`)
                router.push(`/alert/${id}`)
        }
        const Strip = isOpen(alert)
            ? OpenEmergencyStrip
            : AcknowledgedEmergencyStrip
        return <Strip key={id} alert={alert} onOpen={open} />
    }

    return (
        <View
            role="region"
            aria-label={t('desk.banner.region')}
            className="gap-px"
        >
            <ScrollView
                style={{ maxHeight: height * MOST_OF_THE_SCREEN, flexGrow: 0 }}
                contentContainerClassName="gap-px"
            >
                <GuardedRows>
                    {(isUnfolded ? emergencies : inSight).map(stripFor)}
                </GuardedRows>
            </ScrollView>
            {folded.length > 0 && (
                <View style={{ backgroundColor: palette[foldTone].background }}>
                    <Touchable
                        aria-expanded={isUnfolded}
                        onPress={() => {
                            setIsUnfolded(!isUnfolded)
                        }}
                    >
                        <View className="min-h-11 flex-row items-center justify-center gap-1">
                            <AppText variant="labelLarge" tone={foldTone}>
                                {isUnfolded
                                    ? t('desk.banner.fewer')
                                    : t('desk.banner.more', {
                                          count: folded.length,
                                      })}
                            </AppText>
                            <Icon
                                name={
                                    isUnfolded ? 'chevron-up' : 'chevron-down'
                                }
                                color={palette[foldTone].foreground}
                            />
                        </View>
                    </Touchable>
                </View>
            )}
        </View>
    )
}
