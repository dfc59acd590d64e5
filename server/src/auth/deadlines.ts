import type { Deadline } from '../deadlines/sweeper.ts'
import { clearExpired } from './operations.ts'

export const authDeadlines: Deadline[] = [
    { name: 'expired sign-ins', fireDue: clearExpired },
]
