import type { Message } from '@wardline/domain/messages/schemas'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryView } from '../../components/QueryView'
import { StatusMessage } from '../../components/StatusMessage'
import { PageScroll } from '../../components/shell/PageScroll'
import { useMessagesWithOutbox } from '../../context/patroller/useMessagesWithOutbox'
import { useIsStale } from '../../context/live/useIsStale'
import { ApiError } from '../../services/apiError'
import { MessageList } from './MessageList'
import { EditMessageDialog } from './EditMessageDialog'
import { useThreadSide } from './useThreadSide'
import type { ThreadPages } from './useThread'

interface ThreadMessagesProps {
    readonly threadId: string
    readonly pages: ThreadPages
    readonly round?: RoundSummary
}

/** An emergency's thread that was never loaded has no site clock. */
function getDeviceClock(at: number): SiteClock {
    return {
        timeZone: '',
        offsetMin: -new Date(at).getTimezoneOffset(),
        change: null,
    }
}

export function ThreadMessages({
    threadId,
    pages,
    round,
}: ThreadMessagesProps): ReactNode {
    const { t } = useTranslation()
    const side = useThreadSide()
    const [editedMessage, setEditedMessage] = useState<Message | null>(null)
    const messages = useMessagesWithOutbox(threadId, pages.data?.messages ?? [])
    const thread = pages.data?.thread
    const isLocked =
        Boolean(thread?.lockedAt) || (round !== undefined && hasEnded(round))
    const isStale = useIsStale()
    const [newest] = messages

    if (!newest) {
        const writesOffline =
            side === 'patroller' &&
            (pages.error instanceof ApiError ? pages.error.retryable : isStale)
        return (
            <PageScroll>
                {writesOffline ? (
                    <StatusMessage
                        icon="cloud-off-outline"
                        tone="neutral"
                        title={t('messages.notLoaded')}
                        hint={t('messages.notLoadedHint')}
                    />
                ) : (
                    <QueryView empty query={pages}>
                        {() => (
                            <StatusMessage
                                icon="message-text-outline"
                                title={t('messages.noThreads')}
                                hint={t(`messages.emptyHint.${side}`)}
                            />
                        )}
                    </QueryView>
                )}
            </PageScroll>
        )
    }
    return (
        <>
            <MessageList
                threadId={threadId}
                pages={pages}
                messages={messages}
                clock={
                    thread?.clock ?? round?.clock ?? getDeviceClock(newest.at)
                }
                onChange={
                    isLocked || side === 'desk' ? undefined : setEditedMessage
                }
            />
            {editedMessage && (
                <EditMessageDialog
                    threadId={threadId}
                    message={editedMessage}
                    isLocked={isLocked}
                    onClose={() => {
                        setEditedMessage(null)
                    }}
                />
            )}
        </>
    )
}
