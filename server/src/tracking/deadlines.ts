import type { Deadline } from '../platform/sweeper.ts'
import { reportSilentPhones } from './contactOperations.ts'

export const trackingDeadlines: Deadline[] = [
    { name: 'lost contact', fireDue: reportSilentPhones },
]
