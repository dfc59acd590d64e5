import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { ApiFailure } from '../../services/apiFailure'
import { Composer } from './Composer'
import { Conversation } from './Conversation'
import { type MessageDraft, useMessaging } from './useMessaging'
import { useThread } from './useThread'

const BLANK: MessageDraft = { body: '', photoId: null }
const NO_SUCH_THREAD = new Set<number | null>([400, 404])

interface ThreadViewProps {
    readonly threadId: string
    /** The patroller's own copy, which knows of a Submit that has not synced. */
    readonly round?: RoundSummary
    /** On a page of its own, it asks before an unsent draft is left behind. */
    readonly asksOnLeaving?: boolean
}

/** A thread and its composer, filling their parent. Each thread keeps its draft while another is shown. */
export function ThreadView({
    threadId,
    round,
    asksOnLeaving,
}: ThreadViewProps): ReactNode {
    const pages = useThread(threadId)
    const messaging = useMessaging(threadId)
    const [drafts, setDrafts] = useState<Record<string, MessageDraft>>({})
    const draft = drafts[threadId] ?? BLANK
    const isUnknown =
        pages.error instanceof ApiFailure &&
        NO_SUCH_THREAD.has(pages.error.status)

    function revise(change: (current: MessageDraft) => MessageDraft): void {
        setDrafts((all) => ({
            ...all,
            [threadId]: change(all[threadId] ?? BLANK),
        }))
    }

    async function send(message: MessageDraft): Promise<void> {
        await messaging.send(message)
        // What was typed while it was on its way begins the next message.
        revise(({ body }) => ({
            photoId: null,
            body: body.startsWith(draft.body)
                ? body.slice(draft.body.length)
                : body,
        }))
    }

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
                    draft={draft}
                    onChange={(change) => {
                        revise((current) => ({ ...current, ...change }))
                    }}
                    onSend={send}
                />
            )}
            {asksOnLeaving && (
                <DiscardGuard
                    when={draft.body.trim() !== '' || draft.photoId !== null}
                />
            )}
        </View>
    )
}
