import { alertLog } from '@wardline/domain/locales/es/alertLog'
import type { Translated } from '@wardline/domain/locales/languages'
import type { calls as english } from '../en/calls'

export const calls: Translated<typeof english> = {
    roles: alertLog.calleeRoles,
}
