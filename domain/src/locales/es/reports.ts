import type { reports as english } from '../en/reports.ts'
import type { Translated } from '../languages.ts'

export const reports: Translated<typeof english> = {
    rangeReversed: 'El periodo debe terminar después de su inicio.',
    rangeTooLong:
        'Un periodo abarca como máximo {{days}} días. Elige uno más corto.',
    tooManyPhotos:
        'El PDF tendría más de {{limit, number}} fotos. Elige un periodo más corto, un recinto o un vigilante.',
    tooManyRows:
        'La exportación tendría más de {{limit, number}} filas. Elige un periodo más corto, un recinto o un vigilante.',
}
