import type { reports as english } from '../en/reports.ts'
import type { Translated } from '../languages.ts'

export const reports: Translated<typeof english> = {
    rangeReversed: 'El periodo debe terminar después de su inicio.',
    rangeTooLong:
        'Un periodo abarca como máximo {{days}} días. Elige uno más corto.',
}
