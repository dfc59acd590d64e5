import type { Colleague } from '@wardline/domain/accounts/usersApi'
import type { StatusStyle } from '../../components/statusStyles'

type AccessStatus = 'active' | 'invited' | 'undelivered' | 'deactivated'

export const ACCESS_STATUS_STYLES: Record<AccessStatus, StatusStyle> = {
    active: { icon: 'account-check-outline', tone: 'good' },
    invited: { icon: 'email-outline', tone: 'warn' },
    undelivered: { icon: 'alert-circle-outline', tone: 'bad' },
    deactivated: { icon: 'account-off-outline', tone: 'neutral' },
}

export function getAccessStatus({
    active,
    joinedAt,
    invitationMail,
}: Colleague): AccessStatus {
    if (!active) return 'deactivated'
    if (joinedAt !== null) return 'active'
    return invitationMail === 'retrying' || invitationMail === 'rejected'
        ? 'undelivered'
        : 'invited'
}
