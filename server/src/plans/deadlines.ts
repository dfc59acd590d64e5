import type { Deadline } from '../platform/sweeper.ts'
import { generateDueRounds } from './generationOperations.ts'

export const planDeadlines: Deadline[] = [
    { name: 'round generation', fireDue: generateDueRounds },
]
