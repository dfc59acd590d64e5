import type { Callee } from '@wardline/domain/alerts/callee'
import type { IconName } from './Icon'

export const CALLEE_ICONS: Record<Callee['role'], IconName> = {
    police: 'police-badge',
    fire: 'fire-truck',
    ambulance: 'ambulance',
    key_holder: 'key-variant',
    site_manager: 'account-hard-hat',
    maintenance: 'wrench',
    other: 'account',
    supervisor: 'account-tie',
    patroller: 'account',
}
