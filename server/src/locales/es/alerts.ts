import { CAUSE_SENTENCES } from '@wardline/domain/locales/causes'
import type { Translated } from '@wardline/domain/locales/languages'
import type { alerts as english } from '../en/alerts.ts'

export const alerts: Translated<typeof english> = {
    subject: 'EMERGENCIA: {{name}} necesita ayuda',
    subjectAtSite: 'EMERGENCIA: {{name}} necesita ayuda en {{site}}',
    pressedSos: '{{name}} ha pulsado SOS',
    raisedFor: 'Hay un aviso de emergencia para {{name}}',
    causes: CAUSE_SENTENCES.es,
    noDesk: '{{call}} y no hay ningún puesto conectado.',
    unanswered: '{{call}} y nadie lo ha atendido en la central.',
    unattended:
        '{{call}}. {{operator}} lo atendió, pero sigue sin resolver y no hay ningún puesto conectado.',
    supervisor: {
        subject: 'Para el supervisor de guardia: {{title}}',
        from: '{{name}}, de la central, te avisa de esta alerta.',
        patroller: 'Vigilante: {{name}}',
        open: 'Ahora mismo no la atiende ningún operador.',
        acknowledged: '{{name}} la atiende desde el {{time}}.',
        resolved: '{{name}} la resolvió el {{time}}.',
        resolvedItself: 'Se resolvió sola el {{time}}.',
        resolution: 'Qué se hizo:',
        link: 'Abre la alerta y su registro:',
    },
    ownerLeft: '{{name}} lo había atendido, pero ya no está en la central.',
    waiting: 'Lleva {{minutes}} min sin respuesta.',
    open: 'Abre la emergencia y atiéndela:',
    pressed: 'Pulsado: {{time}}',
    received: 'Recibido: {{time}}',
    pressedAgain: 'Pulsado {{presses}} veces. Último recibido: {{time}}',
    latestPress: 'También ha pulsado SOS. Recibido: {{time}}',
    saidOk: 'Después ha dicho que está bien. Comprueba cómo está.',
    byMistake:
        'Después lo ha marcado como enviado por error. Comprueba cómo está.',
    cutOff: 'El teléfono del vigilante tiene la sesión cerrada: no envía su posición ni recibe mensajes.',
    phone: 'Teléfono: {{phone}}',
    site: 'Recinto: {{site}}',
    address: 'Dirección: {{address}}',
    round: 'Ronda: {{round}}',
    place: 'Dónde: a {{distanceM}} m al {{direction}} de {{checkpointName}}',
    atPlace: 'Dónde: en {{checkpointName}}',
    position: 'Posición: {{position}}, tomada el {{time}}',
    noPosition: 'Posición: desconocida',
    anyNote: 'Nota:',
    note: 'Nota del vigilante:',
    instructions: 'Instrucciones del recinto:',
}
