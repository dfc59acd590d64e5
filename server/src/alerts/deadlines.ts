import type { Deadline } from '../deadlines/sweeper.ts'
import { mailUnanswered, notifyDesksAgain } from './escalating.ts'
import { recountDesks } from './showings.ts'

export const alertDeadlines: Deadline[] = [
    { name: 'desks showing an emergency', fireDue: recountDesks },
    { name: 'emergency re-notification', fireDue: notifyDesksAgain },
    { name: 'emergency mail', fireDue: mailUnanswered },
]
