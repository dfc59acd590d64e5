import type { Translated } from '@wardline/domain/locales/languages'
import type { map as english } from '../en/map'

export const map: Translated<typeof english> = {}
