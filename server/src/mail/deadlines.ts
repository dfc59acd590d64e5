import type { Deadline } from '../platform/sweeper.ts'
import { sendDueMail } from './operations.ts'

export const mailDeadlines: Deadline[] = [
    { name: 'mail', fireDue: sendDueMail },
]
