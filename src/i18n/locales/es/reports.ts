import type { Translated } from '@wardline/domain/locales/languages'
import type { reports as english } from '../en/reports'

export const reports: Translated<typeof english> = {}
