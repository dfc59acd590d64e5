import type { Translated } from '@wardline/domain/locales/languages'
import type { emergency as english } from '../en/emergency'

export const emergency: Translated<typeof english> = {
    sos: 'SOS',
    holdBroken:
        'El SOS no se ha enviado. Mantenlo pulsado otra vez 3 segundos.',
    sosHint: 'Abre la petición de ayuda',
    confirm: {
        title: 'Pedir ayuda',
        hold: 'Mantén pulsado 3 segundos',
        holdButton: 'Mantén pulsado para enviar el SOS',
        keepHolding: 'Sigue pulsando',
        tooShort: 'No se ha enviado. Mantén pulsado hasta cerrar el círculo.',
        letGo: 'Suelta para cancelar',
        silent: 'Sonará en todas las centrales. Este teléfono no sonará.',
        offline: 'Sin conexión. El SOS se guarda y se envía en cuanto la haya.',
        note: 'Nota breve (opcional)',
        withoutHolding: 'Enviar sin mantener',
        sureTitle: '¿Enviar el SOS ahora?',
        send: 'Enviar SOS',
    },
    title: 'Emergencia',
    stages: {
        unsent: 'Ayuda solicitada',
        open: 'Ayuda solicitada',
        acknowledged: 'Ayuda confirmada',
        resolved: 'Emergencia resuelta',
    },
    handledBy: '{{name}} se está ocupando.',
    position: {
        shared: 'La central ve tu posición hasta que se resuelva.',
        willShare: 'Tu posición se envía con el aviso.',
        lastOnly: 'La central solo tiene la última posición que llegó.',
        none: 'Aún no hay posición. Se enviará en cuanto el teléfono la tenga.',
        ended: 'Tu posición ya no se comparte por esta emergencia.',
    },
    steps: {
        notSent: 'Aún sin enviar',
        retrying: 'Pulsado {{ago}} · se reintenta cada pocos segundos',
        sent: 'Enviado',
        sentAgain: 'Enviado de nuevo',
        accuracy: 'posición ±{{distance}}',
        withPosition: 'con tu posición',
        noPosition: 'posición desconocida',
        notShown: 'Aún no aparece en ninguna central',
        noDesk: 'No hay ninguna central conectada',
        noDeskHint:
            'Se está avisando por correo a operadores y administradores',
        shown_one: 'Visible en {{count}} central',
        shown_other: 'Visible en {{count}} centrales',
        seen: 'Visto en la central',
        notAcknowledged: 'Aún sin atender',
        waiting: 'Esperando a un operador',
        acknowledged: 'Atendido por {{name}}',
        resolvedBy: 'Resuelto por {{name}}',
    },
    dialBecause: {
        lapsed: 'Tu sesión ha terminado y este teléfono no llega a la central. Llama para pedir ayuda.',
        offline:
            'Sin conexión con la central. Llama para pedir ayuda si puedes.',
        failing: 'El servidor aún no lo acepta. Llama para pedir ayuda.',
        noDesk: 'No hay nadie en la central. Llama para pedir ayuda.',
        unanswered: 'Nadie ha respondido todavía. Llama para pedir ayuda.',
    },
    keepOpen:
        'Mantén Wardline abierto hasta que se resuelva. La pantalla seguirá encendida.',
    unsaved:
        'El teléfono no tiene espacio. No cierres Wardline hasta que se envíe.',
    noPermission:
        'La ubicación no está permitida, así que la central no ve dónde estás.',
    allow: 'Permitir',
    allowInBrowser:
        'Permite la ubicación en los ajustes de este sitio, junto a la barra de direcciones del navegador.',
    call: 'Llamar a emergencias',
    cannotDial:
        'Este dispositivo no ha podido llamar. Marca {{number}} desde un teléfono.',
    message: 'Escribir a central',
    sendAgain: 'Reenviar',
    mistake: 'Fue un error',
    mistakeTitle: '¿Lo enviaste por error?',
    mistakeHint:
        'Se avisa a la central, que comprobará que estás bien antes de resolverlo.',
    mistakeConfirm: 'Avisar a la central',
    mistakeWaiting: 'Se avisará a la central de que se envió por error.',
    mistakeTold:
        'La central sabe que se envió por error. Solo la central puede resolverlo.',
    done: 'Volver a las rondas',
    noneTitle: 'No hay ninguna emergencia',
    noneHint: 'Si necesitas ayuda, mantén pulsado SOS 3 segundos.',
    notice: {
        unsent: 'Tu SOS aún no se ha enviado',
        open: 'Tu SOS espera a un operador',
        acknowledged: 'La central está atendiendo tu SOS',
        resolved: 'Tu emergencia se ha resuelto',
        view: 'Ver',
    },
}
