import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    acknowledge,
    getTimelineKinds,
    getAlertDetails,
    getInbox,
    press,
    raiseRoutineAlert,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'
import {
    addToTimelines,
    countLiveEmergencies,
    resolveLostContact,
} from './operations.ts'

test('of two operators at once, one owns the alert and the other is told who', async ({
    testServer,
    firm,
}) => {
    const alert = await press(firm.guard)
    const phone = await openLive(testServer.url, firm.guard.token)
    const operators = [firm.operator, firm.admin]

    const tries = await Promise.allSettled(
        operators.map((one) => acknowledge(one, alert)),
    )

    const owner =
        operators[tries.findIndex(({ status }) => status === 'fulfilled')]!
    expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject([
        {
            reason: {
                status: 409,
                message: `${owner.name} has already acknowledged this alert.`,
            },
        },
    ])
    const updated = (await phone.next('alert.updated')).alert
    expect(updated.acknowledged).toEqual({
        by: { id: owner.id, name: owner.name },
        at: NIGHT,
        takenOver: false,
    })
    expect(await acknowledge(owner, alert)).toEqual(updated)
})

test('each desk counts once, and only for the latest press', async ({
    firm,
}) => {
    const { id, noDesk } = await press(firm.guard)
    const [left, right] = [randomUUID(), randomUUID()]
    const show = (deskId: string, presses: number, desk = firm.operator) =>
        desk.call(alertsApi.shown, {
            params: { alertId: id },
            body: { deskId, presses },
        })

    expect(noDesk).toBe(true)
    await Promise.all([show(left, 1), show(left, 1)])
    expect(await show(right, 1, firm.admin)).toMatchObject({
        shownOnDesks: 2,
        noDesk: false,
    })
    await press(firm.guard)
    expect(await show(randomUUID(), 1)).toMatchObject({ shownOnDesks: 0 })
    expect(await show(left, 2)).toMatchObject({ shownOnDesks: 1 })
})

test('resolving needs a note, acknowledges too, and happens once', async ({
    testServer,
    firm,
}) => {
    const alert = await press(firm.guard)
    const live = (userId?: string) =>
        countLiveEmergencies(testServer.db, {
            orgId: firm.organisation.id,
            userId,
        })
    await expect(resolve(firm.operator, alert, '  ')).rejects.toMatchObject({
        fields: { note: 'This is required.' },
    })
    expect([
        await live(),
        await live(firm.guard.id),
        await live(firm.admin.id),
    ]).toEqual([1, 1, 0])

    const resolved = await resolve(firm.operator, alert)

    expect(resolved).toMatchObject({
        acknowledged: { by: { name: 'Tomas Reid' } },
        resolved: { by: { name: 'Tomas Reid' }, note: 'Police attended.' },
    })
    expect(await resolve(firm.operator, alert)).toEqual(resolved)
    await expect(resolve(firm.admin, alert)).rejects.toThrow(
        'Tomas Reid has already resolved this alert.',
    )
    await expect(acknowledge(firm.admin, alert)).rejects.toMatchObject({
        code: 'alertResolved',
    })
    await firm.admin.call(alertsApi.addNote, {
        params: { alertId: alert.id },
        body: { note: 'Client told.' },
    })
    expect(await getTimelineKinds(firm, alert)).toEqual([
        'raised',
        'received',
        'acknowledged',
        'resolved',
        'note',
    ])
    expect(await live()).toBe(0)
})

test('routine alerts are handled several at a time, and emergencies never', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const { call } = firm.operator
    const taken = await acknowledge(
        firm.admin,
        await raiseRoutineAlert(testServer, firm, round),
    )
    const alertIds = [
        (await raiseRoutineAlert(testServer, firm, round)).id,
        taken.id,
    ]
    const mixed = [...alertIds, (await press(firm.guard)).id]
    const before = await getInbox(firm)
    const note = 'Mast was down.'

    const refused = { code: 'emergencyAmongSeveral' }
    await expect(
        call(alertsApi.acknowledgeSeveral, { body: { alertIds: mixed } }),
    ).rejects.toMatchObject(refused)
    await expect(
        call(alertsApi.resolveSeveral, { body: { alertIds: mixed, note } }),
    ).rejects.toMatchObject(refused)
    expect(await getInbox(firm)).toEqual(before)

    const { alerts } = await call(alertsApi.acknowledgeSeveral, {
        body: { alertIds },
    })
    expect(alerts.map((one) => one.acknowledged?.by.name)).toEqual([
        'Tomas Reid',
        'Helen Marsh',
    ])
    await resolve(firm.admin, taken, 'Flat battery.')
    const resolved = await call(alertsApi.resolveSeveral, {
        body: { alertIds, note },
    })
    expect(resolved.alerts.map((one) => one.resolved?.note)).toEqual([
        note,
        'Flat battery.',
    ])
})

test("another organisation's alert does not exist", async ({
    testServer,
    firm,
}) => {
    const alert = await press(firm.guard)
    const rival = await createFirm(testServer, 'Rival Guarding')

    await expect(getAlertDetails(rival, alert)).rejects.toMatchObject({
        status: 404,
    })
    await expect(acknowledge(rival.operator, alert)).rejects.toMatchObject({
        status: 404,
    })
    await expect(resolve(rival.admin, alert)).rejects.toMatchObject({
        status: 404,
    })
    expect(await getInbox(rival)).toEqual([])
})

test('a key raises one alert for ever, whose timeline still grows once it is resolved', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const raise = () =>
        raiseRoutineAlert(testServer, firm, round, { onceKey: 'first' })
    const [alert] = await Promise.all([raise(), raise()])

    await resolveLostContact(testServer.db, round.id, NIGHT)
    await raise()
    for (const onceKey of ['first', 'other'])
        await addToTimelines(
            testServer.db,
            { roundId: round.id, types: ['lost_contact'], onceKey },
            { kind: 'synced_late' },
            NIGHT,
        )

    expect(await getInbox(firm)).toMatchObject([
        { version: 3, acknowledged: null, resolved: { by: null } },
    ])
    expect(await getTimelineKinds(firm, alert)).toEqual([
        'raised',
        'received',
        'contact_restored',
        'resolved',
        'synced_late',
    ])
    await expect(acknowledge(firm.operator, alert)).rejects.toMatchObject({
        code: 'alertResolvedItself',
    })
})

test('the database refuses to delete, rewrite or reopen the record', async ({
    testServer,
    firm,
}) => {
    await resolve(firm.operator, await press(firm.guard))
    await acknowledge(firm.operator, await press(firm.guard))

    for (const statement of [
        'delete from alerts',
        'truncate alerts cascade',
        "update alerts set status = 'open' where status = 'resolved'",
        "update alerts set resolved_note = 'Nothing happened' where status = 'resolved'",
        "update alerts set raised_at = '2020-01-01' where status <> 'resolved'",
        "update alerts set first_acknowledged_at = null where status <> 'resolved'",
        'delete from alert_entries',
        "update alert_entries set text = 'Nothing happened'",
        'delete from sos_presses',
        'truncate sos_positions',
    ])
        await expect(sql.raw(statement).execute(testServer.db)).rejects.toThrow(
            'audit record',
        )
})
