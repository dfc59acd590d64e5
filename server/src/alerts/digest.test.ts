import { usersApi } from '@wardline/domain/accounts/usersApi'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { type Actor, createFirm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    readWrongTag,
    reportOccurrence,
} from '../../../dev/server/fixtures/roundSteps.ts'
import type { Mailbox } from '../../../dev/server/standIns/mailbox.ts'
import {
    acknowledge,
    duplicateAlert,
    getTimelineKinds,
    raiseRoutineAlert,
} from '../test/emergencies.ts'
import { test as testWithPair } from '../test/faults/scenario.ts'
import { getAlerts } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

const mailsTo = ({ mails }: Mailbox, { email }: Actor) =>
    mails.filter(({ to }) => to === email)

testWithPair(
    'serious alerts go in one digest after ten minutes, whichever processes race or restart',
    async ({ pair: { cluster, firm, faulty, healthy } }) => {
        const { mailbox } = cluster
        const { guard, operator } = firm
        await openLive(healthy.url, operator.token)
        const { round } = await planDepot(firm)
        await cluster.advance(HOUR, [healthy])
        const answered = await raiseRoutineAlert(cluster, firm, round)
        await acknowledge(operator, answered)
        for (let count = 0; count < 24; count++)
            await raiseRoutineAlert(cluster, firm, round)
        await readWrongTag(guard, round, 1)
        await cluster.advance(10 * MINUTE - SECOND, [healthy, faulty])
        await reportOccurrence(guard, round)
        await cluster.advance(0, [healthy])
        expect(mailbox.mails).toEqual([])

        await faulty.kill()
        const servers = [healthy, await cluster.start()]
        await cluster.advance(SECOND, servers)
        await cluster.advance(HOUR, servers)

        expect(mailbox.mails).toHaveLength(2)
        const { subject, text } = await mailbox.take(firm.admin.email)
        expect(subject).toBe(
            'Unanswered: Serious occurrence at Harbour Depot, and 25 more',
        )
        expect(text).toContain('these 26 serious alerts')
        expect(text).toContain(
            'The phone of Amara Osei fell silent on 14 Jan 2027',
        )
        expect(text).toContain(
            '6 more in the inbox:\nhttps://wardline.example/alerts',
        )
        expect(text).not.toContain(answered.id)
    },
)

test('with no desk, a high occurrence is mailed at once, and further ones a minute apart', async ({
    testServer,
    firm,
}) => {
    const { mailbox } = testServer
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    await reportOccurrence(guard, round, {
        description: 'Two men inside\nwith a crowbar',
    })
    await testServer.advance(0)

    const [alert] = await getAlerts(firm)
    const { text } = await mailbox.take(operator.email)
    for (const part of [
        'No operations desk is connected.',
        '> Two men inside\n> with a crowbar',
        'Address: 14 Quay Road, gate B',
        'Where: at Main gate',
        `/alert/${alert!.id}`,
    ])
        expect(text).toContain(part)
    expect(await getTimelineKinds(firm, alert!)).toContain('mailed')

    await reportOccurrence(guard, round)
    await reportOccurrence(guard, round)
    await testServer.advance(59 * SECOND)
    expect(mailsTo(mailbox, operator)).toEqual([])
    await testServer.advance(SECOND)
    expect(mailsTo(mailbox, operator)).toMatchObject([
        { subject: expect.stringContaining('and 1 more') },
    ])
})

test("each firm's digest holds its own alerts, in each reader's language", async ({
    testServer,
    firm,
}) => {
    const { mailbox } = testServer
    const other = await createFirm(testServer, 'Keel Guarding')
    await other.admin.call(usersApi.changeProfile, { body: { language: 'es' } })
    await planDepot(firm)
    await planDepot(other, { site: { name: 'Mill Yard' } })
    await testServer.advance(HOUR)
    await testServer.advance(10 * MINUTE - 1)
    expect(mailbox.mails).toEqual([])

    await testServer.advance(1)

    expect(mailsTo(mailbox, firm.admin)).toMatchObject([
        {
            subject: 'Unanswered: Missed round at Harbour Depot',
            text: expect.stringContaining('Assigned to: Amara Osei'),
        },
    ])
    expect(mailsTo(mailbox, other.admin)).toMatchObject([
        { subject: 'Sin atender: Ronda no realizada en Mill Yard' },
    ])
})

test('a digest that the mail server held up leaves out what was answered meanwhile', async ({
    testServer,
    firm,
}) => {
    const { mailbox } = testServer
    const { round } = await planDepot(firm)
    const answered = await raiseRoutineAlert(testServer, firm, round)
    await raiseRoutineAlert(testServer, firm, round)
    // As 1.0.0 stored them, with no time for mail.
    await duplicateAlert(testServer, answered, 3, 'open')
    mailbox.setDown(true)
    await testServer.advance(10 * MINUTE)

    await acknowledge(firm.operator, answered)
    mailbox.setDown(false)
    await testServer.advance(20 * MINUTE)

    expect(mailsTo(mailbox, firm.admin)).toMatchObject([
        { subject: 'Unanswered: Lost contact at Harbour Depot' },
    ])
})
