import type { Translated } from '@wardline/domain/locales/languages'
import type { emergency as english } from '../en/emergency'

export const emergency: Translated<typeof english> = {}
