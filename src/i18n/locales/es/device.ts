import type { Translated } from '@wardline/domain/locales/languages'
import type { device as english } from '../en/device'

export const device: Translated<typeof english> = {}
