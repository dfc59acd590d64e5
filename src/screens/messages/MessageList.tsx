import type { SiteClock } from '@wardline/domain/time/siteClock'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { FlatList, View } from 'react-native'
import { CaptionDivider } from '../../components/CaptionDivider'
import { MoreButton } from '../../components/MoreButton'
import type { ShownMessage } from '../../context/patroller/useMessagesWithOutbox'
import { useMembership } from '../../context/useMembership'
import { useFormats } from '../../i18n/formats'
import { MessageBubble } from './MessageBubble'
import { listParticipants } from './recipients'
import { useMarkRead } from './useMarkRead'
import type { ThreadPages } from './useThread'

/** Scrolled back further than this, the newest message is out of sight. */
const SCROLL_THRESHOLD = 60

interface MessageListProps {
    readonly threadId: string
    readonly pages: ThreadPages
    /** Newest first. */
    readonly messages: readonly ShownMessage[]
    readonly clock: SiteClock
    readonly onChange?: (message: ShownMessage) => void
}

export function MessageList({
    threadId,
    pages,
    messages,
    clock,
    onChange,
}: MessageListProps): ReactNode {
    const { day } = useFormats()
    const { user } = useMembership()
    const list = useRef<FlatList<ShownMessage>>(null)
    const [isAtNewest, setAtNewest] = useState(true)
    const justSent = messages[0]?.sender.id === user.id ? messages[0].id : null
    useMarkRead(
        threadId,
        isAtNewest && pages.data?.thread?.unread
            ? pages.data.messages[0]?.id
            : undefined,
    )

    useEffect(() => {
        if (justSent) list.current?.scrollToOffset({ offset: 0 })
    }, [justSent])

    return (
        <FlatList
            ref={list}
            inverted
            tabIndex={0}
            data={messages}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: 16 }}
            ListFooterComponent={
                <View className="gap-2 py-2">
                    <MoreButton pages={pages} />
                </View>
            }
            renderItem={({ item, index }) => {
                const earlier = messages[index + 1]
                const startsDay =
                    !earlier || day(earlier.at, clock) !== day(item.at, clock)
                return (
                    <View className="gap-3 pt-2">
                        {startsDay && (
                            <CaptionDivider>
                                {day(item.at, clock)}
                            </CaptionDivider>
                        )}
                        <MessageBubble
                            message={item}
                            clock={clock}
                            hasSeveralPatrollers={
                                listParticipants(
                                    pages.data?.recipients,
                                    item.recipients,
                                ).length > 1
                            }
                            onChange={
                                onChange &&
                                (() => {
                                    onChange(item)
                                })
                            }
                        />
                    </View>
                )
            }}
            onScroll={({ nativeEvent }) => {
                setAtNewest(nativeEvent.contentOffset.y < SCROLL_THRESHOLD)
            }}
        />
    )
}
