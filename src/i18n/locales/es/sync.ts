import type { Translated } from '@wardline/domain/locales/languages'
import type { sync as english } from '../en/sync'

export const sync: Translated<typeof english> = {}
