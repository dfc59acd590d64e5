import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { type Firm, createFirm } from '../../../dev/server/fixtures/firm.ts'
import { queueMail } from '../mail/operations.ts'
import {
    acknowledge,
    getAlertDetails,
    press,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'

async function mailEntries(firm: Firm, alert: Alert) {
    const { timeline } = await getAlertDetails(firm, alert)
    return timeline.filter(({ kind }) => kind.startsWith('mail'))
}

test('an outage shows once on the timeline, and one mail each goes when it ends', async ({
    testServer,
    firm,
}) => {
    testServer.mailbox.setDown(true)
    const alert = await press(firm.guard)

    await testServer.advance(0)
    for (let minute = 0; minute < 24; minute++) await testServer.advance(MINUTE)

    const failure = { kind: 'mail_failed', count: 2, at: NIGHT }
    expect(await mailEntries(firm, alert)).toMatchObject([failure])

    testServer.mailbox.setDown(false)
    await testServer.advance(MINUTE)

    expect(testServer.mailbox.mails).toHaveLength(2)
    expect(testServer.mailbox.mails[0]?.text).toContain('It has waited 25 min')
    expect(await mailEntries(firm, alert)).toMatchObject([
        failure,
        { kind: 'mailed', count: 2, at: NIGHT + 25 * MINUTE },
    ])
})

test.for([
    ['5.2.2 Mailbox full', [{ kind: 'mailed', count: 1 }]],
    ['5.1.1 No such user', []],
] as const)(
    'an address refused with "%s" is named, and nobody else is mailed twice',
    async ([reason, afterwards], { testServer, firm }) => {
        testServer.mailbox.refuseRecipients(reason, /^helen/)
        const alert = await press(firm.guard)
        await testServer.advance(0)
        await testServer.advance(5 * SECOND)
        const { version } = (await getAlertDetails(firm, alert)).alert

        testServer.mailbox.refuseRecipients(null)
        await testServer.advance(10 * SECOND)

        expect(await mailEntries(firm, alert)).toMatchObject([
            { kind: 'mailed', count: 1 },
            { kind: 'mail_failed', count: 1, text: firm.admin.email },
            ...afterwards,
        ])
        expect(testServer.mailbox.mails.map(({ to }) => to)).toEqual([
            firm.operator.email,
            ...afterwards.map(() => firm.admin.email),
        ])
        expect((await getAlertDetails(firm, alert)).alert.version).toBe(
            version + afterwards.length,
        )
    },
)

test.for(
    [acknowledge, resolve].map((answer) => [answer.name, answer] as const),
)(
    'mail that is still waiting is dropped when the desk answers with %s',
    async ([, answer], { testServer, firm }) => {
        testServer.mailbox.setDown(true)
        const alert = await press(firm.guard)
        await testServer.advance(0)

        await answer(firm.operator, alert)
        testServer.mailbox.setDown(false)
        await testServer.advance(MINUTE)

        expect(testServer.mailbox.mails).toEqual([])
    },
)

test('delayed mail tells the present, to those who are staff by then', async ({
    testServer,
    firm,
}) => {
    testServer.mailbox.setDown(true)
    await press(firm.guard, { note: 'At the gate' })
    await testServer.advance(0)

    await press(firm.guard, { note: 'Now in the yard' })
    await firm.admin.call(usersApi.deactivate, {
        params: { userId: firm.operator.id },
        body: {},
    })
    testServer.mailbox.setDown(false)
    await testServer.advance(5 * SECOND)

    expect(testServer.mailbox.mails).toMatchObject([
        { to: firm.admin.email, text: expect.stringContaining('in the yard') },
    ])
})

test("neither hanging invitations nor another firm's hanging emergency mail hold up a mail or its retry", async ({
    testServer,
    firm,
}) => {
    const { mailbox } = testServer
    const slowFirm = await createFirm(testServer, 'Slow')
    const invitation = { to: 'new@slow.example', subject: 'Join', text: 'Hi' }
    mailbox.hangAt(/@slow/)
    mailbox.refuseRecipients('5.2.2 Mailbox full', /^helen/)
    await queueMail(testServer.db, Array(60).fill(invitation), NIGHT - MINUTE)
    testServer.server.sweeper.start()
    await expect.poll(mailbox.countHanging).toBe(10)
    await press(slowFirm.guard)
    await expect.poll(mailbox.countHanging).toBe(12)

    const alert = await press(firm.guard)

    await mailbox.take(firm.operator.email)
    await expect.poll(() => mailEntries(firm, alert)).toHaveLength(2)
    mailbox.refuseRecipients(null)
    testServer.clock.set(NIGHT + 5 * SECOND)
    await mailbox.take(firm.admin.email)
    expect(mailbox.countHanging()).toBe(12)
    mailbox.hangAt(null)
})

test('the mail goes while ordinary work holds every connection that it may', async ({
    testServer,
    firm,
}) => {
    const { pool } = testServer.server.app.context.database
    const held = await Promise.all(
        Array.from({ length: pool.options.max }, () => pool.connect()),
    )
    testServer.server.sweeper.start()

    await press(firm.guard)

    const mail = await testServer.mailbox.take(firm.admin.email).finally(() => {
        for (const client of held) client.release()
    })
    expect(mail.subject).toBe('EMERGENCY: Amara Osei needs help')
})
