import type { Translated } from '@wardline/domain/locales/languages'
import type { messages as english } from '../en/messages'

export const messages: Translated<typeof english> = {}
