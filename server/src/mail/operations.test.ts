import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { NIGHT, test } from '../test/scenario.ts'
import { queueMail } from './operations.ts'
import { MOST_ATTEMPTS } from './sending.ts'

const MAIL = { to: 'helen@example.com', subject: 'Join us', text: 'Hello' }

test.for([
    ['5.7.1 Relay access denied', 1],
    ['5.1.8 Sender address rejected', 1],
    ['Administrative prohibition', 1],
    ['5.1.1 No such user', 0],
] as const)(
    'mail refused with "%s" is then delivered %i times',
    async ([reason, times], { stage }) => {
        stage.mailbox.refuseRecipients(reason)
        await queueMail(stage.db, [MAIL], NIGHT)
        await stage.advance(0)
        expect(stage.mailbox.mails).toEqual([])

        stage.mailbox.refuseRecipients(null)
        await stage.advance(MINUTE)

        expect(stage.mailbox.mails).toHaveLength(times)
    },
)

test('mail is given up after a day of trying, with an error in the log', async ({
    stage,
}) => {
    stage.mailbox.setDown(true)
    await queueMail(stage.db, [MAIL], NIGHT)
    await stage.db
        .updateTable('mail_queue')
        .set({ attempts: MOST_ATTEMPTS - 2 })
        .execute()
    await stage.advance(0)
    expect(stage.loggedErrors).toEqual([])

    await stage.advance(MINUTE)
    stage.mailbox.setDown(false)
    await stage.advance(MINUTE)

    expect(stage.loggedErrors.splice(0)).toEqual([
        expect.stringContaining('mail was given up'),
    ])
    expect(stage.mailbox.mails).toEqual([])
})
