import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { applyCovers } from './cover.ts'

const at = (hour: number) => `2027-01-14T${String(hour).padStart(2, '0')}:00`
const between = (from: number, to: number) => ({ from: at(from), to: at(to) })
const cover = (
    absent: string,
    replacement: string,
    from: number,
    to: number,
) => ({
    id: absent + replacement,
    absent: { id: absent, name: absent },
    replacement: { id: replacement, name: replacement },
    ...between(from, to),
})

test.each([
    [1, 2, 'A'],
    [1, 3, 'B'],
    [6, 7, 'B'],
    [7, 8, 'A'],
])(
    'with cover from 2 to 6, a round from %i to %i is walked by %s',
    (from, to, walker) => {
        expect(
            applyCovers(['A'], [cover('A', 'B', 2, 6)], between(from, to)),
        ).toEqual([walker])
    },
)

test('whatever the covers, circular ones too, a round keeps somebody and has nobody twice', async () => {
    const person = fc.constantFrom('A', 'B', 'C', 'D')
    await fc.assert(
        fc.property(
            fc.uniqueArray(person, { minLength: 1 }),
            fc.array(fc.tuple(person, person, fc.nat(9), fc.nat(23))),
            (chosen, covers) => {
                const walkers = applyCovers(
                    chosen,
                    covers.map((parts) => cover(...parts)),
                    between(8, 9),
                )

                expect(walkers).not.toEqual([])
                expect(walkers).toEqual([...new Set(walkers)])
                expect(walkers.length).toBeLessThanOrEqual(chosen.length)
            },
        ),
        { seed: 20270114 },
    )
})
