import type { planning as english } from '../en/planning.ts'
import type { Translated } from '../languages.ts'

export const planning: Translated<typeof english> = {}
