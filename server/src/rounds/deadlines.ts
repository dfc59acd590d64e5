import type { Deadline } from '../platform/sweeper.ts'
import { sweepLateSyncs } from './alertOperations.ts'
import { measureLateTrack, sweepOverdue } from './overdueOperations.ts'
import { sweepPauses } from './pauseOperations.ts'

export const roundDeadlines: Deadline[] = [
    { name: 'paused rounds', fireDue: sweepPauses },
    {
        name: 'late checkpoint',
        fireDue: (context, now, skipped) =>
            sweepOverdue(context, 'late_alert_due_at', now, skipped),
    },
    {
        name: 'window end',
        fireDue: (context, now, skipped) =>
            sweepOverdue(context, 'window_end', now, skipped),
    },
    { name: 'late sync', fireDue: sweepLateSyncs },
    { name: 'late track', fireDue: measureLateTrack },
]
