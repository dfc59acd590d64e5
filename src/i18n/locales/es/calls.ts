import type { Translated } from '@wardline/domain/locales/languages'
import type { calls as english } from '../en/calls'

export const calls: Translated<typeof english> = {
    roles: {
        police: 'Policía',
        fire: 'Bomberos',
        ambulance: 'Ambulancia',
        key_holder: 'Custodia de llaves',
        site_manager: 'Responsable del recinto',
        maintenance: 'Mantenimiento',
        other: 'Otro contacto',
        supervisor: 'Supervisor de guardia',
        patroller: 'Vigilante',
    },
    log: {
        dialled: '{{name}} marcó el número de {{callee}}',
    },
}
