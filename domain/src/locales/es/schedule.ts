import type { schedule as english } from '../en/schedule.ts'
import type { Translated } from '../languages.ts'

export const schedule: Translated<typeof english> = {
    roundCancelled: '{{name}} ya ha cancelado esta ronda.',
    roundStartedBy: '{{name}} ya ha iniciado esta ronda.',
    roundWithdrawn: 'Esta ronda ya no está en su plan.',
    extraRoundWaiting:
        '{{name}} ya ha enviado a este vigilante a estos puntos de control.',
    checkpointNotInPlan:
        'El plan ha cambiado. Elige de nuevo sus puntos de control.',
    closureReversed: 'El último día no puede ser anterior al primero.',
    periodPassed: 'Esta fecha ya ha pasado.',
    tooManyClosures: 'Un recinto puede tener {{max}} cierres pendientes.',
    coverBySelf: 'Elige a otra persona para la sustitución.',
    patrollerAway:
        '{{absent}} está ausente entonces y le sustituye {{replacement}}. Termina antes esa sustitución.',
}
