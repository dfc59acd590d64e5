import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
    ALERT_TYPE_STYLES,
    ALERT_STATUS_STYLES,
} from '../../../components/statusStyles'
import { Icon } from '../../../components/Icon'
import { IconDisc } from '../../../components/IconDisc'
import { Panel } from '../../../components/Panel'
import { StatusChip } from '../../../components/StatusChip'
import { Touchable } from '../../../components/Touchable'
import { AppText } from '../../../components/AppText'
import {
    formatAlertSentence,
    formatAlertTitle,
} from '../../../i18n/formatAlert'
import { useFormats } from '../../../i18n/formats'
import { usePalette } from '../../../theme/paperThemes'
import { sizes } from '../../../theme/tokens'
import { ElapsedTime } from '../../../components/desk/ElapsedTime'

interface InboxCardProps {
    readonly alert: Alert
    readonly selected: boolean
    /** Makes the card a checkbox instead of a button that opens the alert. */
    readonly checkable: boolean
    readonly onPress: (alertId: string) => void
}

function AlertStatusChip({
    alert: { status, acknowledged, resolved },
}: Pick<InboxCardProps, 'alert'>): ReactNode {
    const { t } = useTranslation()
    const owner = status === 'acknowledged' ? acknowledged?.by.name : undefined
    const label = resolved?.outcome
        ? t(`workspace.outcomes.${resolved.outcome}`)
        : t(`common.alertStatuses.${status}`)
    return (
        <StatusChip
            {...ALERT_STATUS_STYLES[status]}
            label={owner ? t('alerts.details.takenBy', { name: owner }) : label}
        />
    )
}

export function InboxCard({
    alert,
    selected,
    checkable,
    onPress,
}: InboxCardProps): ReactNode {
    const { t } = useTranslation()
    const { dayAndTime } = useFormats()
    const { primary } = usePalette()
    return (
        <Touchable
            role={checkable ? 'checkbox' : 'button'}
            aria-checked={checkable ? selected : undefined}
            borderless
            style={{ borderRadius: sizes.radius }}
            onPress={() => {
                onPress(alert.id)
            }}
        >
            <Panel selected={selected} className="flex-row gap-3 p-3">
                {checkable ? (
                    <View className="h-9 w-9 items-center justify-center">
                        <Icon
                            name={
                                selected
                                    ? 'checkbox-marked'
                                    : 'checkbox-blank-outline'
                            }
                            size={26}
                            color={primary.foreground}
                        />
                    </View>
                ) : (
                    <IconDisc {...ALERT_TYPE_STYLES[alert.facts.type]} />
                )}
                <View className="flex-1 gap-1">
                    <AppText variant="titleSmall" numberOfLines={2}>
                        {formatAlertTitle(t, alert)}
                    </AppText>
                    <AppText tone="neutral" numberOfLines={3}>
                        {formatAlertSentence(t, alert)}
                    </AppText>
                    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                        <AppText
                            variant="bodySmall"
                            tone="neutral"
                            style={{ flexShrink: 1 }}
                        >
                            {alert.site && `${alert.site.name} · `}
                            {alert.status === 'resolved' ? (
                                dayAndTime(alert.raisedAt, alert.clock)
                            ) : (
                                <ElapsedTime since={alert.raisedAt} as="ago" />
                            )}
                        </AppText>
                        <AlertStatusChip alert={alert} />
                    </View>
                </View>
            </Panel>
        </Touchable>
    )
}
