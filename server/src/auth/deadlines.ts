import type { Deadline } from '../platform/sweeper.ts'
import { clearExpired } from './operations.ts'

export const authDeadlines: Deadline[] = [
    { name: 'expired sign-ins', fireDue: clearExpired },
]
