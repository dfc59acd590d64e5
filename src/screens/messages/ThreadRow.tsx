import type { Thread } from '@wardline/domain/messages/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CountBadge } from '../../components/CountBadge'
import { ALERT_EMBLEMS } from '../../components/emblems'
import { IconDisc, initialsOf } from '../../components/IconDisc'
import { Touchable } from '../../components/Touchable'
import { Words } from '../../components/Words'
import { useMembership } from '../../context/useMembership'
import { useFormats } from '../../i18n/formats'
import { usePalette } from '../../theme/paperThemes'
import { useSide } from './useSide'
import { useThreadHeading } from './useThreadHeading'

interface ThreadRowProps {
    readonly thread: Thread
    readonly now: number
    readonly selected: boolean
    readonly onPress: () => void
}

function ThreadDisc({ thread }: Pick<ThreadRowProps, 'thread'>): ReactNode {
    const side = useSide()
    if (thread.roundName === null)
        return <IconDisc {...ALERT_EMBLEMS.emergency} size={44} />
    if (side === 'desk' && thread.patroller)
        return (
            <IconDisc
                text={initialsOf(thread.patroller.name)}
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
                backgroundColor: selected ? primary.fill : undefined,
            }}
            onPress={onPress}
        >
            <View className="flex-row items-center gap-3 px-2 py-3">
                <ThreadDisc thread={thread} />
                <View className="flex-1">
                    <View className="flex-row items-center gap-2">
                        <Words
                            variant="titleSmall"
                            numberOfLines={1}
                            style={{ flex: 1 }}
                        >
                            {title}
                        </Words>
                        {latest && (
                            <Words
                                variant="bodySmall"
                                tone={unread > 0 ? 'primary' : 'neutral'}
                                figures
                            >
                                {when(latest.at, clock)}
                            </Words>
                        )}
                    </View>
                    {subtitle ? (
                        <Words
                            variant="bodySmall"
                            tone="neutral"
                            numberOfLines={1}
                        >
                            {subtitle}
                        </Words>
                    ) : null}
                    <View className="flex-row items-center gap-2 pt-0.5">
                        <Words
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
                        </Words>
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
