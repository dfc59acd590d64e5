import type { Deadline } from '../../platform/sweeper.ts'
import { reportSetbacks } from './operations.ts'

export const sendHelpDeadlines: Deadline[] = [
    { name: 'helpers who are not coming', fireDue: reportSetbacks },
]
