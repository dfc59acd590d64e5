import type { alerts as english } from '../en/alerts.ts'
import type { Translated } from '../languages.ts'

export const alerts: Translated<typeof english> = {
    alertTaken: '{{name}} ya ha atendido esta alerta.',
    noSupervisorAddress:
        'La organización no tiene el correo de un supervisor de guardia.',
    supervisorJustNotified:
        '{{name}} avisó al supervisor hace menos de un minuto.',
    ownerChanged: 'Ahora {{name}} se encarga de esta alerta.',
    alertResolved: '{{name}} ya ha resuelto esta alerta.',
    alertResolvedItself: 'Esta alerta ya se ha resuelto sola.',
    pressedAgain:
        'Se ha vuelto a pulsar SOS. Mira el nuevo aviso antes de responder.',
    pressNotNamed:
        'Se ha pulsado SOS más de una vez y esta respuesta no indica a cuál corresponde. Recarga o actualiza Wardline.',
    emergencyAmongSeveral:
        'Las emergencias se atienden de una en una. Elige solo alertas ordinarias.',
    mayBeHiding:
        '{{name}} tiene una emergencia sin resolver y puede estar escondiéndose, así que su teléfono no preguntará.',
    helpOnlyInEmergency: 'Solo se puede enviar ayuda a una emergencia.',
    helperInEmergency:
        '{{name}} tiene su propia emergencia. Avisa a otra persona.',
    clientIdInUse: 'Este clientId ya pertenece a otro registro.',
    notYourMessage: 'Solo quien envió un mensaje puede editarlo o eliminarlo.',
    deskMessageFinal:
        'Los mensajes de la central no se pueden editar ni eliminar. Envía una corrección.',
    threadLocked:
        'Los mensajes no se pueden editar ni eliminar una vez terminada la ronda o resuelta la emergencia.',
    malformedFrame: 'Esta trama no se ha entendido y se ha ignorado.',
    helloFirst: 'Envía primero una trama hello con tu token.',
    tooManyFrames: 'Se han enviado demasiadas tramas. Vuelve a conectarte.',
    tooManySockets:
        'Esta cuenta ya está abierta en {{max}} lugares. Cierra uno de ellos.',
}
