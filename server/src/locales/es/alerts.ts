import type { Translated } from '@wardline/domain/locales/languages'
import type { alerts as english } from '../en/alerts.ts'

export const alerts: Translated<typeof english> = {}
