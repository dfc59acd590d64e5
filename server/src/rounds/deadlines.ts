import type { Deadline } from '../deadlines/sweeper.ts'
import { measureLateTrack, sweepOverdue } from './overdue.ts'

export const roundDeadlines: Deadline[] = [
    {
        name: 'late checkpoint',
        fireDue: (context, now, failed) =>
            sweepOverdue(context, 'late_alert_due_at', now, failed),
    },
    {
        name: 'window end',
        fireDue: (context, now, failed) =>
            sweepOverdue(context, 'window_end', now, failed),
    },
    { name: 'late track', fireDue: measureLateTrack },
]
