import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { type Firm, foundFirm } from '../../../dev/server/firm.ts'
import { queueMail } from '../mail/operations.ts'
import { acknowledge, fileOf, press, resolve } from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'

async function mailEntries(firm: Firm, alert: Alert) {
    const { timeline } = await fileOf(firm, alert)
    return timeline.filter(({ kind }) => kind.startsWith('mail'))
}

test('an outage shows once on the timeline, and one mail each goes when it ends', async ({
    stage,
    firm,
}) => {
    stage.mailbox.setDown(true)
    const alert = await press(firm.guard)

    await stage.advance(0)
    for (let minute = 0; minute < 24; minute++) await stage.advance(MINUTE)

    const failure = { kind: 'mail_failed', count: 2, at: NIGHT }
    expect(await mailEntries(firm, alert)).toMatchObject([failure])

    stage.mailbox.setDown(false)
    await stage.advance(MINUTE)

    expect(stage.mailbox.mails).toHaveLength(2)
    expect(stage.mailbox.mails[0]?.text).toContain('It has waited 25 min')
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
    async ([reason, afterwards], { stage, firm }) => {
        stage.mailbox.refuseRecipients(reason, /^helen/)
        const alert = await press(firm.guard)
        await stage.advance(0)
        await stage.advance(5 * SECOND)
        const { version } = (await fileOf(firm, alert)).alert

        stage.mailbox.refuseRecipients(null)
        await stage.advance(10 * SECOND)

        expect(await mailEntries(firm, alert)).toMatchObject([
            { kind: 'mailed', count: 1 },
            { kind: 'mail_failed', count: 1, text: firm.admin.email },
            ...afterwards,
        ])
        expect(stage.mailbox.mails.map(({ to }) => to)).toEqual([
            firm.operator.email,
            ...afterwards.map(() => firm.admin.email),
        ])
        expect((await fileOf(firm, alert)).alert.version).toBe(
            version + afterwards.length,
        )
    },
)

test.for(
    [acknowledge, resolve].map((answer) => [answer.name, answer] as const),
)(
    'mail that is still waiting is dropped when the desk answers with %s',
    async ([, answer], { stage, firm }) => {
        stage.mailbox.setDown(true)
        const alert = await press(firm.guard)
        await stage.advance(0)

        await answer(firm.operator, alert)
        stage.mailbox.setDown(false)
        await stage.advance(MINUTE)

        expect(stage.mailbox.mails).toEqual([])
    },
)

test('delayed mail tells the present, to those who are staff by then', async ({
    stage,
    firm,
}) => {
    stage.mailbox.setDown(true)
    await press(firm.guard, { note: 'At the gate' })
    await stage.advance(0)

    await press(firm.guard, { note: 'Now in the yard' })
    await firm.admin.call(usersApi.deactivate, {
        params: { userId: firm.operator.id },
        body: {},
    })
    stage.mailbox.setDown(false)
    await stage.advance(5 * SECOND)

    expect(stage.mailbox.mails).toMatchObject([
        { to: firm.admin.email, text: expect.stringContaining('in the yard') },
    ])
})

test("neither hanging invitations nor another firm's hanging emergency mail hold up a mail or its retry", async ({
    stage,
    firm,
}) => {
    const { mailbox } = stage
    const slowFirm = await foundFirm(stage, 'Slow')
    const invitation = { to: 'new@slow.example', subject: 'Join', text: 'Hi' }
    mailbox.hangAt(/@slow/)
    mailbox.refuseRecipients('5.2.2 Mailbox full', /^helen/)
    await queueMail(stage.db, Array(60).fill(invitation), NIGHT - MINUTE)
    stage.server.sweeper.start()
    await expect.poll(mailbox.countHanging).toBe(10)
    await press(slowFirm.guard)
    await expect.poll(mailbox.countHanging).toBe(12)

    const alert = await press(firm.guard)

    await mailbox.take(firm.operator.email)
    await expect.poll(() => mailEntries(firm, alert)).toHaveLength(2)
    mailbox.refuseRecipients(null)
    stage.clock.set(NIGHT + 5 * SECOND)
    await mailbox.take(firm.admin.email)
    expect(mailbox.countHanging()).toBe(12)
    mailbox.hangAt(null)
})

test('the mail goes while ordinary work holds every connection that it may', async ({
    stage,
    firm,
}) => {
    const { pool } = stage.server.app.context.database
    const held = await Promise.all(
        Array.from({ length: pool.options.max }, () => pool.connect()),
    )
    stage.server.sweeper.start()

    await press(firm.guard)

    const mail = await stage.mailbox.take(firm.admin.email).finally(() => {
        for (const client of held) client.release()
    })
    expect(mail.subject).toBe('EMERGENCY: Amara Osei needs help')
})
