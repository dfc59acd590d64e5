import type { alerts as english } from '../en/alerts.ts'
import type { Translated } from '../languages.ts'

export const alerts: Translated<typeof english> = {}
