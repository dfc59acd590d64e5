import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import { PRESENCE_TTL } from '../db/sql/presence.ts'
import {
    acknowledge,
    getAlertDetails,
    getTimelineKinds,
    press,
} from '../test/emergencies.ts'
import { test, viaServer } from '../test/faults/scenario.ts'

test('an SOS posted to one process rings on the other, and each deadline fires once', async ({
    pair,
}) => {
    const { cluster, firm, faulty, healthy } = pair
    const desk = await openLive(faulty.url, firm.operator.token)
    const first = await press(firm.guard)
    expect((await desk.next('alert.created')).alert).toEqual({
        ...first,
        noDesk: false,
    })
    // Just after the clock jumps, each process knows only of its own desks.
    await openLive(healthy.url, firm.operator.token)
    const alerts = [first]
    while (alerts.length < 12)
        alerts.push(
            await press(
                await firm.addUser('patroller', `Guard ${alerts.length}`),
            ),
        )

    await cluster.advance(MINUTE, [healthy, faulty])
    await cluster.advance(MINUTE, [healthy, faulty])
    for (const alert of alerts)
        await acknowledge(viaServer(faulty, firm.operator), alert)
    await cluster.advance(10 * MINUTE, [healthy, faulty])

    for (const alert of alerts)
        expect((await getTimelineKinds(firm, alert)).join(' ')).toBe(
            'raised received renotified renotified mailed acknowledged reminded',
        )
    expect(cluster.mailbox.mails).toHaveLength(2 * alerts.length)
})

test('the desks of a killed process soon stop counting, and the mail goes then', async ({
    pair,
}) => {
    const { cluster, firm, faulty, healthy } = pair
    await openLive(faulty.url, firm.operator.token)
    await cluster.advance(5 * MINUTE, [healthy, faulty])
    await expect
        .poll(() =>
            cluster.db.selectFrom('desk_presence').select('seen_at').execute(),
        )
        .toEqual([{ seen_at: new Date(cluster.clock.now()) }])
    await faulty.kill()

    const alert = await press(firm.guard)
    await cluster.advance(PRESENCE_TTL - 1, [healthy])
    expect(cluster.mailbox.mails).toEqual([])
    await cluster.advance(1, [healthy])

    expect(cluster.mailbox.mails).toHaveLength(2)
    expect((await getAlertDetails(firm, alert)).alert.noDesk).toBe(true)
})

test('a mail server that is down delays only the mail, which outlives its process', async ({
    pair,
}) => {
    const { cluster, firm, faulty, healthy } = pair
    cluster.mailbox.setDown(true)
    await press(firm.guard)
    await cluster.advance(0, [faulty])
    await faulty.kill()

    const desk = await openLive(healthy.url, firm.operator.token)
    await cluster.advance(MINUTE, [healthy])
    await desk.next(
        'alert.updated',
        (frame) => frame.alert.notifiedAt === cluster.clock.now(),
    )
    expect(cluster.mailbox.mails).toEqual([])

    cluster.mailbox.setDown(false)
    await cluster.advance(MINUTE, [healthy])
    expect(new Set(cluster.mailbox.mails.map(({ to }) => to))).toEqual(
        new Set([firm.operator.email, firm.admin.email]),
    )
    expect(cluster.mailbox.mails).toHaveLength(2)
})
