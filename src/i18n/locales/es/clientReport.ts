import type { Translated } from '@wardline/domain/locales/languages'
import type { clientReport as english } from '../en/clientReport'

export const clientReport: Translated<typeof english> = {
    nightTitle: '{{site}}: informe de la noche',
    title: '{{site}}: informe de rondas',
    onlyPatroller: 'Solo el trabajo de {{name}}',
    fraction: '{{part}} de {{whole}}',
    roundsCompleted_one: '{{part}} de {{count}} ronda',
    roundsCompleted_other: '{{part}} de {{count}} rondas',
    method: 'El cumplimiento son las rondas completadas entre las ya terminadas. Una ronda se completa cuando cada punto se verifica, o se omite con un motivo.',
    more: 'y {{count}} más',
    highlights: {
        title: 'Lo que debe saber',
        quiet: 'Sin novedad',
        quietDetail: 'Se verificaron todos los puntos en cada ronda terminada.',
        noRounds: 'Ninguna ronda ha terminado en este periodo',
        pressed: 'Nuestro vigilante pidió ayuda',
        raised: 'Se declaró una emergencia para nuestro vigilante',
        occurrence: 'Incidencia',
        near: '{{what}} cerca de {{checkpoint}}',
        received: 'recepción: {{time}}',
        answered: 'atendida en {{span}}',
        helpArrived: 'llegada de un compañero: {{time}}',
        closed: 'cierre: {{time}}',
        open: 'sigue abierta',
        photos_one: '{{count}} foto al final',
        photos_other: '{{count}} fotos al final',
        missed_one: '{{count}} ronda no se realizó',
        missed_other: '{{count}} rondas no se realizaron',
        incomplete_one: '{{count}} ronda quedó sin terminar',
        incomplete_other: '{{count}} rondas quedaron sin terminar',
        completed_with_skips_one: '{{count}} ronda se completó con omisiones',
        completed_with_skips_other:
            '{{count}} rondas se completaron con omisiones',
        cancelled_one: '{{count}} ronda se canceló y no se cuenta',
        cancelled_other: '{{count}} rondas se cancelaron y no se cuentan',
    },
    grid: {
        title: '{{plan}}: cuándo se verificó cada punto',
        allCheckpoints: 'Todos los puntos',
        extra: 'Ronda extra, fuera de las horas del plan.',
        inProgress: 'Sigue en curso, así que aún no se cuenta.',
        syncedLate:
            'Las horas son las del teléfono. El registro llegó más tarde: {{time}}.',
        timeUnverified:
            'Se cambió el reloj del teléfono, así que esta hora está sin verificar.',
        showAll: 'Ver los {{count}} puntos',
    },
    days: {
        title: 'Día a día',
        day: 'Día',
        completed: 'Rondas completadas',
        missed: 'Rondas no realizadas',
    },
    lapses: 'Rondas que no salieron según el plan',
    photos: 'Fotos',
}
