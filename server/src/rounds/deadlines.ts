import type { Deadline } from '../deadlines/sweeper.ts'

export const roundDeadlines: Deadline[] = []
