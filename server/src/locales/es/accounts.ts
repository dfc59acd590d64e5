import type { Translated } from '@wardline/domain/locales/languages'
import type { accounts as english } from '../en/accounts.ts'

export const accounts: Translated<typeof english> = {}
