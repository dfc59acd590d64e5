import type { Named } from '@wardline/domain/api/fields'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { isNotFound } from '../../services/apiError'
import { Composer } from './Composer'
import { ThreadMessages } from './ThreadMessages'
import { useSendMessage } from './useSendMessage'
import { useThread } from './useThread'
import { useThreadRefresh } from './useThreadRefresh'

interface ThreadViewProps {
    readonly threadId: string
    /** The phone's copy of the round, which includes a Submit that has not synced. */
    readonly round?: RoundSummary
    /** The patroller whom the desk opened the thread to write to. */
    readonly addressee?: Named
}

/** A thread and its composer, filling their parent. */
export function ThreadView({
    threadId,
    round,
    addressee,
}: ThreadViewProps): ReactNode {
    const pages = useThread(threadId)
    useThreadRefresh(pages)
    const send = useSendMessage(threadId)
    const { thread, recipients } = pages.data ?? {}
    // A reply is meant for whoever wrote last, even if they have left the round.
    const unanswered = recipients?.former.find(
        ({ id }) => id === thread?.latest?.sender.id,
    )

    return (
        <View className="flex-1">
            <View className="flex-1">
                <ThreadMessages
                    key={threadId}
                    threadId={threadId}
                    pages={pages}
                    round={round}
                />
            </View>
            {!isNotFound(pages.error) && (
                <Composer
                    key={threadId}
                    threadId={threadId}
                    recipients={recipients}
                    addressee={addressee ?? unanswered}
                    onSend={send}
                />
            )}
        </View>
    )
}
