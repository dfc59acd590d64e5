import type { Named } from '@wardline/domain/api/fields'
import type { Recipients } from '@wardline/domain/messages/schemas'

const MAX_NAMES = 3

export function isAmong(people: readonly Named[], { id }: Named): boolean {
    return people.some((person) => person.id === id)
}

export function formatNames(people: readonly Named[]): string {
    const names = people
        .slice(0, MAX_NAMES)
        .map(({ name }) => name)
        .join(', ')
    const more = people.length - MAX_NAMES
    return more > 0 ? `${names} +${more}` : names
}

/** A thread's present and former patrollers with any others, each once. */
export function listParticipants(
    recipients: Recipients | undefined,
    others: readonly Named[] = [],
): Named[] {
    const known = recipients ? [...recipients.usual, ...recipients.former] : []
    return [...known, ...others.filter((other) => !isAmong(known, other))]
}

/** The desk's default recipients. Empty if the addressee is no longer active. */
export function getSuggestedRecipients(
    recipients: Recipients | undefined,
    addressee: Named | undefined,
): Named[] | null {
    if (!addressee) return recipients?.usual ?? null
    if (!recipients) return [addressee]
    return listParticipants(recipients).filter(({ id }) => id === addressee.id)
}
