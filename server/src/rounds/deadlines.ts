import type { Deadline } from '../deadlines/sweeper.ts'
import { measureLateTrack, sweepOverdue } from './overdue.ts'

export const roundDeadlines: Deadline[] = [
    {
        name: 'late checkpoint',
        fireDue: (context, now) =>
            sweepOverdue(context, 'late_alert_due_at', now),
    },
    {
        name: 'window end',
        fireDue: (context, now) => sweepOverdue(context, 'window_end', now),
    },
    { name: 'late track', fireDue: measureLateTrack },
]
