import type { schedule as english } from '../en/schedule.ts'
import type { Translated } from '../languages.ts'

export const schedule: Translated<typeof english> = {
    roundCancelled: '{{name}} ya ha cancelado esta ronda.',
    roundStartedBy: '{{name}} ya ha iniciado esta ronda.',
    roundWithdrawn: 'Esta ronda ya no está en su plan.',
}
