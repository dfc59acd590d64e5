import type { accounts as english } from '../en/accounts.ts'
import type { Translated } from '../languages.ts'

export const accounts: Translated<typeof english> = {}
