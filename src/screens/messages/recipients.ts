import type { Named } from '@wardline/domain/api/fields'
import type { Recipients } from '@wardline/domain/messages/schemas'

const MOST_NAMES = 3

export function isAmong(people: readonly Named[], { id }: Named): boolean {
    return people.some((person) => person.id === id)
}

export function namesOf(people: readonly Named[]): string {
    const names = people
        .slice(0, MOST_NAMES)
        .map(({ name }) => name)
        .join(', ')
    const more = people.length - MOST_NAMES
    return more > 0 ? `${names} +${more}` : names
}

/** A thread's present and former patrollers with any others, each once. */
export function everyoneIn(
    recipients: Recipients | undefined,
    others: readonly Named[] = [],
): Named[] {
    const known = recipients ? [...recipients.usual, ...recipients.former] : []
    return [...known, ...others.filter((other) => !isAmong(known, other))]
}

/** Whom the desk writes to until it chooses. An addressee who is no longer active leaves nobody. */
export function suggestedRecipients(
    recipients: Recipients | undefined,
    addressee: Named | undefined,
): Named[] | null {
    if (!addressee) return recipients?.usual ?? null
    if (!recipients) return [addressee]
    return everyoneIn(recipients).filter(({ id }) => id === addressee.id)
}
