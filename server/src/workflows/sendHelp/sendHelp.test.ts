import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { expect } from 'vitest'
import {
    HARBOUR_DEPOT,
    planDepot,
} from '../../../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../../../dev/server/fixtures/firm.ts'
import {
    type LiveClient,
    openLive,
} from '../../../../dev/server/fixtures/liveClient.ts'
import {
    fixAt,
    startRound,
} from '../../../../dev/server/fixtures/roundSteps.ts'
import {
    acknowledge,
    getAlertDetails,
    getTimelineKinds,
    press,
    raiseRoutineAlert,
    resolve,
} from '../../test/emergencies.ts'
import {
    answerRequest,
    askToHelp,
    getRecords,
    sharePosition,
    standDown,
} from '../../test/help.ts'
import { NIGHT, test } from '../../test/scenario.ts'

const south = (metres: number) => offsetPoint(HARBOUR_DEPOT, metres, 180)

async function askLuis(firm: Firm) {
    const { round } = await planDepot(firm, { checkpoints: { Gate: ['geo'] } })
    await startRound(firm.guard, round)
    const { clientId } = firm.guard.newWrite()
    const sos = await press(firm.guard, {
        clientId,
        roundId: round.id,
        fix: fixAt(HARBOUR_DEPOT, NIGHT),
        note: 'Two people at the dock',
    })
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    return {
        round,
        sos,
        luis,
        request: await askToHelp(firm.operator, sos, luis),
        moveGuard: (metres: number) =>
            firm.guard.call(sosApi.locate, {
                params: { pressId: clientId },
                body: { fix: fixAt(south(metres), luis.newWrite().capture.at) },
            }),
        helpEntries: async () =>
            (await getTimelineKinds(firm, sos)).filter((kind) =>
                kind.startsWith('help_'),
            ),
    }
}

async function nextRecord(client: LiveClient, expected: object) {
    const matcher = expect.objectContaining(expected)
    const frame = await client.next('record.updated', ({ record }) =>
        matcher.asymmetricMatch(record),
    )
    return frame.record
}

test('desk, helper and guard each follow a request from the press to the resolution', async ({
    testServer,
    firm,
}) => {
    const { sos, luis, request, moveGuard, helpEntries } = await askLuis(firm)
    const open = ({ token }: Actor) => openLive(testServer.url, token)
    const desk = await open(firm.admin)
    const helper = await open(luis)
    const guard = await open(firm.guard)
    expect(helper.frames[0]).toMatchObject({
        alerts: [],
        records: [{ stage: 'asked', askedByName: 'Tomas Reid' }],
    })

    await answerRequest(luis, request, 'shown')
    await sharePosition(luis, request, south(900))
    await nextRecord(desk, { stage: 'shown' })
    expect(await getRecords(firm.guard, 'coming_helper')).toEqual([])

    await answerRequest(luis, request, 'on_the_way')
    await sharePosition(luis, request, south(240))
    await nextRecord(guard, { distance: { metres: 240, at: NIGHT } })

    await testServer.advance(20 * SECOND)
    const { position } = await moveGuard(40)
    await nextRecord(guard, { distance: { metres: 200, at: NIGHT } })
    await nextRecord(helper, {
        emergency: {
            patrollerName: 'Amara Osei',
            position,
            place: expect.objectContaining({ checkpointName: 'Gate' }),
            note: 'Two people at the dock',
            siteName: HARBOUR_DEPOT.name,
            siteAddress: HARBOUR_DEPOT.address,
            siteInstructions: HARBOUR_DEPOT.instructions,
        },
    })

    await sharePosition(luis, request, south(50_000))
    await testServer.advance(20 * SECOND)
    await sharePosition(luis, request, south(45))
    await answerRequest(luis, request, 'arrived')
    await resolve(firm.operator, sos)

    await nextRecord(helper, { endReason: 'resolved', emergency: null })
    await nextRecord(desk, { endReason: 'resolved', position: null })
    expect((await getAlertDetails(firm, sos)).helpers).toMatchObject([
        {
            helper: { name: 'Luis Ferro' },
            acceptedAt: NIGHT,
            arrivedAt: NIGHT + 40 * SECOND,
            trail: [south(240), south(45)],
        },
    ])
    expect(await helpEntries()).toEqual([
        'help_asked',
        'help_shown',
        'help_on_the_way',
        'help_arrived',
    ])
})

test("a helper gets nothing else of the guard's round, and nothing at all once stood down", async ({
    testServer,
    firm,
}) => {
    const { round, sos, luis, request, moveGuard } = await askLuis(firm)
    const helper = await openLive(testServer.url, luis.token)
    await answerRequest(luis, request, 'on_the_way')
    const params = { roundId: round.id }
    for (const read of [
        () => luis.call(roundsApi.read, { params }),
        () => luis.call(trackingApi.read, { params }),
        () =>
            luis.call(messagesApi.read, {
                params: { threadId: sos.threadId },
                query: {},
            }),
        () => answerRequest(firm.guard, request, 'declined'),
    ])
        await expect(read()).rejects.toMatchObject({ status: 404 })

    await standDown(firm.operator, request)
    await testServer.advance(20 * SECOND)
    await moveGuard(60)
    // Frames keep their order, so any about the move would come before this one.
    const mina = await firm.addUser('patroller', 'Mina Park')
    const marker = await askToHelp(firm.operator, await press(mina), luis)
    await nextRecord(helper, { id: marker.id })

    expect(
        helper.frames
            .flatMap((frame) => ('record' in frame ? frame.record : []))
            .findLast(({ id }) => id === request.id),
    ).toMatchObject({ endReason: 'stood_down', emergency: null })
    expect(await luis.call(alertsApi.current)).toMatchObject({
        alerts: [],
        records: [{ id: marker.id }],
    })
    for (const id of [round.id, sos.id, firm.guard.id])
        expect(JSON.stringify(helper.frames)).not.toContain(id)
})

test.for([
    ['stand-down', 'stood_down'],
    ['resolution', 'resolved'],
])(
    'an answer, a position or a repeated request that arrives after the %s restarts nothing',
    async ([, endReason], { firm }) => {
        const { sos, luis, request } = await askLuis(firm)
        await (endReason === 'resolved'
            ? resolve(firm.operator, sos)
            : standDown(firm.operator, request))
        const before = await getAlertDetails(firm, sos)

        const ended = { stage: 'asked', endReason, emergency: null }
        expect(await answerRequest(luis, request, 'on_the_way')).toMatchObject(
            ended,
        )
        expect(await sharePosition(luis, request, south(90))).toMatchObject(
            ended,
        )
        await standDown(firm.admin, request)
        await Promise.allSettled([askToHelp(firm.admin, sos, luis)])

        expect(await getAlertDetails(firm, sos)).toEqual(before)
        expect(await getRecords(luis, 'help_assignment')).toEqual([])
        expect(await getRecords(firm.guard, 'coming_helper')).toEqual([])
    },
)

test('a helper keeps the note through a further press without one, and gets a newer one', async ({
    firm,
}) => {
    const { sos, luis } = await askLuis(firm)
    const getNote = async () =>
        (await getRecords(luis, 'help_assignment'))[0]?.emergency?.note
    await acknowledge(firm.operator, sos)

    await press(firm.guard)
    expect(await getNote()).toBe('Two people at the dock')

    await press(firm.guard, { note: 'One has a knife' })
    expect(await getNote()).toBe('One has a knife')
})

test('two desks that ask at once make one request, and one that has seen a refusal can ask again', async ({
    firm,
}) => {
    const { sos, luis, request, helpEntries } = await askLuis(firm)
    await answerRequest(luis, request, 'declined')

    const [one, other] = await Promise.all([
        askToHelp(firm.operator, sos, luis, 2),
        askToHelp(firm.admin, sos, luis, 2),
    ])

    expect(one).toEqual(other)
    expect(await getRecords(firm.admin, 'help_request')).toMatchObject([
        { number: 1, endReason: 'declined' },
        { number: 2, endReason: null },
    ])
    expect(await helpEntries()).toEqual([
        'help_asked',
        'help_declined',
        'help_asked',
    ])
})

test('a request that races the resolution is refused or ended', async ({
    firm,
}) => {
    const { sos } = await askLuis(firm)
    const mina = await firm.addUser('patroller', 'Mina Park')

    await Promise.allSettled([
        askToHelp(firm.admin, sos, mina),
        resolve(firm.operator, sos),
    ])

    const { helpers } = await getAlertDetails(firm, sos)
    expect(new Set(helpers.map(({ endReason }) => endReason))).toEqual(
        new Set(['resolved']),
    )
})

test('answers count once, in whatever order they arrive', async ({ firm }) => {
    const { luis, request, helpEntries } = await askLuis(firm)

    for (const answer of ['arrived', 'on_the_way', 'shown', 'arrived'] as const)
        expect(await answerRequest(luis, request, answer)).toMatchObject({
            stage: 'arrived',
        })

    expect(await helpEntries()).toEqual(['help_asked', 'help_arrived'])
})

test('the desk is prompted once after 60 s with no answer, and a later answer still counts', async ({
    testServer,
    firm,
}) => {
    const { luis, request, helpEntries } = await askLuis(firm)
    const unansweredAt = async () =>
        (await getRecords(firm.operator, 'help_request'))[0]!.unansweredAt
    await answerRequest(luis, request, 'shown')
    await testServer.advance(MINUTE - 1)
    expect(await unansweredAt()).toBeNull()

    await Promise.all([testServer.advance(1), testServer.advance(0)])
    await testServer.advance(MINUTE)
    expect(await unansweredAt()).toBe(NIGHT + MINUTE)

    await answerRequest(luis, request, 'on_the_way')
    expect(await unansweredAt()).toBeNull()
    expect((await helpEntries()).slice(2)).toEqual([
        'help_unanswered',
        'help_on_the_way',
    ])
})

test.for<[string, string, (firm: Firm, luis: Actor) => Promise<unknown>]>([
    ['presses SOS', 'own_emergency', (_, luis) => press(luis)],
    ['signs out', 'cut_off', (_, luis) => luis.call(signInApi.signOut)],
    [
        'is deactivated',
        'cut_off',
        ({ admin }, { id }) =>
            admin.call(usersApi.deactivate, {
                params: { userId: id },
                body: {},
            }),
    ],
    [
        'accepts another request',
        'other_emergency',
        async ({ addUser, operator }, luis) => {
            const other = await press(await addUser('patroller', 'Mina Park'))
            const second = await askToHelp(operator, other, luis)
            await answerRequest(luis, second, 'on_the_way')
        },
    ],
])(
    'the desk and the guard are told when a helper %s',
    async ([, endReason, act], { testServer, firm }) => {
        const { luis, request, helpEntries } = await askLuis(firm)
        await answerRequest(luis, request, 'on_the_way')

        await act(firm, luis)
        await testServer.advance(SECOND)

        expect(await getRecords(firm.guard, 'coming_helper')).toMatchObject([
            { endReason },
        ])
        expect((await helpEntries()).at(-1)).toBe(`help_${endReason}`)
    },
)

test('only an active patroller with no emergency of their own can be sent, and only to an emergency', async ({
    testServer,
    firm,
}) => {
    const { round, sos, luis } = await askLuis(firm)
    const routine = await raiseRoutineAlert(testServer, firm, round)

    for (const [alert, helper, code] of [
        [sos, firm.guard, 'helperInEmergency'],
        [sos, firm.admin, 'notFound'],
        [routine, luis, 'helpOnlyInEmergency'],
    ] as const)
        await expect(
            askToHelp(firm.operator, alert, helper),
        ).rejects.toMatchObject({ code })
})
