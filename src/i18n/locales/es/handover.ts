import { alertLog } from '@wardline/domain/locales/es/alertLog'
import type { Translated } from '@wardline/domain/locales/languages'
import type { handover as english } from '../en/handover'

export const handover: Translated<typeof english> = {
    takeOver: 'Tomar el relevo',
    notTakenOver: 'No has tomado el relevo. {{reason}}',
    left: alertLog.ownerLeftReasons,
    ringsAgain: '{{reason}}, así que nadie atiende esta emergencia.',
    leftForPatroller: '{{name}} ya no está en la central',
    maybeLastDesk: {
        title: 'Puede que el tuyo sea el último puesto',
        hint: 'No se ha podido preguntar al servidor si hay otro puesto conectado. Confírmalo con un compañero antes de irte.',
    },
    lastDesk: {
        title: 'El tuyo es el último puesto',
        hint: 'Cuando cierres sesión no sonará ningún puesto. De un SOS solo se avisará por correo.',
        alerts: 'Alertas sin resolver',
        onPatrol: 'De ronda',
        emergencies_one: 'Hay {{count}} emergencia sin resolver.',
        emergencies_other: 'Hay {{count}} emergencias sin resolver.',
    },
}
