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
import type { World } from './test.ts'

interface Beat {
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

function tagged(names: string[]): Record<string, Method[]> {
    return Object.fromEntries(names.map((name) => [name, ['nfc', 'geo']]))
}

function beyond({ round }: Beat, seq: number, bearing: number): Point {
    return offsetPoint(getCheckpoint(round, seq), 45, bearing)
}

/** Plays the first 18 minutes of a night through the API, leaving every kind of routine alert on the desk. */
export async function playBusyNight({ firm, testServer, passTime }: World) {
    let sites = 0
    async function beat(
        guardName: string,
        name: string,
        site: string,
        { plan, startAt }: DepotOptions = {},
    ): Promise<Beat> {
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
            checkpoints: tagged(INTERIOR),
            plan: { name, maxGapMin: 30, ...plan },
        })
        return { guard, round }
    }

    const brief = { plan: { windowMin: 15, maxGapMin: 15 } }
    const perimeter = {
        guard: firm.guard,
        round: (await planDepot(firm, { checkpoints: tagged(PERIMETER) }))
            .round,
    }
    const library = await beat('Luis Ferro', 'Floors 1–3', 'City Library')
    const campus = await beat('Mina Park', 'Lock-up', 'North Campus', {
        plan: { maxGapMin: 10 },
    })
    const yard = await beat(
        'Maximilian Featherstonehaugh-Okonkwo',
        'Container yard and bonded warehouse sweep',
        'Royal Victoria Freight Terminal',
    )
    const tunnel = await beat('Jonas Weber', 'Basement levels', 'Canal Works')
    const clinic = await beat(
        'Priya Nair',
        'Pharmacy check',
        'Eastside Clinic',
        brief,
    )
    const arcade = await beat('Owen Price', 'Shutters', 'Market Arcade')
    await beat('Sara Lindqvist', 'Gate check', 'Gasworks Lane', brief)
    await beat('Kofi Mensah', 'Car decks', 'Station Car Park')
    await beat('Elena Rossi', 'Unlock', 'Town Hall', {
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

    async function fourMinutesOn(place: Point | number) {
        await passTime(2 * MINUTE)
        await walkTo(perimeter.guard, perimeter.round, place)
        await passTime(2 * MINUTE)
        await keepInTouch()
    }
    async function keepInTouch() {
        for (const other of [library, campus, yard, clinic])
            await walkTo(other.guard, other.round, beyond(other, 2, 40))
    }
    async function reach({ guard, round }: Beat, ...stops: number[]) {
        for (const seq of stops) await verifyVisit(guard, round, seq)
    }

    await fourMinutesOn(beyond(perimeter, 1, 20))
    await walkTo(perimeter.guard, perimeter.round, 2)
    await reach(perimeter, 2)
    await fourMinutesOn(beyond(perimeter, 2, 65))
    await reach(library, 2, 3, 4)
    await reach(yard, 2)
    await reportOccurrence(yard.guard, yard.round, {
        photoIds: [
            await uploadPhoto(yard.guard, 'East fence', yard.round.id),
            await uploadPhoto(yard.guard, 'Main gate', yard.round.id),
        ],
    })
    await fourMinutesOn(3)
    await reach(perimeter, 3)
    await fourMinutesOn(beyond(perimeter, 3, 110))
    await readWrongTag(library.guard, library.round, 5, {
        tagUid: getCheckpoint(library.round, 6).nfcUid!,
    })
    await passTime(2 * MINUTE)
    await keepInTouch()
    const cornered = offsetPoint(getCheckpoint(perimeter.round, 4), 60, 205)
    await walkTo(perimeter.guard, perimeter.round, cornered)

    return { perimeter, yard, cornered, keepInTouch }
}
