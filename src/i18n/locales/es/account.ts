import type { Translated } from '@wardline/domain/locales/languages'
import type { account as english } from '../en/account'

export const account: Translated<typeof english> = {}
