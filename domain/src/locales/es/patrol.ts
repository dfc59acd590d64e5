import type { patrol as english } from '../en/patrol.ts'
import type { Translated } from '../languages.ts'

export const patrol: Translated<typeof english> = {}
