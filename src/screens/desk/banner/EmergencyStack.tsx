import type { Alert } from '@wardline/domain/alerts/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { Icon } from '../../../components/Icon'
import { GuardedRows } from '../../../components/PressGuard'
import { Touchable } from '../../../components/Touchable'
import { AppText } from '../../../components/AppText'
import { usePalette } from '../../../theme/paperThemes'
import { useShort } from '../../../theme/useShort'
import { useWide } from '../../../theme/useWide'
import { OpenEmergencyStrip } from './OpenEmergencyStrip'
import { AcknowledgedEmergencyStrip } from './AcknowledgedEmergencyStrip'
import { useOpenAlert } from './useOpenAlert'

const MAX_HEIGHT_RATIO = 0.55

interface EmergencyStackProps {
    /** Unresolved, the most urgent first. */
    readonly emergencies: readonly Alert[]
}

function isOpen({ status }: Alert): boolean {
    return status === 'open'
}

export function EmergencyStack({
    emergencies,
}: EmergencyStackProps): ReactNode {
    const { t } = useTranslation()
    const openAlert = useOpenAlert()
    const palette = usePalette()
    const { height } = useWindowDimensions()
    const isWide = useWide()
    const [isExpanded, setIsExpanded] = useState(false)
    const isShort = useShort()
    const maxVisible = isWide && !isShort ? 3 : 1
    // While the alarm sounds, an Acknowledge button is always visible, even for an SOS sent by mistake.
    const firstOpen = emergencies.find(isOpen)
    const visible = emergencies.filter(
        (alert, index) => index < maxVisible || alert === firstOpen,
    )
    const collapsed = emergencies.filter((alert) => !visible.includes(alert))
    const toggleTone = collapsed.some(isOpen) ? 'emergency' : 'bad'

    function renderStrip(alert: Alert): ReactNode {
        const { id } = alert
        const open = (): void => {
            setIsExpanded(false)
            openAlert(id)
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
                style={{ maxHeight: height * MAX_HEIGHT_RATIO, flexGrow: 0 }}
                contentContainerClassName="gap-px"
            >
                <GuardedRows>
                    {(isExpanded ? emergencies : visible).map(renderStrip)}
                </GuardedRows>
            </ScrollView>
            {collapsed.length > 0 && (
                <View
                    style={{ backgroundColor: palette[toggleTone].background }}
                >
                    <Touchable
                        aria-expanded={isExpanded}
                        onPress={() => {
                            setIsExpanded(!isExpanded)
                        }}
                    >
                        <View className="min-h-11 flex-row items-center justify-center gap-1">
                            <AppText variant="labelLarge" tone={toggleTone}>
                                {isExpanded
                                    ? t('desk.banner.fewer')
                                    : t('desk.banner.more', {
                                          count: collapsed.length,
                                      })}
                            </AppText>
                            <Icon
                                name={
                                    isExpanded ? 'chevron-up' : 'chevron-down'
                                }
                                color={palette[toggleTone].foreground}
                            />
                        </View>
                    </Touchable>
                </View>
            )}
        </View>
    )
}
