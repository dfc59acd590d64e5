import type { Translated } from '@wardline/domain/locales/languages'
import type { admin as english } from '../en/admin'

export const admin: Translated<typeof english> = {}
