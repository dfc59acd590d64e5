import type { User } from '@wardline/domain/accounts/schemas'

/** The records that these ids name, in the order of the ids. An id whose record is gone is left out. */
export function pickByIds<Item extends { readonly id: string }>(
    items: readonly Item[],
    ids: readonly string[],
): Item[] {
    return ids.flatMap((id) => items.find((item) => item.id === id) ?? [])
}

export function getActivePatrollers(users: readonly User[]): User[] {
    return users.filter(({ role, active }) => active && role === 'patroller')
}
