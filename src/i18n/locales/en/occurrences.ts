export const occurrences = {} as const
