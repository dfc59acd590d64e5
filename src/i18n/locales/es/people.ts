import type { Translated } from '@wardline/domain/locales/languages'
import type { people as english } from '../en/people'

export const people: Translated<typeof english> = {}
