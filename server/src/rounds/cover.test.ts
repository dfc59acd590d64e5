import { usersApi } from '@wardline/domain/accounts/usersApi'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { DAY, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import { startRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { getRound, syncOfflineRound } from '../test/patrol.ts'
import { test as base } from '../test/scenario.ts'
import {
    dailyAt,
    edit,
    listRounds,
    listToday,
    planDaily,
    reassign,
    runNow,
} from '../test/schedule.ts'

const test = base.extend({
    luis: async ({ firm }, use) =>
        use(await firm.addUser('patroller', 'Luis Ferro')),
    mina: async ({ firm }, use) =>
        use(await firm.addUser('patroller', 'Mina Park')),
    /** The initials of each round's patrollers, in order. */
    rota: ({ testServer, firm, luis, mina }, use) =>
        use(async () => {
            const initials = new Map(
                [firm.guard, luis, mina].map(({ id, name }) => [id, name[0]]),
            )
            const rounds = await listRounds(testServer)
            return rounds
                .flatMap((round) => round.assignee_ids)
                .map((id) => initials.get(id))
                .join('')
        }),
})

function cover({ operator }, absent, replacement, from, to) {
    return operator.call(coversApi.add, {
        body: {
            absentId: absent.id,
            replacementId: replacement.id,
            from: `2027-01-${from}`,
            to: `2027-01-${to}`,
        },
    })
}

function end({ admin }, { id }) {
    return admin.call(coversApi.remove, { params: { coverId: id } })
}

test('one step moves the rounds that exist and those made later, through an edit, and tells the phone', async ({
    testServer,
    firm,
    luis,
    rota,
}) => {
    const { plan } = await planDaily(firm, '03:00')
    const phone = await openLive(testServer.url, luis.token)

    await cover(firm, firm.guard, luis, '19T22:00', '22T03:00')

    await phone.next('rounds.changed')
    await phone.close()
    expect(await rota()).toBe('AAAAAAL')
    await edit(firm, plan, { name: 'Renamed' })
    await testServer.advance(3 * DAY)
    expect(await rota()).toBe('AAAAAALLLA')
    await testServer.advance(6 * DAY)
    expect((await firm.operator.call(coversApi.list)).covers).toEqual([])
})

test('a replacement can be replaced in turn, and ending a cover gives back what nobody has started', async ({
    testServer,
    firm,
    luis,
    mina,
    rota,
}) => {
    await planDaily(firm, '01:00')
    await testServer.advance(20 * MINUTE)
    const first = await cover(firm, firm.guard, luis, '14T01:20', '17T12:00')
    await cover(firm, luis, mina, '16T00:00', '16T06:00')
    expect(await rota()).toBe('LLMLAAA')
    await startRound(luis, (await listToday(luis))[0])

    await end(firm, first)

    expect(await rota()).toBe('LAAAAAA')
    await expect(end(firm, first)).rejects.toMatchObject({ status: 404 })
})

test('each site reads the times on its own clock', async ({
    firm,
    luis,
    rota,
}) => {
    await planDepot(firm, {
        site: { timeZone: 'America/New_York' },
        plan: { recurrence: dailyAt('22:00') },
    })

    await cover(firm, firm.guard, luis, '14T21:00', '14T23:00')

    expect(await rota()).toBe('ALAAAAA')
})

test('a repeat is the same cover, and whoever is away can be given no other cover or round then', async ({
    firm,
    luis,
    mina,
}) => {
    const { guard, operator } = firm
    const { plan, round } = await planDaily(firm, '01:00')
    const first = await cover(firm, guard, luis, '14T00:00', '15T06:00')

    expect(await cover(firm, guard, luis, '14T00:00', '15T06:00')).toEqual(
        first,
    )
    for (const attempt of [
        () => cover(firm, guard, mina, '15T00:00', '16T06:00'),
        () => cover(firm, luis, guard, '14T00:00', '15T06:00'),
        () => reassign(operator, round, guard),
        () => runNow(firm, plan),
    ])
        await expect(attempt()).rejects.toThrow(
            'Amara Osei is away then, and Luis Ferro is covering.',
        )
    await expect(
        cover(firm, mina, mina, '14T00:00', '15T06:00'),
    ).rejects.toMatchObject({
        fields: { replacementId: 'Choose someone else to cover.' },
    })
    await expect(
        cover(firm, mina, luis, '13T00:00', '14T00:30'),
    ).rejects.toMatchObject({ code: 'periodPassed' })
})

test('a guard who was replaced while offline still gets the credit for walking', async ({
    testServer,
    firm,
    luis,
}) => {
    const { round } = await planDaily(firm, '01:00')
    await cover(firm, firm.guard, luis, '14T00:00', '15T06:00')
    await testServer.advance(40 * MINUTE)

    await syncOfflineRound(firm.guard, round, 5)

    expect(await getRound(firm, round)).toMatchObject({
        status: 'completed',
        patroller: { id: firm.guard.id },
    })
})

test.for([
    ['deactivate', {}],
    ['change', { role: 'operator' }],
])(
    'a reassigned round is named before "%s", flagged on the desk after it, and can be covered',
    async ([action, body], { testServer, firm, luis, mina }) => {
        const { admin, operator } = firm
        const { round } = await planDaily(firm, '03:00')
        const params = { userId: luis.id }
        const getOrphans = async () =>
            (await admin.call(usersApi.commitments, { params }))
                .roundsLeftWithNobody
        await reassign(operator, round, luis)
        expect(await getOrphans()).toMatchObject({
            count: 1,
            first: [{ id: round.id, staffed: true }],
        })
        const desk = await openLive(testServer.url, operator.token)

        await admin.call(usersApi[action], { params, body })

        await desk.next('rounds.changed')
        await desk.close()
        expect((await getRound(firm, round)).staffed).toBe(false)
        await cover(firm, luis, mina, '14T01:00', '14T04:00')
        expect(await getRound(firm, round)).toMatchObject({
            staffed: true,
            assignees: [{ id: mina.id }],
        })
        expect((await getOrphans()).count).toBe(0)
    },
)
