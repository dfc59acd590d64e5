import type { Translated } from '@wardline/domain/locales/languages'
import type { notifications as english } from '../en/notifications'

export const notifications: Translated<typeof english> = {
    channels: {
        alarm: 'Emergencias y comprobaciones sin responder',
        alarmInApp: 'Alarma con Wardline abierto',
        vibrate: 'Comprobaciones y temporizadores',
        chime: 'Mensajes y rondas',
        silent: 'Avisos silenciosos',
    },
    permission: {
        off: 'Las notificaciones están desactivadas. Con el teléfono bloqueado no verás mensajes ni peticiones de ayuda.',
        late: 'Los avisos de rondas y temporizadores pueden llegar tarde hasta que permitas «Alarmas y recordatorios».',
        allow: 'Permitir',
    },
    messages_one: 'Mensaje nuevo',
    messages_other: '{{count}} mensajes nuevos',
    messagesHint: 'Abre Wardline para leer.',
    newRounds_one: 'Tienes una ronda nueva',
    newRounds_other: 'Tienes {{count}} rondas nuevas',
    lostRounds_one: 'Se ha quitado una ronda de tu lista',
    lostRounds_other: 'Se han quitado {{count}} rondas de tu lista',
    roundDue: 'Hora de la ronda',
    sosUnsent: {
        title: 'SOS sin enviar',
        body: 'Abre Wardline para seguir intentándolo o para llamar.',
    },
    trackingStopped: {
        title: 'El seguimiento se ha detenido',
        body: 'Abre Wardline para que tu central vea dónde estás.',
    },
    workUnsent: {
        title: 'Tu trabajo no se ha enviado',
        body: 'Está guardado en este teléfono. Abre Wardline donde haya cobertura.',
    },
    workSent: {
        title: 'Tu trabajo se ha enviado',
        body: 'No queda nada pendiente en este teléfono.',
    },
    workRefused: {
        title: 'Parte de tu trabajo no se ha aceptado',
        body: 'Abre Wardline para ver el motivo.',
    },
    timerEnding: {
        title: 'Tu temporizador termina en {{minutes}} minutos',
        body: 'Confirma que estás bien o añade tiempo.',
    },
    timerEnded: {
        title: '¿Estás bien?',
        body: 'Tu temporizador se ha agotado.',
    },
    timerUnanswered: {
        title: '¿Estás bien?',
        body: 'Tu temporizador se ha agotado. Responde ahora.',
    },
}
