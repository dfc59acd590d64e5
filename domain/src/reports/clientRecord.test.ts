import { expect, test } from 'vitest'
import { offsetPoint } from '../geo/distance.ts'
import { toClientRecord } from './clientRecord.ts'

const GATE = { name: 'Gate', lat: 51.5, lng: 0 }
const BLANK = {
    round: { visits: [{ checkpoint: GATE, attempt: null }], occurrences: [] },
    path: [],
    otherPaths: [],
    pauses: [],
}

test("a client's plan has no position from off the site, or from a pause", () => {
    const path = [10, 762, 20, 30, 40, 50].map((metres, at) => ({
        ...offsetPoint(GATE, metres, 90),
        at,
    }))
    const pauses = [
        { since: 2, until: 4 },
        { since: 5, until: null },
    ]

    const copy = toClientRecord({
        ...BLANK,
        path,
        otherPaths: [{ userId: 'colleague', path }],
        pauses,
    })

    expect(copy.path.map(({ at }) => at)).toEqual([0, 4])
    expect(copy.otherPaths[0].path).toEqual(copy.path)
})

test('a client is not told what the desk wrote when it added or cancelled the round', () => {
    const round = {
        ...BLANK.round,
        extra: { message: 'They are behind with the bill' },
        cancellation: { cause: 'desk', reason: 'The guard is drunk' },
    }

    expect(JSON.stringify(toClientRecord({ ...BLANK, round }))).not.toMatch(
        /bill|drunk/,
    )
})
