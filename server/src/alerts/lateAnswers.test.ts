import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    acknowledge,
    getAlertDetails,
    press,
    raiseRoutineAlert,
    resolve,
} from '../test/emergencies.ts'
import { test } from '../test/scenario.ts'

function addNote(by: Actor, { id }: Alert, note: string, clientId?: string) {
    return by.call(alertsApi.addNote, {
        params: { alertId: id },
        body: { clientId, note },
    })
}

async function getNotes(firm: Firm, alert: Alert) {
    const { timeline } = await getAlertDetails(firm, alert)
    return timeline
        .filter(({ text }) => text)
        .map(({ kind, by, text }) => `${kind} by ${by?.name}: ${text}`)
}

test('an Acknowledge that a newer press overtook is refused, and that press still escalates', async ({
    testServer,
    firm,
}) => {
    await openLive(testServer.url, firm.operator.token)
    const seen = await press(firm.guard)
    const newer = await press(firm.guard)

    await expect(acknowledge(firm.operator, seen)).rejects.toMatchObject({
        status: 409,
        code: 'pressedAgain',
    })
    await addNote(firm.operator, seen, 'Calling her now.')
    await testServer.advance(2 * MINUTE)

    expect((await getAlertDetails(firm, seen)).alert.status).toBe('open')
    expect(testServer.mailbox.mails).toHaveLength(2)
    expect(await acknowledge(firm.operator, newer)).toMatchObject({
        status: 'acknowledged',
    })
})

test('an Acknowledge that arrives a second time does not answer the press in between', async ({
    firm,
}) => {
    const seen = await acknowledge(firm.operator, await press(firm.guard))
    await press(firm.guard)

    await expect(acknowledge(firm.operator, seen)).rejects.toMatchObject({
        code: 'pressedAgain',
    })
})

test('an Acknowledge that names no press is taken only where there is no choice of presses', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const withNoBody = ({ id }: Alert) =>
        firm.operator.call(alertsApi.acknowledge, {
            params: { alertId: id },
            body: undefined,
        })
    const taken = { status: 'acknowledged' }

    expect(
        await withNoBody(await raiseRoutineAlert(testServer, firm, round)),
    ).toMatchObject(taken)
    expect(await withNoBody(await press(firm.guard))).toMatchObject(taken)
    await expect(withNoBody(await press(firm.guard))).rejects.toMatchObject({
        status: 409,
        code: 'pressNotNamed',
    })
})

test("a note sent twice is stored once, and its clientId is its author's alone", async ({
    firm,
}) => {
    const alert = await press(firm.guard)
    const clientId = randomUUID()

    await Promise.all([
        addNote(firm.operator, alert, 'Police called.', clientId),
        addNote(firm.operator, alert, 'Police called.', clientId),
    ])
    await addNote(firm.admin, alert, 'Client told.', clientId)
    await addNote(firm.operator, alert, 'Police called.', randomUUID())

    await expect(
        addNote(firm.operator, alert, 'Police on site.', clientId),
    ).rejects.toMatchObject({ code: 'clientIdInUse' })
    expect(await getNotes(firm, alert)).toEqual([
        'note by Tomas Reid: Police called.',
        'note by Helen Marsh: Client told.',
        'note by Tomas Reid: Police called.',
    ])
})

test('a resolution whose reply was lost is not stored again as a note', async ({
    firm,
}) => {
    const alert = await press(firm.guard)
    const clientId = randomUUID()
    await firm.operator.call(alertsApi.resolve, {
        params: { alertId: alert.id },
        body: { clientId, note: 'She is safe.', presses: 1 },
    })

    await addNote(firm.operator, alert, 'She is safe.', clientId)

    expect(await getNotes(firm, alert)).toEqual([
        'resolved by Tomas Reid: She is safe.',
    ])
})

test('of several alerts resolved together, one that a colleague resolved first keeps the note, once', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const theirs = await raiseRoutineAlert(testServer, firm, round)
    const ours = await raiseRoutineAlert(testServer, firm, round)
    await resolve(firm.admin, theirs, 'Flat battery.')
    const body = {
        clientId: randomUUID(),
        alertIds: [theirs.id, ours.id],
        note: 'Mast was down.',
    }

    await firm.operator.call(alertsApi.resolveSeveral, { body })
    await firm.operator.call(alertsApi.resolveSeveral, { body })

    expect(await getNotes(firm, theirs)).toEqual([
        'resolved by Helen Marsh: Flat battery.',
        'note by Tomas Reid: Mast was down.',
    ])
    expect(await getNotes(firm, ours)).toEqual([
        'resolved by Tomas Reid: Mast was down.',
    ])
})
