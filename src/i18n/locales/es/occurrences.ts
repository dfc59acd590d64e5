import type { Translated } from '@wardline/domain/locales/languages'
import type { occurrences as english } from '../en/occurrences'

export const occurrences: Translated<typeof english> = {
    title: 'Incidencias',
    newTitle: 'Nueva incidencia',
    editTitle: 'Editar incidencia',
    report: 'Comunicar una incidencia',
    chooseSite: '¿En qué recinto?',
    chooseSiteHint:
        'Se añade a tu ronda actual o a la última que tuviste allí.',
    noSite: 'Una incidencia se añade a una ronda, y aún no ha empezado ninguna de las tuyas. Llama a la central, o usa el SOS si necesitas ayuda.',
    draftKept: 'Empezaste una incidencia que no se ha enviado.',
    continueDraft: 'Continuar',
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
