import type { Colleague } from '@wardline/domain/accounts/usersApi'
import type { StatusStyle } from '../../components/statusStyles'

type AccessStanding = 'active' | 'invited' | 'deactivated'

export const ACCESS_EMBLEMS: Record<AccessStanding, StatusStyle> = {
    active: { icon: 'account-check-outline', tone: 'good' },
    invited: { icon: 'email-outline', tone: 'warn' },
    deactivated: { icon: 'account-off-outline', tone: 'neutral' },
}

export function accessOf({ active, joinedAt }: Colleague): AccessStanding {
    if (!active) return 'deactivated'
    return joinedAt === null ? 'invited' : 'active'
}
