import type { EntryKind } from '@wardline/domain/alerts/schemas'
import type { HelpAnswer } from '@wardline/domain/help/api'
import type { HelpEndReason } from '@wardline/domain/help/history'
import type { HelpChange, HelpRow } from '../../db/tables/help.ts'

/** A change to a request, with the entry for its emergency's timeline. */
export interface HelpUpdate {
    readonly change: HelpChange
    readonly entry: {
        readonly kind: Extract<EntryKind, `help_${string}`>
        /** The helper's name. */
        readonly text: string
        readonly at: number
    }
}

export function applyEnd(
    request: HelpRow,
    reason: Exclude<HelpEndReason, 'resolved'>,
    at: number,
): HelpUpdate {
    return {
        change: { ended_at: new Date(at), end_reason: reason },
        entry: { kind: `help_${reason}`, text: request.helper_name, at },
    }
}

/** An answer implies those before it, so they can arrive in any order, and twice. */
export function applyAnswer(
    request: HelpRow,
    answer: HelpAnswer,
    capturedAt: number,
    now: number,
): HelpUpdate | null {
    // The desk learns of a refusal only now, and counted on the helper until then.
    if (answer === 'declined') return applyEnd(request, answer, now)
    const { shown_at, accepted_at, arrived_at } = request
    if (
        { shown: shown_at, on_the_way: accepted_at, arrived: arrived_at }[
            answer
        ]
    )
        return null
    const previous = accepted_at ?? shown_at ?? request.asked_at
    const at = Math.max(capturedAt, previous.getTime())
    return {
        change: {
            shown_at: shown_at ?? new Date(at),
            ...(answer !== 'shown' && {
                accepted_at: accepted_at ?? new Date(at),
                answer_due_at: null,
                unanswered_at: null,
            }),
            ...(answer === 'arrived' && { arrived_at: new Date(at) }),
        },
        entry: { kind: `help_${answer}`, text: request.helper_name, at },
    }
}

export function applyNoAnswer(
    request: HelpRow,
    now: number,
): HelpUpdate | null {
    if (!request.answer_due_at) return null
    return {
        change: { answer_due_at: null, unanswered_at: new Date(now) },
        entry: { kind: 'help_unanswered', text: request.helper_name, at: now },
    }
}
