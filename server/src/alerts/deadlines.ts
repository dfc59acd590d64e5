import type { Deadline } from '../deadlines/sweeper.ts'

export const alertDeadlines: Deadline[] = []
