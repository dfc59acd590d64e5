import type { Translated } from '@wardline/domain/locales/languages'
import type { occurrences as english } from '../en/occurrences'

export const occurrences: Translated<typeof english> = {
    title: 'Incidencias',
    newTitle: 'Nueva incidencia',
    editTitle: 'Editar incidencia',
    category: 'Categoría',
    severity: 'Gravedad',
    highAlerts: 'La gravedad alta avisa a la central.',
    alertKept:
        'La alerta de la central conserva lo que comunicaste al principio.',
    description: 'Qué ha pasado',
    count: '{{length}} / {{max}}',
    countSoFar: '{{length}} / {{max}} · al menos {{min}} caracteres',
    photoSubject: 'Incidencia',
    photoLabel: '{{category}}, foto {{number}}',
    position: 'La posición se añade sola',
    noPosition: 'Aún no hay posición',
    noPositionHint: 'Puedes guardar sin ella.',
    save: 'Guardar incidencia',
    saveAndAlert: 'Guardar y avisar a la central',
    saveAsNew: 'Guardar como nueva',
    locked: 'La ronda ha terminado y esta incidencia ya no se puede cambiar. Puedes guardar tu texto como una nueva.',
    edited: 'Editada a las {{time}}',
    editLabel: 'Editar {{category}}',
    deleteLabel: 'Eliminar {{category}}',
    deleteTitle: '¿Eliminar esta incidencia?',
    deleteHint: 'Se quita del registro de la ronda.',
}
