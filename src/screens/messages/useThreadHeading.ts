import type { Thread } from '@wardline/domain/messages/schemas'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { useTranslation } from 'react-i18next'
import { useThreadSide } from './useThreadSide'

interface ThreadHeading {
    readonly title: string
    readonly subtitle?: string
}

/** A round's thread before it has any message, or before it has loaded. */
export function createEmptyThread(round: RoundSummary): Thread {
    return {
        id: round.id,
        roundName: round.name,
        siteName: round.site.name,
        patroller: round.patroller,
        clock: round.clock,
        lockedAt: round.endedAt,
        unread: 0,
        latest: null,
    }
}

/** A thread's title is its patroller on the desk, and its round on a patroller's phone. */
export function useThreadHeading(thread: Thread | undefined): ThreadHeading {
    const { t } = useTranslation()
    const side = useThreadSide()
    if (!thread)
        return {
            title: t(
                side === 'desk'
                    ? 'common.destinations.messages'
                    : 'messages.desk',
            ),
        }
    const subject = thread.roundName ?? t('messages.emergencyThread')
    if (side === 'desk' && thread.patroller)
        return {
            title: thread.patroller.name,
            subtitle: [subject, thread.siteName].filter(Boolean).join(' · '),
        }
    return { title: subject, subtitle: thread.siteName ?? undefined }
}
