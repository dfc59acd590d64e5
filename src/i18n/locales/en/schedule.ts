export const schedule = {
    nights: {
        label: 'Overnight or on the same day',
        overnight: 'Overnight',
        sameDay: 'Same day',
        hints: {
            overnight:
                'Each night begins on the chosen day. Rounds from midnight to {{last}} are on the morning after.',
            sameDay:
                'Every round is on the chosen day itself, the early ones too.',
        },
        days: '{{days}}, overnight',
    },
    week: {
        title: 'Rounds of the week',
        none: 'no rounds',
        summary_one: '1 round, {{first}}',
        summary_other: '{{count}} rounds, {{first}} to {{last}}',
    },
    cancel: {
        action: 'Cancel round',
        title: 'Cancel {{round}}?',
        hint: 'Only the round of {{when}} at {{site}} is cancelled. It will not count as missed.',
        reasonHint:
            'The patroller sees it, and so does whoever reads the report.',
        keep: 'Keep it',
        done: 'Round cancelled',
        by: 'Cancelled by',
        summary: 'Cancelled by {{name}}: {{reason}}',
        startedAnyway: '{{name}} started it all the same, so it counts.',
        causes: {
            desk: 'No reason was given.',
            plan_paused: 'The plan was paused.',
            plan_deleted: 'The plan was deleted.',
            site_closed: 'The site is closed.',
            site_deleted: 'The site was deleted.',
            no_checkpoints: 'Its checkpoints were deleted.',
        },
    },
} as const
