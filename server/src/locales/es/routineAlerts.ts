import type { Translated } from '@wardline/domain/locales/languages'
import type { routineAlerts as english } from '../en/routineAlerts.ts'

export const routineAlerts: Translated<typeof english> = {
    types: {
        emergency: 'Emergencia',
        late_checkpoint: 'Punto con retraso',
        missed_round: 'Ronda no realizada',
        high_occurrence: 'Incidencia grave',
        nfc_mismatch: 'Etiqueta incorrecta',
        incomplete_round: 'Ronda incompleta',
        lost_contact: 'Contacto perdido',
        mostly_skipped: 'Mayoría de puntos omitidos',
        mocked_position: 'Posición simulada',
        general: 'Alerta',
    },
    atSite: '{{type}} en {{site}}',
    facts: {
        late_checkpoint:
            '{{name}} debía llegar a {{checkpointName}} y no verificó ningún punto en los {{maxGapMin}} min posteriores al {{time}}.',
        missed_round: 'Nadie inició la ronda entre el {{start}} y el {{end}}.',
        high_occurrence: '{{category}}. {{name}} informó el {{time}}:',
        nfc_mismatch:
            '{{name}} leyó en {{checkpointName}} una etiqueta que no es la registrada allí.',
        incomplete_round:
            'La ronda de {{name}} terminó con {{missedCount}} de {{checkpointCount}} puntos de control sin visitar.',
        lost_contact: 'El teléfono de {{name}} dejó de responder el {{time}}.',
        mostly_skipped:
            '{{name}} omitió más de la mitad de los puntos de control de la ronda.',
        mocked_position:
            'El teléfono de {{name}} envió posiciones de una aplicación de ubicación simulada.',
    },
    assigned: 'Asignada a: {{names}}',
    edited: 'Después se cambió a:',
    lowered: 'Después se rebajó su gravedad.',
    withdrawn: 'Después se retiró. Confírmalo con el vigilante.',
    digest: {
        subject: 'Sin atender: {{title}}',
        subjectOfSeveral: 'Sin atender: {{title}} y {{others}} más',
        unanswered_one: 'Nadie ha atendido esta alerta grave.',
        unanswered_other: 'Nadie ha atendido estas {{count}} alertas graves.',
        noDesk: 'No hay ningún puesto conectado.',
        unlisted: '{{unlisted}} más en la bandeja:',
    },
}
