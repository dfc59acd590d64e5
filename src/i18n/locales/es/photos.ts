import type { Translated } from '@wardline/domain/locales/languages'
import type { photos as english } from '../en/photos'

export const photos: Translated<typeof english> = {}
