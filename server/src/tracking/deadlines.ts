import type { Deadline } from '../deadlines/sweeper.ts'
import { reportSilentPhones } from './contact.ts'

export const trackingDeadlines: Deadline[] = [
    { name: 'lost contact', fireDue: reportSilentPhones },
]
