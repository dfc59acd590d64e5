import type { Translated } from '@wardline/domain/locales/languages'
import type { sync as english } from '../en/sync'

export const sync: Translated<typeof english> = {
    willSync: 'Guardado en este teléfono. Se enviará en cuanto se pueda.',
    notSaved:
        'No se ha guardado: el teléfono no tiene espacio. Libera espacio e inténtalo de nuevo.',
    notRead: 'No se ha podido leer el almacenamiento del teléfono.',
    photoNotRead:
        'No se ha podido leer su foto del almacenamiento del teléfono.',
    trackingNotice: 'La ubicación está en uso.',
    notices: {
        offline: 'Sin conexión · actualizado {{ago}}',
        offlineJustNow: 'Sin conexión · actualizado hace menos de un minuto',
        offlineNoData: 'Sin conexión · aún no hay rondas guardadas',
        waiting: '{{count}} en espera',
        refused: 'No aceptado: {{reason}}',
        review: 'Revisar',
        diskFull:
            'El teléfono no tiene espacio, así que tu recorrido y los registros nuevos no se están guardando. Libera espacio. El SOS sigue funcionando.',
    },
    urgent_one:
        'Hay {{count}} mensaje o respuesta urgente en espera, que sale primero.',
    urgent_other:
        'Hay {{count}} mensajes o respuestas urgentes en espera, que salen primero.',
    allSent: 'Todo está enviado',
    allSentHint:
        'Sin cobertura, tu trabajo espera aquí y se envía automáticamente al volver la conexión.',
    figures: { waiting: 'En espera', photos: 'Fotos', refused: 'Rechazados' },
    sending: 'Enviando',
    stalled: '{{reason}} Tu trabajo está a salvo en este teléfono.',
    setAside:
        'El servidor sigue fallando con parte de esto. Está a salvo en este teléfono, y el resto de tu trabajo se envía.',
    nextTry: 'Próximo intento en {{span}}',
    afterSos: 'Tu SOS va primero. Lo demás irá después.',
    afterSignIn:
        'Tu trabajo está a salvo en este teléfono y se enviará cuando inicies sesión.',
    sendNow: 'Enviar ahora',
    waitingTitle: 'En espera, en este orden',
    refusedTitle: 'Rechazado por el servidor',
    andMore: 'y {{count}} más',
    unreadable_one:
        'Esta versión no puede leer {{count}} elemento guardado. Sigue en el teléfono: actualiza Wardline para enviarlo.',
    unreadable_other:
        'Esta versión no puede leer {{count}} elementos guardados. Siguen en el teléfono: actualiza Wardline para enviarlos.',
    evidenceStays:
        'Esto no se puede cambiar ni descartar. Avisa a la central si debe contar.',
    differences: {
        failed: '«{{name}}» no cuenta. {{reasons}}.',
        notOnRound:
            'Se quitó un punto de control de «{{name}}» antes de que la iniciara un compañero. Tu visita queda en su registro.',
        newTag: '«{{name}}» sí queda verificado: leíste su nueva etiqueta.',
        incomplete: '«{{name}}» consta como incompleta.',
        shared: 'Un compañero también inició «{{name}}». Cuenta el trabajo de cada uno.',
    },
    shared: {
        live: 'Compartes esta ronda con {{names}}. Basta con que una persona verifique cada punto de control.',
        ended: 'Compartiste esta ronda con {{names}}. Cada punto de control cuenta una vez, a nombre de quien se indica.',
    },
    kinds: {
        start: 'Ronda iniciada',
        verify: 'Punto verificado',
        skip: 'Punto omitido',
        wrongTag: 'Etiqueta incorrecta leída',
        submit: 'Ronda entregada',
        track: 'Recorrido',
        reportOccurrence: 'Incidencia',
        editOccurrence: 'Incidencia editada',
        deleteOccurrence: 'Incidencia eliminada',
        sendMessage: 'Mensaje',
        editMessage: 'Mensaje editado',
        deleteMessage: 'Mensaje eliminado',
    },
    points_one: '{{count}} posición',
    points_other: '{{count}} posiciones',
    photos_one: '{{count}} foto',
    photos_other: '{{count}} fotos',
    fix: 'Corregir',
    actionOn: '{{action}}: {{item}}',
    fixTitle: 'Corregir y volver a enviar',
    fixHint: 'Conserva la hora a la que lo escribiste.',
    fixField: 'Texto',
    fixSend: 'Enviar',
    keepPhotos: 'Enviar también las fotos',
    discardTitle: '¿Descartarlo?',
    discardHint: 'La central no lo ha recibido y no se podrá recuperar.',
}
