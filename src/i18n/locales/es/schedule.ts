import type { Translated } from '@wardline/domain/locales/languages'
import type { schedule as english } from '../en/schedule'

export const schedule: Translated<typeof english> = {
    nights: {
        label: 'De noche o en el mismo día',
        overnight: 'De noche',
        sameDay: 'Mismo día',
        hints: {
            overnight:
                'Cada noche empieza el día elegido. Las rondas de medianoche a las {{last}} son de la mañana siguiente.',
            sameDay:
                'Todas las rondas son del propio día elegido, también las de madrugada.',
        },
        days: '{{days}}, de noche',
    },
    week: {
        title: 'Rondas de la semana',
        none: 'sin rondas',
        summary_one: '1 ronda, {{first}}',
        summary_other: '{{count}} rondas, de {{first}} a {{last}}',
    },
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
