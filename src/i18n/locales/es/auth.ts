import type { Translated } from '@wardline/domain/locales/languages'
import type { auth as english } from '../en/auth'

export const auth: Translated<typeof english> = {}
