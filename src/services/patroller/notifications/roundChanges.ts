import type { Round } from '@wardline/domain/rounds/schemas'
import { isWaiting, LIST_LOOK_AHEAD } from '@wardline/domain/rounds/status'
import { MINUTE } from '@wardline/domain/time/units'
import { getFormats } from '../../../i18n/formats'
import { translator } from '../../../i18n/translator'
import type { Announcement } from './announcer'

interface RoundChanges {
    readonly added: Round[]
    /** Cancelled, or given to someone else. */
    readonly lost: Round[]
}

/** Returns a function that compares each later list of rounds with this one, which was read at `readAt`. */
export function followRoundChanges(
    first: readonly Round[],
    readAt: number | null,
): (rounds: readonly Round[], now: number) => RoundChanges {
    const expected = new Map(
        first.filter(isWaiting).map((round) => [round.id, round]),
    )
    const firstIds = new Set(expected.keys())
    // A later round is no news: it has only come within the list's reach.
    const reach = readAt === null ? 0 : readAt + LIST_LOOK_AHEAD - MINUTE

    return (rounds, now) => {
        const waiting = rounds.filter(isWaiting)
        for (const round of waiting) expected.set(round.id, round)
        for (const { id, status } of rounds)
            if (status !== 'scheduled') expected.delete(id)
        const ahead = [...expected.values()].filter(
            ({ windowEnd }) => windowEnd > now,
        )
        return {
            added: ahead.filter(
                (round) =>
                    waiting.includes(round) &&
                    !firstIds.has(round.id) &&
                    (round.extra !== null || round.scheduledStart < reach),
            ),
            lost: ahead.filter((round) => !waiting.includes(round)),
        }
    }
}

export function formatRound({
    name,
    scheduledStart,
    clock,
    site,
}: Round): string {
    const time = getFormats(translator.language).time(scheduledStart, clock)
    return `${name}, ${time} · ${site.name}`
}

export function announceRounds(
    topic: 'newRounds' | 'lostRounds',
    rounds: readonly Round[],
): Announcement | null {
    const [first] = rounds
    if (!first) return null
    const hasOwnPage = topic === 'newRounds' && rounds.length === 1
    return {
        keys: rounds.map(({ id, version }) => `${topic} ${id} ${version}`),
        sound: 'chime',
        title: translator.t(`notifications.${topic}`, { count: rounds.length }),
        body: rounds.map(formatRound).join('\n'),
        href: hasOwnPage ? `/patrol/round/${first.id}` : '/patrol',
    }
}
