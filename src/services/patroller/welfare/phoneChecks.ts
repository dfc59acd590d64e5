import { MINUTE } from '@wardline/domain/time/units'
import { getExtendedEnd } from '@wardline/domain/welfare/rules'
import type { WelfareCheck } from '@wardline/domain/welfare/schemas'
import type { UrgentItem } from '../urgent/urgentItem'

export const WELFARE_KINDS = ['armTimer', 'extendTimer', 'answerCheck'] as const
type WelfareKind = (typeof WELFARE_KINDS)[number]

/** An open check as the patroller sees it: the server's copy, with what the phone has not yet delivered. */
export interface PhoneCheck extends Pick<
    WelfareCheck,
    'id' | 'reason' | 'askedBy' | 'minutes' | 'note' | 'askAt'
> {
    /** The server's deadline, which no unsent write has moved. */
    readonly dueAt: number | null
    /** The write that matters most among those unsent. */
    readonly unsent: WelfareKind | null
}

export function isTimer({ reason }: Pick<PhoneCheck, 'reason'>): boolean {
    return reason === 'timer'
}

function toUnarmedTimer({
    clientId,
    body,
    at,
}: UrgentItem<'armTimer'>): PhoneCheck {
    return {
        id: clientId,
        reason: 'timer',
        askedBy: null,
        minutes: body.minutes,
        note: body.note || null,
        askAt: at + body.minutes * MINUTE,
        dueAt: null,
        unsent: 'armTimer',
    }
}

function applyItem(checks: PhoneCheck[], item: UrgentItem): PhoneCheck[] {
    if (item.kind === 'armTimer')
        return [...checks.filter((one) => !isTimer(one)), toUnarmedTimer(item)]
    if (item.kind !== 'extendTimer' && item.kind !== 'answerCheck')
        return checks
    return checks.map((check) => {
        if (check.id !== item.params.checkId) return check
        if (item.kind === 'answerCheck') return { ...check, unsent: item.kind }
        const { minutes } = item.body
        const askAt = getExtendedEnd(check, minutes, item.at)
        return askAt === check.askAt
            ? check
            : { ...check, askAt, minutes, unsent: check.unsent ?? item.kind }
    })
}

export function getPhoneChecks(
    known: readonly { readonly check: WelfareCheck }[],
    items: readonly UrgentItem[],
): PhoneCheck[] {
    const open = known
        .filter(({ check }) => check.endedAt === null)
        .map(({ check }): PhoneCheck => ({ ...check, unsent: null }))
    return (
        items
            // The socket can bring a timer before the reply to its arming does.
            .filter(
                (item) =>
                    !known.some(({ check }) => check.id === item.clientId),
            )
            .reduce((checks, item) => applyItem(checks, item), open)
    )
}

/** What the phone is to ask now, with the nearest deadline first. */
export function getAsking(
    checks: readonly PhoneCheck[],
    now: number,
): PhoneCheck[] {
    const getDeadline = ({ dueAt }: PhoneCheck): number =>
        dueAt ?? Number.MAX_SAFE_INTEGER
    return checks
        .filter(({ unsent }) => unsent !== 'answerCheck')
        .filter((check) => !isTimer(check) || check.askAt <= now)
        .sort((one, other) => getDeadline(one) - getDeadline(other))
}
