import { alertLog } from '@wardline/domain/locales/en/alertLog'

export const calls = {
    roles: alertLog.calleeRoles,
} as const
