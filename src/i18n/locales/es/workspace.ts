import type { Translated } from '@wardline/domain/locales/languages'
import type { workspace as english } from '../en/workspace'

export const workspace: Translated<typeof english> = {
    details: 'Detalles',
    log: 'Registro',
    verified: '{{checkpoint}} verificado',
    mode: 'Qué escribir',
    to: 'A {{name}}',
    writeTo: 'Escribe a {{name}}',
    deskNote: 'Nota interna',
    noteField: '{{name}} no verá esto',
    notSent: 'Puede que {{name}} no tenga este mensaje. {{reason}}',
    noteNotSaved: 'Puede que la nota no se haya guardado. {{reason}}',
    newMessage: 'Mensaje nuevo',
    latest: 'Lo último',
    alreadyResolved: 'Su emergencia ya está resuelta.',
    openLog: 'Ver el registro',
    otherAlerts_one: '{{count}} alerta más',
    otherAlerts_other: '{{count}} alertas más',
    overview: 'Resumen',
    showMap: 'Mostrar el mapa',
    outcome: 'Resultado (opcional)',
    outcomes: {
        real: 'Incidente real',
        false_alarm: 'Falsa alarma',
        test: 'Prueba',
    },
}
