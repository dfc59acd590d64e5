import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    type LiveClient,
    openLive,
} from '../../../dev/server/fixtures/liveClient.ts'
import type { TestServer } from '../../../testing/testServer.ts'
import {
    fixAt,
    getCheckpoint,
} from '../../../dev/server/fixtures/roundSteps.ts'
import {
    acknowledge,
    getTimelineKinds,
    getAlertDetails,
    press,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'

/** Moves on in steps, and gives the minutes since `NIGHT` at which this person was mailed. */
async function minutesMailed(
    testServer: TestServer,
    { email }: Actor,
    until: number,
    step = 1,
) {
    const minutes: number[] = []
    while (testServer.clock.now() < NIGHT + until * MINUTE) {
        await testServer.advance(step * MINUTE)
        for (const { to } of testServer.mailbox.mails.splice(0))
            if (to === email)
                minutes.push((testServer.clock.now() - NIGHT) / MINUTE)
    }
    return minutes
}

async function leave(
    testServer: TestServer,
    firm: Firm,
    desk: LiveClient,
    alert: Alert,
) {
    await desk.close()
    await expect
        .poll(() =>
            testServer.advance(0).then(() => getAlertDetails(firm, alert)),
        )
        .toMatchObject({ alert: { noDesk: true } })
}

test('with no desk, operators and admins are mailed at once, each in their language', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm, {
        site: { timeZone: 'Europe/Madrid' },
        checkpoints: { 'Loading dock': ['geo'] },
    })
    await firm.admin.call(usersApi.changeProfile, { body: { language: 'es' } })
    await openLive(testServer.url, firm.guard.token)
    const fix = fixAt(offsetPoint(getCheckpoint(round, 1), 60, 225), NIGHT)

    const alert = await press(firm.guard, { roundId: round.id, fix })
    await testServer.advance(0)

    const english = await testServer.mailbox.take(firm.operator.email)
    expect(english.subject).toBe(
        'EMERGENCY: Amara Osei needs help at Harbour Depot',
    )
    for (const part of [
        'no operations desk is connected',
        `${testServer.url}/alert/${alert.id}`,
        'Pressed: 14 Jan 2027, 02:00:00 CET',
        '60 m south-west of Loading dock',
        `${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)} (±8 m)`,
        '14 Quay Road, gate B',
        '> Call the guard first.',
    ])
        expect(english.text).toContain(part)
    expect((await testServer.mailbox.take(firm.admin.email)).text).toContain(
        'a 60 m al suroeste de Loading dock',
    )
    expect((await getAlertDetails(firm, alert)).timeline.at(-1)).toMatchObject({
        kind: 'mailed',
        count: 2,
    })
    await testServer.advance(5 * MINUTE)
    expect(testServer.mailbox.mails).toEqual([])
})

test.for([
    [9, 'Where: at Loading dock'],
    [10, 'Where: 10 m south-west of Loading dock'],
] as const)(
    '%i m from a checkpoint, mail says "%s", as the desk does',
    async ([metres, line], { testServer, firm }) => {
        const { round } = await planDepot(firm, {
            checkpoints: { 'Loading dock': ['geo'] },
        })
        const fix = fixAt(
            offsetPoint(getCheckpoint(round, 1), metres, 225),
            NIGHT,
        )

        await press(firm.guard, { roundId: round.id, fix })
        await testServer.advance(0)

        for (const { email } of [firm.operator, firm.admin])
            expect((await testServer.mailbox.take(email)).text).toContain(line)
    },
)

test('an unanswered emergency is re-notified every minute, and mailed after two', async ({
    testServer,
    firm,
}) => {
    const desk = await openLive(testServer.url, firm.operator.token)
    const alert = await press(firm.guard)

    await testServer.advance(MINUTE - 1)
    expect(await getTimelineKinds(firm, alert)).toEqual(['raised', 'received'])
    await testServer.advance(1)
    expect((await desk.next('alert.updated')).alert.notifiedAt).toBe(
        NIGHT + MINUTE,
    )
    await testServer.advance(MINUTE - 1)
    expect(testServer.mailbox.mails).toEqual([])
    await testServer.advance(1)

    expect((await testServer.mailbox.take(firm.admin.email)).text).toContain(
        'nobody at the operations desk',
    )
    expect((await testServer.mailbox.take(firm.operator.email)).text).toContain(
        'Position: unknown',
    )
    expect((await getTimelineKinds(firm, alert)).slice(2)).toEqual([
        'renotified',
        'renotified',
        'mailed',
    ])
})

test('the mail is repeated every ten minutes for an hour and then hourly, until someone acknowledges', async ({
    testServer,
    firm,
}) => {
    await openLive(testServer.url, firm.operator.token)
    const alert = await press(firm.guard)

    expect(await minutesMailed(testServer, firm.admin, 180, 2)).toEqual([
        2, 12, 22, 32, 42, 52, 62, 122,
    ])
    await testServer.advance(2 * MINUTE)
    expect((await testServer.mailbox.take(firm.admin.email)).text).toContain(
        'It has waited 182 min for an answer.',
    )

    await acknowledge(firm.operator, alert)
    expect(await minutesMailed(testServer, firm.admin, 360, 30)).toEqual([])
})

test('a further press is mailed after two minutes, and starts the repeats again', async ({
    testServer,
    firm,
}) => {
    await openLive(testServer.url, firm.operator.token)
    await press(firm.guard)
    await minutesMailed(testServer, firm.admin, 80, 10)

    await press(firm.guard)

    expect(await minutesMailed(testServer, firm.admin, 95)).toEqual([82, 92])
})

test('pressing again never puts the mail off', async ({ testServer, firm }) => {
    await openLive(testServer.url, firm.operator.token)
    await press(firm.guard)
    await testServer.advance(110 * SECOND)

    await press(firm.guard)
    await testServer.advance(10 * SECOND)

    expect((await testServer.mailbox.take(firm.admin.email)).text).toContain(
        'Pressed 2 times',
    )
})

test('further presses with no desk mail again, at most once a minute', async ({
    testServer,
    firm,
}) => {
    for (let presses = 0; presses < 5; presses++) {
        await press(firm.guard)
        await testServer.advance(5 * SECOND)
    }
    expect(testServer.mailbox.mails).toHaveLength(2)

    await testServer.advance(MINUTE)
    expect(testServer.mailbox.mails).toHaveLength(4)
})

test('the mail goes as soon as the last desk leaves an emergency unanswered', async ({
    testServer,
    firm,
}) => {
    const desk = await openLive(testServer.url, firm.operator.token)
    const alert = await press(firm.guard)

    await desk.close()

    await expect
        .poll(() => testServer.advance(0).then(() => testServer.mailbox.mails))
        .toHaveLength(2)
    expect([
        alert.noDesk,
        (await getAlertDetails(firm, alert)).alert.noDesk,
    ]).toEqual([false, true])
})

test('the last desk leaving is mailed each time, also after earlier mail, but at most once a minute', async ({
    testServer,
    firm,
}) => {
    const { mails } = testServer.mailbox
    const first = await openLive(testServer.url, firm.operator.token)
    const alert = await press(firm.guard)
    expect(await minutesMailed(testServer, firm.admin, 70, 10)).toContain(70)

    await leave(testServer, firm, first, alert)
    expect(mails.splice(0).map(({ text }) => text)).toEqual(
        Array(2).fill(
            expect.stringContaining('no operations desk is connected'),
        ),
    )

    const second = await openLive(testServer.url, firm.operator.token)
    await testServer.advance(0)
    await leave(testServer, firm, second, alert)
    expect(mails).toEqual([])
    expect(await minutesMailed(testServer, firm.admin, 95)).toEqual([
        71, 81, 91,
    ])
})

test('ten untouched minutes bring a reminder, which a note or the owner clears', async ({
    testServer,
    firm,
}) => {
    await openLive(testServer.url, firm.operator.token)
    const alert = await acknowledge(firm.operator, await press(firm.guard))
    const note = () =>
        firm.admin.call(alertsApi.addNote, {
            params: { alertId: alert.id },
            body: { note: 'Police called.' },
        })
    const remindingAfter = async (wait: number) => {
        await testServer.advance(wait)
        return (await getAlertDetails(firm, alert)).alert.reminding
    }

    expect(await remindingAfter(9 * MINUTE)).toBe(false)
    await note()
    expect(await remindingAfter(10 * MINUTE - 1)).toBe(false)
    expect(await remindingAfter(1)).toBe(true)
    expect(await acknowledge(firm.operator, alert)).toMatchObject({
        reminding: false,
        acknowledged: { at: NIGHT },
    })
    expect(await remindingAfter(10 * MINUTE)).toBe(true)
    expect(await note()).toMatchObject({ reminding: false })

    await resolve(firm.operator, alert)
    await testServer.advance(HOUR)
    expect((await getTimelineKinds(firm, alert)).slice(2).join(' ')).toBe(
        'acknowledged note reminded acknowledged reminded note resolved',
    )
    expect(testServer.mailbox.mails).toEqual([])
})

test('a reminder with no desk to hear it is mailed, and the guard is told until someone attends', async ({
    testServer,
    firm,
}) => {
    const alert = await press(firm.guard)
    const desk = await openLive(testServer.url, firm.operator.token)
    await acknowledge(firm.operator, alert)
    await testServer.advance(8 * MINUTE)
    await leave(testServer, firm, desk, alert)

    await testServer.advance(2 * MINUTE - 1)
    expect(testServer.mailbox.mails).toEqual([])
    await testServer.advance(1)

    expect(testServer.mailbox.mails).toHaveLength(2)
    expect(testServer.mailbox.mails[0]?.text).toContain(
        'Tomas Reid acknowledged it, but it is unresolved',
    )
    expect((await getAlertDetails(firm, alert)).alert).toMatchObject({
        status: 'acknowledged',
        noDesk: true,
    })
    await testServer.advance(MINUTE)
    await testServer.advance(0)
    expect(testServer.mailbox.mails).toHaveLength(4)
    expect(testServer.mailbox.mails[3]?.text).toContain(
        'Tomas Reid had acknowledged it, but has left the desk.',
    )
    expect(await acknowledge(firm.operator, alert)).toMatchObject({
        noDesk: false,
    })
})

test('what a guard typed stays text in the mail', async ({
    testServer,
    firm,
}) => {
    const guard = await firm.addUser('patroller', '{{site}} $t(alerts.open) $&')
    const { round } = await planDepot(firm, { guard })
    await press(guard, {
        roundId: round.id,
        note: '<b>Help</b>\r\nBcc: someone@example.com\nPosition: 0, 0',
    })

    await testServer.advance(0)

    expect(testServer.mailbox.mails).toHaveLength(2)
    const { subject, text } = await testServer.mailbox.take(firm.admin.email)
    expect(subject).toBe(`EMERGENCY: ${guard.name} needs help at Harbour Depot`)
    expect(text).toContain(
        '> <b>Help</b>\n> Bcc: someone@example.com\n> Position: 0, 0',
    )
})
