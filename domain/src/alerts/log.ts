import type { ConversationMessage } from '../messages/conversation.ts'
import {
    formatEntry,
    formatMessage,
    type LogText,
    type TranslateLog,
} from './logText.ts'
import type { AlertDetails, TimelineEntry } from './schemas.ts'

interface Line extends LogText {
    readonly key: string
    /** When it happened, or was written. */
    readonly at: number
    /** The server got it once the alert was resolved. */
    readonly afterResolution: boolean
}

/** One line of an alert's log, in words, with the entry or message that it stands for. */
export type LogLine = Line &
    (
        | { readonly entry: TimelineEntry; readonly message?: undefined }
        | { readonly message: ConversationMessage; readonly entry?: undefined }
    )

/** Consecutive entries of these kinds collapse into one line, at the time of the last. */
const COLLAPSED_KINDS = new Set<TimelineEntry['kind']>(['shown', 'renotified'])

function comesBefore(
    { receivedAt }: ConversationMessage,
    { kind, at }: TimelineEntry,
): boolean {
    return receivedAt < at || (receivedAt === at && kind === 'resolved')
}

/** The timeline and the conversation as one log, oldest first. Each keeps its own order, and a message stands where it arrived. */
export function buildLog(
    t: TranslateLog,
    {
        alert,
        timeline,
        messages,
    }: Pick<AlertDetails, 'alert' | 'timeline' | 'messages'>,
): LogLine[] {
    const lines: LogLine[] = []
    const waiting = [...messages]
    let afterResolution = false
    let repeats = 0

    function addMessages(before?: TimelineEntry): void {
        while (waiting[0] && (!before || comesBefore(waiting[0], before))) {
            const message = waiting[0]
            waiting.shift()
            lines.push({
                ...formatMessage(t, alert, message),
                key: message.id,
                at: message.at,
                afterResolution,
                message,
            })
        }
    }

    for (const [index, entry] of timeline.entries()) {
        const { kind } = entry
        repeats += 1
        if (COLLAPSED_KINDS.has(kind) && timeline[index + 1]?.kind === kind)
            continue
        addMessages(entry)
        lines.push({
            ...formatEntry(t, alert, entry, { repeats, afterResolution }),
            key: String(entry.seq),
            at: entry.at,
            afterResolution,
            entry,
        })
        afterResolution ||= kind === 'resolved'
        repeats = 0
    }
    addMessages()
    return lines
}
