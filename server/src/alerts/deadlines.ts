import type { Deadline } from '../deadlines/sweeper.ts'
import { mailUnanswered, notifyDesksAgain } from './escalating.ts'

export const alertDeadlines: Deadline[] = [
    { name: 'emergency re-notification', fireDue: notifyDesksAgain },
    { name: 'emergency mail', fireDue: mailUnanswered },
]
