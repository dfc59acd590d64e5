import type { Deadline } from '../platform/sweeper.ts'
import {
    askInactive,
    giveUpUnconfirmed,
    raiseUnanswered,
    withdrawNeedless,
} from './overdueOperations.ts'

export const welfareDeadlines: Deadline[] = [
    { name: 'needless welfare checks', fireDue: withdrawNeedless },
    { name: 'unconfirmed welfare checks', fireDue: giveUpUnconfirmed },
    {
        name: 'unanswered welfare checks',
        fireDue: raiseUnanswered,
        emergency: true,
    },
    { name: 'no sign of life', fireDue: askInactive },
]
