import type { Translated } from '@wardline/domain/locales/languages'
import type { occurrences as english } from '../en/occurrences'

export const occurrences: Translated<typeof english> = {}
