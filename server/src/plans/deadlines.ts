import type { Deadline } from '../deadlines/sweeper.ts'
import { generateDueRounds } from './generation.ts'

export const planDeadlines: Deadline[] = [
    { name: 'round generation', fireDue: generateDueRounds },
]
