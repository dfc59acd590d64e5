import { randomUUID } from 'node:crypto'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import type { PlanDraft } from '@wardline/domain/plans/schemas'
import { roundsApi } from '@wardline/domain/rounds/api'
import { DAY, HOUR } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import {
    type DepotOptions,
    planDepot,
} from '../../../dev/server/fixtures/depot.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { listPlansRelyingOn } from './operations.ts'

const YARD: DepotOptions = { checkpoints: { Yard: ['geo'] } }

test('a create that is sent three times at once makes one plan with one round', async ({
    firm,
}) => {
    const { plan } = await planDepot(firm, YARD)
    const body = { ...plan, name: 'Lock-up', clientId: randomUUID() }

    await Promise.all(
        [1, 2, 3].map(() => firm.admin.call(plansApi.create, { body })),
    )

    expect((await firm.admin.call(plansApi.list)).plans).toMatchObject([
        { id: body.clientId },
        { id: plan.id },
    ])
    expect((await firm.guard.call(roundsApi.today)).rounds).toHaveLength(2)
})

test("another organisation's ids, and another site's checkpoints, are not found", async ({
    testServer,
    firm,
}) => {
    const { plan } = await planDepot(firm, YARD)
    const nextDoor = await planDepot(firm, YARD)
    const rival = await createFirm(testServer, 'Rival Guards')
    const { plan: theirs } = await planDepot(rival, YARD)
    const foreignIds = [
        { siteId: theirs.siteId },
        { checkpointIds: theirs.checkpointIds },
        { assigneeIds: theirs.assigneeIds },
        { checkpointIds: nextDoor.plan.checkpointIds },
    ]
    const attempts = [
        ...foreignIds.flatMap((foreign) => [
            () =>
                firm.admin.call(plansApi.create, {
                    body: { ...plan, ...foreign },
                }),
            () =>
                firm.admin.call(plansApi.update, {
                    params: { planId: plan.id },
                    body: { ...plan, ...foreign },
                }),
        ]),
        () =>
            firm.admin.call(plansApi.update, {
                params: { planId: randomUUID() },
                body: plan,
            }),
        () => firm.admin.call(plansApi.preview, { body: theirs }),
    ]

    for (const attempt of attempts)
        await expect(attempt()).rejects.toMatchObject({ status: 404 })
    expect((await rival.admin.call(plansApi.list)).plans).toMatchObject([
        theirs,
    ])
    expect((await firm.admin.call(plansApi.list)).plans).toHaveLength(2)
})

test('each error in a plan is named beside its field', async ({ firm }) => {
    const { plan } = await planDepot(firm, YARD)
    const { plan: nextDoor } = await planDepot(firm, YARD)
    const invalidCases: [Partial<PlanDraft>, string, string][] = [
        [{ windowMin: 14 }, 'windowMin', 'Use 15 or more.'],
        [{ windowMin: 481 }, 'windowMin', 'Use 480 or less.'],
        [{ checkpointIds: [] }, 'checkpointIds', 'Choose at least 1.'],
        [
            { recurrence: { type: 'daily', weekdays: [], times: ['22:00'] } },
            'recurrence.weekdays',
            'Choose at least 1.',
        ],
        [
            {
                recurrence: {
                    type: 'once',
                    date: '2027-01-13',
                    times: ['22:00'],
                },
            },
            'recurrence.date',
            'Every round on this date would already be over.',
        ],
        [
            nextDoor,
            'siteId',
            'A plan stays at its site. Make a new plan for another.',
        ],
    ]

    for (const [change, field, text] of invalidCases)
        await expect(
            firm.admin.call(plansApi.update, {
                params: { planId: plan.id },
                body: { ...plan, ...change },
            }),
        ).rejects.toMatchObject({ fields: { [field]: text } })
})

test('a plan whose date has passed can still be renamed', async ({
    testServer,
    firm,
}) => {
    const { plan } = await planDepot(firm, YARD)
    await testServer.advance(2 * DAY)

    await firm.admin.call(plansApi.update, {
        params: { planId: plan.id },
        body: { ...plan, name: 'Audit night' },
    })

    expect((await firm.admin.call(plansApi.list)).plans).toMatchObject([
        { name: 'Audit night', nextStart: null },
    ])
})

test('the preview looks past the generated week, and counts a repeated time once', async ({
    firm,
}) => {
    const { site } = await planDepot(firm, YARD)

    const { rounds } = await firm.admin.call(plansApi.preview, {
        body: {
            siteId: site.id,
            windowMin: 60,
            recurrence: {
                type: 'daily',
                weekdays: [4, 4],
                times: ['02:00', '02:00'],
            },
        },
    })

    expect(rounds.map(({ scheduledStart }) => scheduledStart)).toEqual(
        [0, 7, 14, 21, 28].map((days) => NIGHT + HOUR + days * DAY),
    )
})

test('a plan is left with nobody only when no other active patroller shares it', async ({
    testServer,
    firm,
}) => {
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { plan } = await planDepot(firm, {
        ...YARD,
        plan: { assigneeIds: [firm.guard.id, luis.id] },
    })
    const withoutAmara = () =>
        listPlansRelyingOn(testServer.db, firm.organisation.id, firm.guard.id)
    const deactivate = (userId: string) =>
        firm.admin.call(usersApi.deactivate, { params: { userId }, body: {} })
    expect(await withoutAmara()).toEqual([])

    await deactivate(luis.id)
    expect(await withoutAmara()).toEqual([{ id: plan.id, name: plan.name }])
    expect((await firm.admin.call(plansApi.list)).plans).toMatchObject([
        { staffed: true },
    ])

    await deactivate(firm.guard.id)
    expect((await firm.admin.call(plansApi.list)).plans).toMatchObject([
        { staffed: false },
    ])
})

test('a change of assignee is published to the desk, to who loses the rounds and to who gains them', async ({
    testServer,
    firm,
}) => {
    const { plan } = await planDepot(firm, YARD)
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const sockets = await Promise.all(
        [firm.operator, firm.guard, luis].map(({ token }) =>
            openLive(testServer.url, token),
        ),
    )

    await firm.admin.call(plansApi.update, {
        params: { planId: plan.id },
        body: { ...plan, assigneeIds: [luis.id] },
    })

    await Promise.all(sockets.map((socket) => socket.next('rounds.changed')))
    expect((await firm.guard.call(roundsApi.today)).rounds).toHaveLength(0)
    expect((await luis.call(roundsApi.today)).rounds).toHaveLength(1)
})
