import type { Thread } from '@wardline/domain/messages/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CountBadge } from '../../components/CountBadge'
import { ALERT_TYPE_STYLES } from '../../components/statusStyles'
import { IconDisc, getInitials } from '../../components/IconDisc'
import { Touchable } from '../../components/Touchable'
import { AppText } from '../../components/AppText'
import { useMembership } from '../../context/useMembership'
import { useFormats } from '../../i18n/formats'
import { usePalette } from '../../theme/paperThemes'
import { useThreadSide } from './useThreadSide'
import { useThreadHeading } from './useThreadHeading'

interface ThreadRowProps {
    readonly thread: Thread
    readonly now: number
    readonly selected: boolean
    readonly onPress: () => void
}

function ThreadDisc({ thread }: Pick<ThreadRowProps, 'thread'>): ReactNode {
    const side = useThreadSide()
    if (thread.roundName === null)
        return <IconDisc {...ALERT_TYPE_STYLES.emergency} size={44} />
    if (side === 'desk' && thread.patroller)
        return (
            <IconDisc
                text={getInitials(thread.patroller.name)}
                tone="neutral"
                size={44}
            />
        )
    return <IconDisc icon="routes" tone="neutral" size={44} />
}

export function ThreadRow({
    thread,
    now,
    selected,
    onPress,
}: ThreadRowProps): ReactNode {
    const { t } = useTranslation()
    const { time, day } = useFormats()
    const { primary } = usePalette()
    const { user } = useMembership()
    const { title, subtitle } = useThreadHeading(thread)
    const { latest, clock, unread } = thread
    const author =
        latest?.sender.id === user.id
            ? t('messages.you')
            : (latest?.sender.name.split(' ')[0] ?? '')
    const when =
        latest && day(latest.at, clock) === day(now, clock) ? time : day

    return (
        <Touchable
            borderless
            style={{
                marginHorizontal: -8,
                borderRadius: 12,
                backgroundColor: selected ? primary.background : undefined,
            }}
            onPress={onPress}
        >
            <View className="flex-row items-center gap-3 px-2 py-3">
                <ThreadDisc thread={thread} />
                <View className="flex-1">
                    <View className="flex-row items-center gap-2">
                        <AppText
                            variant="titleSmall"
                            numberOfLines={1}
                            style={{ flex: 1 }}
                        >
                            {title}
                        </AppText>
                        {latest && (
                            <AppText
                                variant="bodySmall"
                                tone={unread > 0 ? 'primary' : 'neutral'}
                                tabular
                            >
                                {when(latest.at, clock)}
                            </AppText>
                        )}
                    </View>
                    {subtitle ? (
                        <AppText
                            variant="bodySmall"
                            tone="neutral"
                            numberOfLines={1}
                        >
                            {subtitle}
                        </AppText>
                    ) : null}
                    <View className="flex-row items-center gap-2 pt-0.5">
                        <AppText
                            tone={unread > 0 ? undefined : 'neutral'}
                            numberOfLines={1}
                            style={{ flex: 1 }}
                        >
                            {latest
                                ? t('messages.preview', {
                                      name: author,
                                      body: latest.body,
                                  })
                                : t('messages.startThread')}
                        </AppText>
                        {unread > 0 && (
                            <View
                                accessible
                                role="img"
                                aria-label={t('messages.unread', {
                                    count: unread,
                                })}
                            >
                                <CountBadge count={unread} />
                            </View>
                        )}
                    </View>
                </View>
            </View>
        </Touchable>
    )
}
