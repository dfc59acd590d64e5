import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Method } from '@wardline/domain/sites/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import {
    type DepotOptions,
    HARBOUR_DEPOT,
    planDepot,
    uploadPhoto,
} from '../../dev/server/fixtures/depot.ts'
import type { Actor } from '../../dev/server/fixtures/firm.ts'
import {
    readWrongTag,
    reportOccurrence,
    skipVisit,
    startRound,
    getCheckpoint,
    verifyVisit,
    walkRound,
    walkTo,
} from '../../dev/server/fixtures/roundSteps.ts'
import type { Fixtures } from './test.ts'

interface GuardRound {
    readonly guard: Actor
    readonly round: Round
}

const PERIMETER = [
    'Main gate',
    'Reception',
    'Server room',
    'Loading dock',
    'Fuel store',
    'East fence',
    'Car park',
]
const INTERIOR = [
    'Front hall',
    'Plant room',
    'Roof access',
    'Archive',
    'Side door',
    'Bin store',
]

function withNfcAndGeo(names: string[]): Record<string, Method[]> {
    return Object.fromEntries(names.map((name) => [name, ['nfc', 'geo']]))
}

function pointNear({ round }: GuardRound, seq: number, bearing: number): Point {
    return offsetPoint(getCheckpoint(round, seq), 45, bearing)
}

/** Plays the first 18 minutes of a night through the API, leaving every kind of routine alert on the desk. */
export async function playBusyNight({
    firm,
    testServer,
    advanceClocks,
}: Fixtures) {
    let sites = 0
    async function planRound(
        guardName: string,
        name: string,
        site: string,
        { plan, startAt }: DepotOptions = {},
    ): Promise<GuardRound> {
        sites += 1
        const guard = await firm.addUser('patroller', guardName)
        const place = {
            name: site,
            address: `${sites * 7} Canal Street`,
            instructions: '',
            ...offsetPoint(HARBOUR_DEPOT, 500 + sites * 130, sites * 75),
        }
        const { round } = await planDepot(firm, {
            guard,
            startAt,
            site: place,
            checkpoints: withNfcAndGeo(INTERIOR),
            plan: { name, maxGapMin: 30, ...plan },
        })
        return { guard, round }
    }

    const brief = { plan: { windowMin: 15, maxGapMin: 15 } }
    const perimeter = {
        guard: firm.guard,
        round: (
            await planDepot(firm, { checkpoints: withNfcAndGeo(PERIMETER) })
        ).round,
    }
    const library = await planRound('Luis Ferro', 'Floors 1–3', 'City Library')
    const campus = await planRound('Mina Park', 'Lock-up', 'North Campus', {
        plan: { maxGapMin: 10 },
    })
    const yard = await planRound(
        'Maximilian Featherstonehaugh-Okonkwo',
        'Container yard and bonded warehouse sweep',
        'Royal Victoria Freight Terminal',
    )
    const tunnel = await planRound(
        'Jonas Weber',
        'Basement levels',
        'Canal Works',
    )
    const clinic = await planRound(
        'Priya Nair',
        'Pharmacy check',
        'Eastside Clinic',
        brief,
    )
    const arcade = await planRound('Owen Price', 'Shutters', 'Market Arcade')
    await planRound('Sara Lindqvist', 'Gate check', 'Gasworks Lane', brief)
    await planRound('Kofi Mensah', 'Car decks', 'Station Car Park')
    await planRound('Elena Rossi', 'Unlock', 'Town Hall', {
        startAt: testServer.clock.now() + 50 * MINUTE,
    })

    await walkRound(arcade.guard, arcade.round)
    for (const { guard, round } of [
        perimeter,
        library,
        campus,
        yard,
        tunnel,
        clinic,
    ]) {
        await startRound(guard, round)
        await walkTo(guard, round, 1)
        await verifyVisit(guard, round, 1)
    }
    await skipVisit(campus.guard, campus.round, 2)

    async function advanceFourMinutes(place: Point | number) {
        await advanceClocks(2 * MINUTE)
        await walkTo(perimeter.guard, perimeter.round, place)
        await advanceClocks(2 * MINUTE)
        await sendPositions()
    }
    async function sendPositions() {
        for (const other of [library, campus, yard, clinic])
            await walkTo(other.guard, other.round, pointNear(other, 2, 40))
    }
    async function verify({ guard, round }: GuardRound, ...seqs: number[]) {
        for (const seq of seqs) await verifyVisit(guard, round, seq)
    }

    await advanceFourMinutes(pointNear(perimeter, 1, 20))
    await walkTo(perimeter.guard, perimeter.round, 2)
    await verify(perimeter, 2)
    await advanceFourMinutes(pointNear(perimeter, 2, 65))
    await verify(library, 2, 3, 4)
    await verify(yard, 2)
    await reportOccurrence(yard.guard, yard.round, {
        photoIds: [
            await uploadPhoto(yard.guard, 'East fence', yard.round.id),
            await uploadPhoto(yard.guard, 'Main gate', yard.round.id),
        ],
    })
    await advanceFourMinutes(3)
    await verify(perimeter, 3)
    await advanceFourMinutes(pointNear(perimeter, 3, 110))
    await readWrongTag(library.guard, library.round, 5, {
        tagUid: getCheckpoint(library.round, 6).nfcUid!,
    })
    await advanceClocks(2 * MINUTE)
    await sendPositions()
    const sosPoint = offsetPoint(getCheckpoint(perimeter.round, 4), 60, 205)
    await walkTo(perimeter.guard, perimeter.round, sosPoint)

    return { perimeter, yard, sosPoint, sendPositions }
}
