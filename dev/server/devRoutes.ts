import { signInApi } from '@wardline/domain/accounts/signInApi'
import { MINUTE } from '@wardline/domain/time/units'
import { issueToken } from '@wardline/server/tokens/operations'
import type { FastifyInstance } from 'fastify'
import { z } from 'zod'
import { createCaller } from './fixtures/caller.ts'
import { DEMO_LOGINS } from './demo/logins.ts'
import type { Mailbox } from './standIns/mailbox.ts'
import { renderMailPage } from './mailPage.ts'
import type { RunningServer } from './runningServer.ts'

const login = z.object({ email: z.enum(DEMO_LOGINS.map(({ email }) => email)) })
const clockAdvance = z.object({
    minutes: z
        .number()
        .min(0)
        .max(24 * 60),
})

/** Test logins, the mailbox's page and the clock. The production server has none of them. */
export function addDevRoutes(
    app: FastifyInstance,
    { url, db, clock }: RunningServer,
    mailbox: Mailbox,
): void {
    app.get('/dev/logins', () => ({ logins: DEMO_LOGINS }))

    app.post('/dev/logins', async ({ body }) => {
        const { email } = login.parse(body)
        const user = await db
            .selectFrom('users')
            .select('id')
            .where('email', '=', email)
            .where('active', '=', true)
            .executeTakeFirst()
        const token = await issueToken(
            db,
            { email, userId: user?.id ?? null },
            clock.now(),
        )
        return { token, account: await createCaller(url, token)(signInApi.me) }
    })

    app.post('/dev/clock', ({ body }) => {
        clock.set(clock.now() + clockAdvance.parse(body).minutes * MINUTE)
        return { now: clock.now() }
    })

    app.get('/dev/mail', (_request, reply) =>
        reply.type('text/html').send(renderMailPage(mailbox.mails)),
    )
}
