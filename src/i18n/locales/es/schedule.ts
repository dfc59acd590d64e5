import type { Translated } from '@wardline/domain/locales/languages'
import type { schedule as english } from '../en/schedule'

export const schedule: Translated<typeof english> = {
    cancel: {
        action: 'Cancelar ronda',
        title: '¿Cancelar {{round}}?',
        hint: 'Solo se cancela la ronda del {{when}} en {{site}}. No contará como no realizada.',
        reasonHint: 'Lo verán el vigilante y quien lea el informe.',
        keep: 'Mantenerla',
        done: 'Ronda cancelada',
        by: 'Cancelada por',
        summary: 'Cancelada por {{name}}: {{reason}}',
        startedAnyway: '{{name}} la inició de todos modos, así que cuenta.',
        causes: {
            desk: 'No se indicó el motivo.',
            plan_paused: 'Se pausó el plan.',
            plan_deleted: 'Se eliminó el plan.',
            site_closed: 'El recinto está cerrado.',
            site_deleted: 'Se eliminó el recinto.',
            no_checkpoints: 'Se eliminaron sus puntos de control.',
        },
    },
}
