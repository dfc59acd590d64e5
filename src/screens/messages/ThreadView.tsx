import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ApiFailure } from '../../services/apiFailure'
import { Composer } from './Composer'
import { Conversation } from './Conversation'
import { useMessaging } from './useMessaging'
import { useThread } from './useThread'

const NO_SUCH_THREAD = new Set<number | null>([400, 404])

interface ThreadViewProps {
    readonly threadId: string
    /** The patroller's own copy, which knows of a Submit that has not synced. */
    readonly round?: RoundSummary
}

/** A thread and its composer, filling their parent. */
export function ThreadView({ threadId, round }: ThreadViewProps): ReactNode {
    const pages = useThread(threadId)
    const messaging = useMessaging(threadId)
    const isUnknown =
        pages.error instanceof ApiFailure &&
        NO_SUCH_THREAD.has(pages.error.status)

    return (
        <View className="flex-1">
            <View className="flex-1">
                <Conversation
                    key={threadId}
                    threadId={threadId}
                    pages={pages}
                    round={round}
                    messaging={messaging}
                />
            </View>
            {!isUnknown && (
                <Composer
                    key={threadId}
                    threadId={threadId}
                    onSend={messaging.send}
                />
            )}
        </View>
    )
}
