import { randomUUID } from 'node:crypto'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { pointFrom } from '@wardline/domain/geo/distance'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/depot.ts'
import type { Actor, Firm } from '../../../dev/server/firm.ts'
import { type LiveClient, openLive } from '../../../dev/server/liveClient.ts'
import type { Stage } from '../../../dev/server/stage.ts'
import { fixAt, stopOf } from '../../../dev/server/walking.ts'
import {
    acknowledge,
    entriesOf,
    fileOf,
    press,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'

/** Moves on in steps, and gives the minutes since `NIGHT` at which this person was mailed. */
async function minutesMailed(
    stage: Stage,
    { email }: Actor,
    until: number,
    step = 1,
) {
    const minutes: number[] = []
    while (stage.clock.now() < NIGHT + until * MINUTE) {
        await stage.advance(step * MINUTE)
        for (const { to } of stage.mailbox.mails.splice(0))
            if (to === email) minutes.push((stage.clock.now() - NIGHT) / MINUTE)
    }
    return minutes
}

async function leave(stage: Stage, firm: Firm, desk: LiveClient, alert: Alert) {
    await desk.close()
    await expect
        .poll(() => stage.advance(0).then(() => fileOf(firm, alert)))
        .toMatchObject({ alert: { noDesk: true } })
}

test('with no desk, operators and admins are mailed at once, each in their language', async ({
    stage,
    firm,
}) => {
    const { round } = await planDepot(firm, {
        site: { timeZone: 'Europe/Madrid' },
        stops: { 'Loading dock': ['geo'] },
    })
    await firm.admin.call(usersApi.changeProfile, { body: { language: 'es' } })
    await openLive(stage.url, firm.guard.token)
    const fix = fixAt(pointFrom(stopOf(round, 1), 60, 225), NIGHT)

    const alert = await press(firm.guard, { roundId: round.id, fix })
    await stage.advance(0)

    const english = await stage.mailbox.take(firm.operator.email)
    expect(english.subject).toBe(
        'EMERGENCY: Amara Osei needs help at Harbour Depot',
    )
    for (const part of [
        'no operations desk is connected',
        `${stage.url}/alert/${alert.id}`,
        'Pressed: 14 Jan 2027, 02:00:00 CET',
        '60 m south-west of Loading dock',
        `${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)} (±8 m)`,
        '14 Quay Road, gate B',
        '> Call the guard first.',
    ])
        expect(english.text).toContain(part)
    expect((await stage.mailbox.take(firm.admin.email)).text).toContain(
        'a 60 m al suroeste de Loading dock',
    )
    expect((await fileOf(firm, alert)).timeline.at(-1)).toMatchObject({
        kind: 'mailed',
        count: 2,
    })
    await stage.advance(5 * MINUTE)
    expect(stage.mailbox.mails).toEqual([])
})

test('an unanswered emergency is re-notified every minute, and mailed after two', async ({
    stage,
    firm,
}) => {
    const desk = await openLive(stage.url, firm.operator.token)
    const alert = await press(firm.guard)

    await stage.advance(MINUTE - 1)
    expect(await entriesOf(firm, alert)).toEqual(['raised', 'received'])
    await stage.advance(1)
    expect((await desk.next('alert.updated')).alert.notifiedAt).toBe(
        NIGHT + MINUTE,
    )
    await stage.advance(MINUTE - 1)
    expect(stage.mailbox.mails).toEqual([])
    await stage.advance(1)

    expect((await stage.mailbox.take(firm.admin.email)).text).toContain(
        'nobody at the operations desk',
    )
    expect((await stage.mailbox.take(firm.operator.email)).text).toContain(
        'Position: unknown',
    )
    expect((await entriesOf(firm, alert)).slice(2)).toEqual([
        'renotified',
        'renotified',
        'mailed',
    ])
})

test('the mail is repeated every ten minutes for an hour and then hourly, until someone acknowledges', async ({
    stage,
    firm,
}) => {
    await openLive(stage.url, firm.operator.token)
    const alert = await press(firm.guard)

    expect(await minutesMailed(stage, firm.admin, 180, 2)).toEqual([
        2, 12, 22, 32, 42, 52, 62, 122,
    ])
    await stage.advance(2 * MINUTE)
    expect((await stage.mailbox.take(firm.admin.email)).text).toContain(
        'It has waited 182 min for an answer.',
    )

    await acknowledge(firm.operator, alert)
    expect(await minutesMailed(stage, firm.admin, 360, 30)).toEqual([])
})

test('a further press is mailed after two minutes, and starts the repeats again', async ({
    stage,
    firm,
}) => {
    await openLive(stage.url, firm.operator.token)
    await press(firm.guard)
    await minutesMailed(stage, firm.admin, 80, 10)

    await press(firm.guard)

    expect(await minutesMailed(stage, firm.admin, 95)).toEqual([82, 92])
})

test('pressing again never puts the mail off', async ({ stage, firm }) => {
    await openLive(stage.url, firm.operator.token)
    await press(firm.guard)
    await stage.advance(110 * SECOND)

    await press(firm.guard)
    await stage.advance(10 * SECOND)

    expect((await stage.mailbox.take(firm.admin.email)).text).toContain(
        'Pressed 2 times',
    )
})

test('further presses with no desk mail again, at most once a minute', async ({
    stage,
    firm,
}) => {
    for (let presses = 0; presses < 5; presses++) {
        await press(firm.guard)
        await stage.advance(5 * SECOND)
    }
    expect(stage.mailbox.mails).toHaveLength(2)

    await stage.advance(MINUTE)
    expect(stage.mailbox.mails).toHaveLength(4)
})

test('the mail goes as soon as the last desk leaves an emergency unanswered', async ({
    stage,
    firm,
}) => {
    const desk = await openLive(stage.url, firm.operator.token)
    const alert = await press(firm.guard)

    await desk.close()

    await expect
        .poll(() => stage.advance(0).then(() => stage.mailbox.mails))
        .toHaveLength(2)
    expect([alert.noDesk, (await fileOf(firm, alert)).alert.noDesk]).toEqual([
        false,
        true,
    ])
})

test('the last desk leaving is mailed each time, also after earlier mail, but at most once a minute', async ({
    stage,
    firm,
}) => {
    const { mails } = stage.mailbox
    const first = await openLive(stage.url, firm.operator.token)
    const alert = await press(firm.guard)
    expect(await minutesMailed(stage, firm.admin, 70, 10)).toContain(70)

    await leave(stage, firm, first, alert)
    expect(mails.splice(0).map(({ text }) => text)).toEqual(
        Array(2).fill(
            expect.stringContaining('no operations desk is connected'),
        ),
    )

    const second = await openLive(stage.url, firm.operator.token)
    await stage.advance(0)
    await leave(stage, firm, second, alert)
    expect(mails).toEqual([])
    expect(await minutesMailed(stage, firm.admin, 95)).toEqual([71, 81, 91])
})

test('ten untouched minutes bring a reminder, which a note or the owner clears', async ({
    stage,
    firm,
}) => {
    await openLive(stage.url, firm.operator.token)
    const alert = await acknowledge(firm.operator, await press(firm.guard))
    const note = () =>
        firm.admin.call(alertsApi.addNote, {
            params: { alertId: alert.id },
            body: { note: 'Police called.' },
        })
    const remindingAfter = async (wait: number) => {
        await stage.advance(wait)
        return (await fileOf(firm, alert)).alert.reminding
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
    await stage.advance(HOUR)
    expect((await entriesOf(firm, alert)).slice(2).join(' ')).toBe(
        'acknowledged note reminded acknowledged reminded note resolved',
    )
    expect(stage.mailbox.mails).toEqual([])
})

test('a reminder with no desk to hear it is mailed, and the guard is told until someone attends', async ({
    stage,
    firm,
}) => {
    const alert = await press(firm.guard)
    await firm.operator.call(alertsApi.shown, {
        params: { alertId: alert.id },
        body: { deskId: randomUUID(), presses: 1 },
    })
    await acknowledge(firm.operator, alert)

    await stage.advance(10 * MINUTE - 1)
    expect(stage.mailbox.mails).toEqual([])
    await stage.advance(1)

    expect(stage.mailbox.mails).toHaveLength(2)
    expect(stage.mailbox.mails[0]?.text).toContain(
        'Tomas Reid acknowledged it, but it is unresolved',
    )
    expect((await fileOf(firm, alert)).alert).toMatchObject({
        status: 'acknowledged',
        noDesk: true,
    })
    await stage.advance(10 * MINUTE)
    expect(stage.mailbox.mails).toHaveLength(4)
    expect(await acknowledge(firm.operator, alert)).toMatchObject({
        noDesk: false,
    })
})

test('what a guard typed stays text in the mail', async ({ stage, firm }) => {
    const guard = await firm.hire('patroller', '{{site}} $t(alerts.open) $&')
    const { round } = await planDepot(firm, { guard })
    await press(guard, {
        roundId: round.id,
        note: '<b>Help</b>\r\nBcc: someone@example.com\nPosition: 0, 0',
    })

    await stage.advance(0)

    expect(stage.mailbox.mails).toHaveLength(2)
    const { subject, text } = await stage.mailbox.take(firm.admin.email)
    expect(subject).toBe(`EMERGENCY: ${guard.name} needs help at Harbour Depot`)
    expect(text).toContain(
        '> <b>Help</b>\n> Bcc: someone@example.com\n> Position: 0, 0',
    )
})
