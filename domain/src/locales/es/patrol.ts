import type { patrol as english } from '../en/patrol.ts'
import type { Translated } from '../languages.ts'

export const patrol: Translated<typeof english> = {
    roundNotOpenYet:
        'Esta ronda se abre 15 minutos antes de su inicio previsto.',
    roundWindowOver: 'La franja de esta ronda ya había terminado.',
    anotherRoundInProgress: 'Termina «{{name}}» antes de iniciar otra ronda.',
    roundCopyUnknown:
        'Esta copia de la ronda no se te entregó a ti. Actualiza tus rondas.',
    roundNotStarted: 'Esta ronda no se ha iniciado.',
    checkpointsPending:
        'Primero verifica u omite cada punto de control. «{{name}}» sigue pendiente.',
    roundNotReassignable:
        'Solo se puede reasignar una ronda que siga programada.',
    tagIsTheRightOne:
        'Esta es la etiqueta registrada para el punto de control.',
    occurrenceLocked:
        'La ronda ha terminado y sus incidencias ya no se pueden cambiar.',
    photoNotJpeg: 'Este archivo no es una foto JPEG normal y completa.',
    photoUnreadable:
        'Esta foto no se puede mostrar. Se conserva su archivo original.',
    photoTooManyPixels:
        'Una foto puede tener como máximo {{max}} píxeles en su lado largo.',
    photoNotUploaded: 'Una foto no ha llegado al servidor. Hazla de nuevo.',
}
