import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
    ALERT_EMBLEMS,
    ALERT_STATUS_EMBLEMS,
} from '../../../components/emblems'
import { Glyph } from '../../../components/Glyph'
import { IconDisc } from '../../../components/IconDisc'
import { Panel } from '../../../components/Panel'
import { StatusChip } from '../../../components/StatusChip'
import { Touchable } from '../../../components/Touchable'
import { Words } from '../../../components/Words'
import { alertSentence, alertTitle } from '../../../i18n/alertSentence'
import { useFormats } from '../../../i18n/formats'
import { usePalette } from '../../../theme/paperThemes'
import { measures } from '../../../theme/tokens'
import { Elapsed } from '../../desk/Elapsed'

interface InboxCardProps {
    readonly alert: Alert
    readonly selected: boolean
    /** A check box, where it otherwise opens the alert. */
    readonly tickable: boolean
    readonly onPress: (alertId: string) => void
}

function StatusOf({
    alert: { status, acknowledged },
}: Pick<InboxCardProps, 'alert'>): ReactNode {
    const { t } = useTranslation()
    const owner = status === 'acknowledged' ? acknowledged?.by.name : undefined
    return (
        <StatusChip
            {...ALERT_STATUS_EMBLEMS[status]}
            label={
                owner
                    ? t('alerts.file.takenBy', { name: owner })
                    : t(`common.alertStatuses.${status}`)
            }
        />
    )
}

export function InboxCard({
    alert,
    selected,
    tickable,
    onPress,
}: InboxCardProps): ReactNode {
    const { t } = useTranslation()
    const { dayAndTime } = useFormats()
    const { primary } = usePalette()
    return (
        <Touchable
            role={tickable ? 'checkbox' : 'button'}
            aria-checked={tickable ? selected : undefined}
            borderless
            style={{ borderRadius: measures.radius }}
            onPress={() => {
                onPress(alert.id)
            }}
        >
            <Panel selected={selected} className="flex-row gap-3 p-3">
                {tickable ? (
                    <View className="h-9 w-9 items-center justify-center">
                        <Glyph
                            name={
                                selected
                                    ? 'checkbox-marked'
                                    : 'checkbox-blank-outline'
                            }
                            size={26}
                            color={primary.ink}
                        />
                    </View>
                ) : (
                    <IconDisc {...ALERT_EMBLEMS[alert.facts.type]} />
                )}
                <View className="flex-1 gap-1">
                    <Words variant="titleSmall" numberOfLines={2}>
                        {alertTitle(t, alert)}
                    </Words>
                    <Words tone="neutral" numberOfLines={3}>
                        {alertSentence(t, alert)}
                    </Words>
                    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                        <Words
                            variant="bodySmall"
                            tone="neutral"
                            style={{ flexShrink: 1 }}
                        >
                            {alert.site && `${alert.site.name} · `}
                            {alert.status === 'resolved' ? (
                                dayAndTime(alert.raisedAt, alert.clock)
                            ) : (
                                <Elapsed since={alert.raisedAt} as="ago" />
                            )}
                        </Words>
                        <StatusOf alert={alert} />
                    </View>
                </View>
            </Panel>
        </Touchable>
    )
}
