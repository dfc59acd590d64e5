import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '../../../components/Icon'
import { Touchable } from '../../../components/Touchable'
import { AppText } from '../../../components/AppText'
import {
    formatEmergencyHeadline,
    formatRetraction,
    formatAlertLocation,
} from '../../../i18n/formatAlert'
import { usePalette } from '../../../theme/paperThemes'
import { ElapsedTime } from '../../../components/desk/ElapsedTime'
import { useLargeText } from '../../../theme/useLargeText'
import { HelpSummary } from './HelpSummary'
import { UnseenMessageLine } from './UnseenMessageLine'

interface AcknowledgedEmergencyStripProps {
    readonly alert: Alert
    readonly onOpen: () => void
}

/** An acknowledged emergency, which stays visible until it is resolved. */
export function AcknowledgedEmergencyStrip({
    alert,
    onOpen,
}: AcknowledgedEmergencyStripProps): ReactNode {
    const { t } = useTranslation()
    const tone = alert.reminding ? 'warn' : 'bad'
    const { foreground, background } = usePalette()[tone]
    const isLargeText = useLargeText()
    const lines = (
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
            <AppText variant="titleSmall" tone={tone} numberOfLines={2}>
                {formatEmergencyHeadline(t, alert)}
            </AppText>
            {(alert.sentByMistake || !isLargeText) && (
                <AppText variant="bodySmall" tone={tone} numberOfLines={1}>
                    {alert.sentByMistake
                        ? formatRetraction(t, alert)
                        : formatAlertLocation(t, alert)}
                </AppText>
            )}
            {alert.cutOff && (
                <AppText variant="labelMedium" tone={tone}>
                    {t(`cutOff.${alert.cutOff}.brief`)}
                </AppText>
            )}
            <UnseenMessageLine alertId={alert.id} />
            <View className="max-w-full wide:ml-auto">
                <HelpSummary alert={alert} tone={tone} />
            </View>
        </View>
    )
    return (
        <View aria-live="polite" style={{ backgroundColor: background }}>
            <Touchable onPress={onOpen}>
                <View className="min-h-target flex-row items-center gap-3 px-gutter py-1.5 wide:gap-5 wide:px-8">
                    {isLargeText ? (
                        lines
                    ) : (
                        <>
                            <Icon
                                name={
                                    alert.reminding
                                        ? 'bell-ring-outline'
                                        : 'alarm-light-outline'
                                }
                                size={22}
                                color={foreground}
                            />
                            {lines}
                            <AppText
                                aria-hidden
                                variant="labelLarge"
                                tone={tone}
                                tabular
                            >
                                <ElapsedTime
                                    since={alert.receivedAt}
                                    as="stopwatch"
                                />
                            </AppText>
                            <Icon name="chevron-right" color={foreground} />
                        </>
                    )}
                </View>
            </Touchable>
        </View>
    )
}
