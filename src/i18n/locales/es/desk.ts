import type { Translated } from '@wardline/domain/locales/languages'
import type { desk as english } from '../en/desk'

export const desk: Translated<typeof english> = {}
