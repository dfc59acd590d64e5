import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { HOUR, MINUTE, SECOND } from '../time/units.ts'
import { isRepeatedTagRead, evaluateAttempt } from './attempts.ts'
import type { Round } from './schemas.ts'
import { roundDisplayStatus } from './status.ts'
import {
    applyAttempt,
    applyStart,
    applySubmit,
    applyWindowEnd,
    isLocked,
} from './transitions.ts'

const ONE_AM = Date.parse('2027-01-14T01:00:00Z')
const minute = (count: number) => ONE_AM + count * MINUTE
const amara = { id: 'amara', name: 'Amara Osei' }

const planned: Round = {
    id: 'round',
    version: 1,
    name: 'Night perimeter',
    site: { id: 'depot', name: 'Harbour Depot' },
    clock: { timeZone: 'Europe/London', offsetMin: 0, change: null },
    status: 'scheduled',
    scheduledStart: ONE_AM,
    windowEnd: ONE_AM + HOUR,
    startedAt: null,
    endedAt: null,
    patroller: null,
    coPatrollers: [],
    assignees: [amara],
    progress: ['pending', 'pending'],
    nextDueAt: null,
    distanceM: 0,
    syncedLateAt: null,
    withdrawnAt: null,
    cancellation: null,
    extra: null,
    staffed: true,
    itineraryId: 'itinerary',
    maxGapMin: 10,
    occurrences: [],
    pauses: [],
    visits: ['AA', 'BB'].map((tag, index) => ({
        seq: index + 1,
        status: 'pending',
        attempt: null,
        checkpoint: {
            id: tag,
            name: tag,
            nfcUid: tag,
            lat: 0,
            lng: 0,
            radiusM: 30,
            refPhotoId: null,
            methods: ['nfc'],
        },
    })),
}

type Move = (round: Round) => Round

function createAttemptMove(kind: 'verify' | 'skip' | 'wrongTag') {
    return (tag: string, count: number, by = amara): Move =>
        (round) => {
            const at = minute(count)
            const body = {
                clientId: `${kind} ${count}`,
                capture: { at, unverified: false },
                checkpointId: tag,
                fix: null,
            }
            const input = {
                ...body,
                kind,
                tagUid: tag,
                photoId: null,
                reason: 'Blocked by a lorry',
            }
            return applyAttempt(
                round,
                evaluateAttempt(round, input, by, {
                    receivedAt: at,
                    phoneTime: null,
                })!,
            )
        }
}

const [verify, skip, misread] = [
    createAttemptMove('verify'),
    createAttemptMove('skip'),
    createAttemptMove('wrongTag'),
]
const start =
    (count: number, by = amara): Move =>
    (round) =>
        applyStart(round, by, minute(count))
const submit =
    (count: number): Move =>
    (round) =>
        applySubmit(round, minute(count))
const windowEnds: Move = (round) => applyWindowEnd(round, minute(60))
const after = (...moves: Move[]) =>
    moves.reduce((round, move) => move(round), planned)

test('a round starts from 15 minutes before its time until its window ends', () => {
    expect(
        [-16, -15, 59, 60].map((count) => after(start(count)).status),
    ).toEqual(['scheduled', 'in_progress', 'in_progress', 'scheduled'])
})

test('the end of the window misses, leaves incomplete or completes', () => {
    expect(after(windowEnds)).toMatchObject({
        status: 'missed',
        progress: ['missed', 'missed'],
    })
    expect(after(start(0), verify('BB', 5), windowEnds)).toMatchObject({
        status: 'incomplete',
        progress: ['missed', 'verified'],
    })
    expect(
        roundDisplayStatus(
            after(start(0), verify('AA', 5), skip('BB', 6), windowEnds),
        ),
    ).toBe('completed_with_skips')
})

test('Submit waits for every checkpoint, and then locks the round', () => {
    expect(after(start(0), verify('AA', 5), submit(6)).status).toBe(
        'in_progress',
    )
    const submitted = after(start(0), verify('AA', 5), skip('BB', 6), submit(7))
    expect(submitted).toMatchObject({ status: 'completed', endedAt: minute(7) })
    expect([6, 7].map((count) => isLocked(submitted, minute(count)))).toEqual([
        false,
        true,
    ])
    expect(verify('BB', 6)(submitted)).toBe(submitted)
})

test('a verification starts a new gap, a skip does not, and with nothing pending nothing is due', () => {
    expect(after(start(2)).nextDueAt).toBe(minute(12))
    expect(after(start(2), verify('AA', 5)).nextDueAt).toBe(minute(15))
    expect(after(start(2), skip('AA', 5)).nextDueAt).toBe(minute(12))
    expect(after(start(2), skip('AA', 5), verify('BB', 6)).nextDueAt).toBeNull()
})

test("a second Start joins the round, and its evidence counts even after the other's Submit", () => {
    const luis = { id: 'luis', name: 'Luis Ferro' }
    const hers = [start(1), verify('AA', 2), skip('BB', 3), submit(4)]
    const his = [start(0, luis), verify('AA', 1, luis), verify('BB', 9, luis)]

    expect(after(...hers, ...his, ...his)).toMatchObject({
        patroller: amara,
        coPatrollers: [luis],
        startedAt: minute(0),
        progress: ['verified', 'verified'],
        visits: [{ attempt: { by: amara } }, { attempt: { by: luis } }],
    })
    expect(
        after(...hers, start(0, luis), verify('BB', 60, luis)).progress,
    ).toEqual(['verified', 'skipped'])
})

test('the tag just verified counts as a repeated read for five seconds', () => {
    const round = after(start(0), verify('AA', 5))
    expect(isRepeatedTagRead(round, 'aa', minute(5) + 4 * SECOND)).toBe(true)
    expect(isRepeatedTagRead(round, 'AA', minute(5) + 5 * SECOND)).toBe(false)
    expect(isRepeatedTagRead(round, 'CC', minute(5))).toBe(false)
})

const actions = fc.array(
    fc.tuple(
        fc.constantFrom(
            verify,
            verify,
            skip,
            misread,
            (_: string, count: number) => submit(count),
        ),
        fc.constantFrom('AA', 'BB'),
    ),
    { maxLength: 9 },
)
/** A Start, then a step every four minutes. Some run past the window. */
const walks = fc
    .tuple(fc.integer({ min: -20, max: 62 }), actions)
    .map(([from, steps]) => [
        start(from),
        ...steps.map(([action, tag], index) =>
            action(tag, from + 4 * (index + 1)),
        ),
    ])

test('a walk has one result wherever in its backlog the window ends, and with every step sent twice', async () => {
    await fc.assert(
        fc.property(walks, fc.nat(10), (moves, synced) => {
            const inTime = after(...moves, windowEnds)
            expect(
                after(
                    ...moves.slice(0, synced),
                    windowEnds,
                    ...moves.slice(synced),
                ),
            ).toEqual(inTime)
            expect(
                after(...moves.flatMap((move) => [move, move]), windowEnds),
            ).toEqual(inTime)
        }),
        { seed: 7, numRuns: 1000 },
    )
})

test('late evidence only moves a round and its visits forward', async () => {
    const rank = ({ status, progress }: Round) => [
        ['missed', 'incomplete', 'completed'].indexOf(status),
        ...progress.map((visit) =>
            ['missed', 'skipped', 'verified'].indexOf(visit),
        ),
    ]
    await fc.assert(
        fc.property(walks, (moves) => {
            let round = after(windowEnds)
            for (const move of moves) {
                const before = rank(round)
                round = move(round)
                expect(
                    rank(round).filter(
                        (place, index) => place < before[index]!,
                    ),
                ).toEqual([])
            }
        }),
        { seed: 8, numRuns: 500 },
    )
})
