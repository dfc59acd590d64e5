import { countOwnPresses, findCause } from '@wardline/domain/alerts/causes'
import { getUnansweredSince } from '@wardline/domain/alerts/handover'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '../../../components/Icon'
import { PressGuard } from '../../../components/PressGuard'
import { Touchable } from '../../../components/Touchable'
import { AppText } from '../../../components/AppText'
import { BaseButton } from '../../../components/BaseButton'
import { useAcknowledge } from '../../../context/live/useAcknowledge'
import { useServices } from '../../../context/ServicesContext'
import {
    formatCause,
    formatEmergencyHeadline,
    formatRetraction,
    formatLateArrival,
    getPatrollerName,
    formatAlertLocation,
} from '../../../i18n/formatAlert'
import { usePalette } from '../../../theme/paperThemes'
import { lightPalette } from '../../../theme/tokens'
import { useWide } from '../../../theme/useWide'
import { ElapsedTime } from '../../../components/desk/ElapsedTime'
import { useLargeText } from '../../../theme/useLargeText'
import { useMediumWidth } from '../../../theme/useMediumWidth'
import { UnseenMessageLine } from './UnseenMessageLine'

interface OpenEmergencyStripProps {
    readonly alert: Alert
    readonly onOpen: () => void
}

function Headline({
    alert,
}: Pick<OpenEmergencyStripProps, 'alert'>): ReactNode {
    const { t } = useTranslation()
    const { foreground } = usePalette().emergency
    const isWide = useWide()
    const isLargeText = useLargeText()
    const { id, presses, ownerLeft } = alert
    const compactVariant = isLargeText ? 'titleSmall' : 'titleMedium'
    // With large text, more lines would push Acknowledge out of sight.
    const maxLines = isLargeText ? 1 : undefined
    const cause = findCause(alert)
    const ownPresses = countOwnPresses(alert)
    const remarks = [
        cause && formatCause(t, cause),
        !cause && ownPresses < presses && t('alertLog.pressed'),
        alert.sentByMistake && formatRetraction(t, alert),
        ownerLeft &&
            t(`handover.left.${ownerLeft.reason}`, { name: ownerLeft.name }),
        alert.cutOff && t(`cutOff.${alert.cutOff}.brief`),
        ownPresses > 1 && t('desk.banner.presses', { count: ownPresses }),
        formatLateArrival(t, alert),
    ].filter(Boolean)

    return (
        <View
            className={`flex-row items-center px-gutter ${isWide ? 'gap-4 py-3' : 'gap-3 pb-2 pt-3'}`}
        >
            {!isLargeText && (
                <Icon
                    name="alarm-light"
                    size={isWide ? 34 : 28}
                    color={foreground}
                />
            )}
            <View className="flex-1">
                <AppText
                    variant={isWide ? 'titleLarge' : compactVariant}
                    tone="emergency"
                    numberOfLines={2}
                >
                    {formatEmergencyHeadline(t, alert)}
                </AppText>
                <View className="flex-row flex-wrap gap-x-4">
                    <AppText
                        variant={isLargeText ? 'bodySmall' : 'bodyMedium'}
                        numberOfLines={maxLines}
                        tone="emergency"
                        style={{ flexShrink: 1 }}
                    >
                        {formatAlertLocation(t, alert)}
                    </AppText>
                    {remarks.length > 0 && (
                        <AppText
                            variant={isLargeText ? 'labelMedium' : 'labelLarge'}
                            numberOfLines={maxLines}
                            tone="emergency"
                            style={{ flexShrink: 1 }}
                        >
                            {remarks.join(' · ')}
                        </AppText>
                    )}
                    <UnseenMessageLine alertId={id} />
                </View>
            </View>
        </View>
    )
}

/** An emergency that nobody has acknowledged. Acknowledging it opens it. */
export function OpenEmergencyStrip({
    alert,
    onOpen,
}: OpenEmergencyStripProps): ReactNode {
    const { t } = useTranslation()
    const { shownReceipts } = useServices()
    const { foreground, background } = usePalette().emergency
    const isWide = useWide()
    const isRow = useMediumWidth()
    const isLargeText = useLargeText()
    const { id, presses } = alert
    const { acknowledge, busy } = useAcknowledge(alert)

    useEffect(
        () => shownReceipts.confirmShown(id, presses),
        [shownReceipts, id, presses],
    )

    return (
        <View
            className={isRow ? 'flex-row items-center px-2' : undefined}
            style={{ backgroundColor: background }}
        >
            <View
                role="alert"
                aria-live="assertive"
                className={isRow ? 'flex-1' : undefined}
            >
                <Touchable onPress={onOpen}>
                    <Headline alert={alert} />
                </Touchable>
            </View>
            <View
                className={`flex-row flex-wrap items-center gap-x-4 gap-y-2 px-gutter ${isRow ? '' : 'pb-3'}`}
            >
                <View role="timer" className={isRow ? 'items-end' : undefined}>
                    <AppText variant="titleLarge" tone="emergency" tabular>
                        <ElapsedTime
                            since={getUnansweredSince(alert)}
                            as="stopwatch"
                        />
                    </AppText>
                    <AppText variant="bodySmall" tone="emergency">
                        {t('desk.banner.unacknowledged')}
                    </AppText>
                </View>
                <PressGuard style={{ flexGrow: 1 }}>
                    <BaseButton
                        mode="contained"
                        icon={isLargeText ? undefined : 'check'}
                        label={t('alerts.actions.acknowledge')}
                        busy={busy}
                        colours={{
                            foreground: lightPalette.bad.foreground,
                            background: foreground,
                        }}
                        accessibilityLabel={t('desk.banner.acknowledgeName', {
                            name: getPatrollerName(t, alert),
                        })}
                        style={isWide ? { minWidth: 184 } : undefined}
                        onPress={() => {
                            acknowledge()
                            onOpen()
                        }}
                    />
                </PressGuard>
            </View>
        </View>
    )
}
