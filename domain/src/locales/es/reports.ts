import type { reports as english } from '../en/reports.ts'
import type { Translated } from '../languages.ts'

export const reports: Translated<typeof english> = {}
