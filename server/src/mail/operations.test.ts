import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { NIGHT, test } from '../test/scenario.ts'
import { MAX_ATTEMPTS, queueMail } from './operations.ts'

const MAIL = { to: 'helen@example.com', subject: 'Join us', text: 'Hello' }

test.for([
    ['5.7.1 Relay access denied', 1],
    ['5.1.8 Sender address rejected', 1],
    ['Administrative prohibition', 1],
    ['5.1.1 No such user', 0],
] as const)(
    'mail refused with "%s" is then delivered %i times',
    async ([reason, times], { testServer }) => {
        testServer.mailbox.refuseRecipients(reason)
        await queueMail(testServer.db, [MAIL], NIGHT)
        await testServer.advance(0)
        expect(testServer.mailbox.mails).toEqual([])

        testServer.mailbox.refuseRecipients(null)
        await testServer.advance(MINUTE)

        expect(testServer.mailbox.mails).toHaveLength(times)
    },
)

test('mail is given up after a day of trying, with an error in the log', async ({
    testServer,
}) => {
    testServer.mailbox.setDown(true)
    await queueMail(testServer.db, [MAIL], NIGHT)
    await testServer.db
        .updateTable('mail_queue')
        .set({ attempts: MAX_ATTEMPTS - 2 })
        .execute()
    await testServer.advance(0)
    expect(testServer.loggedErrors).toEqual([])

    await testServer.advance(MINUTE)
    testServer.mailbox.setDown(false)
    await testServer.advance(MINUTE)

    expect(testServer.loggedErrors.splice(0)).toEqual([
        expect.stringContaining('mail was given up'),
    ])
    expect(testServer.mailbox.mails).toEqual([])
})
