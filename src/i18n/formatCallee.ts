import type { Callee } from '@wardline/domain/alerts/callee'
import type { TFunction } from 'i18next'

/** "Police", "Key holder · Dana Holt", or a patroller's name. */
export function formatCallee(
    t: TFunction,
    { role, name }: Pick<Callee, 'role' | 'name'>,
): string {
    if (!name) return t(`calls.roles.${role}`)
    return role === 'patroller' || role === 'other'
        ? name
        : [t(`calls.roles.${role}`), name].join(' · ')
}
