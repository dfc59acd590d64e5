import type { Translated } from '@wardline/domain/locales/languages'
import type { alerts as english } from '../en/alerts'

export const alerts: Translated<typeof english> = {}
