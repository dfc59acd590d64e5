import { alertLog } from '@wardline/domain/locales/es/alertLog'
import type { Translated } from '@wardline/domain/locales/languages'
import type { calls as english } from '../en/calls'

export const calls: Translated<typeof english> = {
    roles: alertLog.calleeRoles,
    title: 'Llamar',
    none: 'Aún no hay contactos. Un administrador puede añadirlos a un recinto, y un supervisor a la organización.',
    noSite: 'No se sabe en qué recinto es, así que no se pueden mostrar sus contactos.',
    dialledBy: '{{name}} marcó a las {{time}}',
    dialledByYou: 'Marcaste a las {{time}}',
    contacts: {
        title: 'Contactos',
        hint: 'Hasta {{max}}. La central los llama desde cualquier alerta de este recinto.',
        none: 'Aún no hay contactos. Añade a quienes deba llamar la central, como la persona que custodia las llaves.',
        add: 'Añadir un contacto',
        edit: 'Editar el contacto',
        remove: 'Quitar {{contact}}',
        role: 'Función',
        name: 'Nombre (opcional)',
        done: 'Hecho',
    },
    supervisor: {
        name: 'Nombre del supervisor',
        phone: 'Teléfono del supervisor',
        phoneHint: 'La central puede marcarlo desde cualquier alerta.',
        email: 'Correo del supervisor',
        emailHint:
            '«Avisar al supervisor» envía aquí los datos de una alerta. Su enlace requiere una cuenta de operador o de administrador.',
        notify: 'Avisar al supervisor',
        queued: 'Enviando el correo. El registro dirá el resultado.',
        notNotified: 'No se ha avisado al supervisor. {{reason}}',
    },
}
