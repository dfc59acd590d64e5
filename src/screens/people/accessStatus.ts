import type { Colleague } from '@wardline/domain/accounts/usersApi'
import type { StatusStyle } from '../../components/statusStyles'

type AccessStatus = 'active' | 'invited' | 'deactivated'

export const ACCESS_STATUS_STYLES: Record<AccessStatus, StatusStyle> = {
    active: { icon: 'account-check-outline', tone: 'good' },
    invited: { icon: 'email-outline', tone: 'warn' },
    deactivated: { icon: 'account-off-outline', tone: 'neutral' },
}

export function getAccessStatus({ active, joinedAt }: Colleague): AccessStatus {
    if (!active) return 'deactivated'
    return joinedAt === null ? 'invited' : 'active'
}
