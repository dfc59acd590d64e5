import type { Translated } from '@wardline/domain/locales/languages'
import type { messages as english } from '../en/messages'

export const messages: Translated<typeof english> = {
    emergencyThread: 'Emergencia',
    desk: 'Central de operaciones',
    noThreads: 'Aún no hay mensajes',
    noThreadsHint: {
        patroller: 'Abre una ronda y elige Mensaje para escribir a la central.',
        desk: 'Abre una ronda o una alerta para escribir a su vigilante.',
    },
    pickThread: 'Elige una conversación',
    pickThreadHint:
        'Cada ronda tiene la suya, entre su vigilante y la central.',
    emptyHint: {
        patroller: 'Todos los operadores de servicio ven lo que escribas aquí.',
        desk: 'Lo que escribas aquí llega al teléfono del vigilante.',
    },
    startThread: 'Escribe a la central',
    notLoaded: 'Los mensajes anteriores no están en este teléfono',
    notLoadedHint:
        'Puedes escribir igualmente. Se enviará cuando vuelva la conexión.',
    preview: '{{name}}: {{body}}',
    you: 'Tú',
    unread_one: '{{count}} sin leer',
    unread_other: '{{count}} sin leer',
    fromDesk_one: '{{count}} mensaje nuevo de la central',
    fromDesk_other: '{{count}} mensajes nuevos de la central',
    read: 'Leer',
    field: 'Mensaje',
    send: 'Enviar',
    addPhoto: 'Añadir una foto',
    removePhoto: 'Quitar la foto',
    photo: 'Foto',
    photoAttached: 'Foto adjunta',
    photoFrom: 'Foto de {{name}}',
    edited: 'Editado',
    delivery: {
        sent: 'Enviado',
        waiting: 'Pendiente de envío',
        refused: 'No aceptado',
    },
    change: 'Editar o eliminar: {{body}}',
    editTitle: 'Editar el mensaje',
    delete: 'Eliminar el mensaje',
    deleteTitle: '¿Eliminar este mensaje?',
    locked: 'El registro de esta conversación está cerrado y el mensaje ya no se puede cambiar.',
    quick: {
        allClear: 'Sin novedad',
        runningLate: 'Voy con retraso',
        callMe: 'Llámame',
        understood: 'Recibido',
        areYouSafe: '¿Estás bien?',
        helpComing: 'Ayuda en camino',
    },
}
