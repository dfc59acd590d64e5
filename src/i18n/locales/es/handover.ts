import type { Translated } from '@wardline/domain/locales/languages'
import type { handover as english } from '../en/handover'

export const handover: Translated<typeof english> = {
    takeOver: 'Tomar el relevo',
    notTakenOver: 'No has tomado el relevo. {{reason}}',
    takenOver: '{{name}} tomó el relevo de {{former}}',
    left: {
        signed_out: '{{name}} cerró sesión',
        deactivated: 'Se desactivó la cuenta de {{name}}',
        role_changed: '{{name}} ya no tiene acceso a la central',
        away: 'El puesto de {{name}} se desconectó',
    },
    ringsAgain: '{{reason}}, así que nadie atiende esta emergencia.',
    rangAgain: '{{reason}}, así que volvió a sonar',
    leftForPatroller: '{{name}} ya no está en la central',
    maybeLastDesk: {
        title: 'Puede que seas el último puesto',
        hint: 'No se ha podido preguntar al servidor si hay otro puesto conectado. Confírmalo con un compañero antes de irte.',
    },
    lastDesk: {
        title: 'Eres el último puesto',
        hint: 'Cuando cierres sesión no sonará ningún puesto. Un SOS solo se avisará por correo.',
        alerts: 'Alertas sin resolver',
        onPatrol: 'De ronda',
        emergencies_one: 'Hay {{count}} emergencia sin resolver.',
        emergencies_other: 'Hay {{count}} emergencias sin resolver.',
    },
}
