export const schedule = {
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
