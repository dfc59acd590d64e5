import { expect, test } from 'vitest'
import { parseMinutes } from './minutes.ts'

test.each([
    [' 45 ', 45],
    ['45 min', 45],
    ['90 minutos', 90],
    ['2h', 120],
    ['1 h 30', 90],
    ['1 hour 5 minutes', 65],
    ['1:30', 90],
    ['1,5 horas', 90],
])('%j is %i minutes', (text, value) => {
    expect(parseMinutes(text)).toEqual({ value })
})

test.each(['soon', '-5', '1:5', '1 h 90', '4 5', '1e2', '1,000'])(
    '%j is refused',
    (text) => {
        expect(parseMinutes(text)).toEqual({ problem: 'notMinutes' })
    },
)
