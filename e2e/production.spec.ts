import { expect, test as base } from '@playwright/test'
import { type Mailbox, openMailbox } from '../dev/server/standIns/mailbox.ts'
import { findFreePort } from '../dev/server/ports.ts'
import { createScratchDatabase } from '../dev/server/postgres.ts'
import { createCertificate } from '../testing/certificate.ts'
import { runProductionEntry } from '../testing/productionEntry.ts'
import {
    createCustomer,
    invitePerson,
    signInWithCode,
} from './support/accounts.ts'
import { ignoreHiddenScreens } from './support/hiddenScreens.ts'
import { holdUntilSent } from './support/sos.ts'
import { getPlayedAudio, trackAudio } from './support/sound.ts'
import { DESKTOP, collectPageErrors, PHONE } from './support/test.ts'

const test = base.extend<{
    production: { url: string; databaseUrl: string; mailbox: Mailbox }
}>({
    ignoreHTTPSErrors: true,
    viewport: DESKTOP,
    production: async ({ context }, use) => {
        const { cert, key } = await createCertificate(test.info().outputPath())
        const [database, mailbox, port] = await Promise.all([
            createScratchDatabase(),
            openMailbox(),
            findFreePort(),
        ])
        const url = `https://localhost:${port}`
        const server = await runProductionEntry({
            DATABASE_URL: database.url,
            SMTP_URL: mailbox.url,
            PUBLIC_URL: url,
            PORT: String(port),
            TLS_CERT_FILE: cert,
            TLS_KEY_FILE: key,
            WEB_ROOT: process.env.WARDLINE_WEB_BUILD,
        })
        expect(server.output()).toContain('listening at https:')

        await use({ url, databaseUrl: database.url, mailbox })

        // It stops with a desk still connected.
        server.child.kill('SIGTERM')
        expect(await server.ended).toBe(0)
        await Promise.all([context.close(), mailbox.close(), database.drop()])
    },
})

test(
    'from an empty database to an SOS that rings, on the production server and web build',
    { tag: '@production' },
    async ({ production, page: desk, browser, request }) => {
        const { url, mailbox } = production
        const pageErrors: string[] = []
        await createCustomer(production, {
            name: 'Keel Security',
            adminName: 'Nora Quill',
            adminEmail: 'nora@keel.example',
        })
        expect((await mailbox.take('nora@keel.example')).text).toContain(url)

        collectPageErrors(desk, pageErrors)
        await ignoreHiddenScreens(desk)
        await trackAudio(desk)
        const script = desk.waitForResponse(/\/index-.*\.js$/)
        await desk.goto(url)
        expect((await script).headers()).toMatchObject({
            'content-encoding': 'br',
            'cache-control': expect.stringContaining('immutable'),
        })
        await signInWithCode(desk, mailbox, 'nora@keel.example')
        await desk.getByRole('tab', { name: 'People' }).click()
        await invitePerson(desk, {
            name: 'Ravi Stone',
            email: 'ravi@keel.example',
            role: 'Patroller',
        })
        await mailbox.take('ravi@keel.example')

        const phone = await browser.newPage({
            viewport: PHONE,
            ignoreHTTPSErrors: true,
            permissions: ['geolocation'],
            geolocation: {
                latitude: 51.50742,
                longitude: -0.02183,
                accuracy: 8,
            },
        })
        collectPageErrors(phone, pageErrors)
        await ignoreHiddenScreens(phone)
        await phone.goto(url)
        await signInWithCode(phone, mailbox, 'ravi@keel.example')
        await holdUntilSent(phone)

        await expect(
            desk.getByText('Emergency: Ravi Stone needs help'),
        ).toBeVisible()
        await expect(
            desk.getByRole('region', { name: 'Emergencies' }),
        ).toContainText('51.50742')
        await expect.poll(() => getPlayedAudio(desk).ringing).toBe(true)
        expect(await desk.evaluate(() => 'simulatedPhone' in globalThis)).toBe(
            false,
        )
        for (const [method, route] of [
            ['GET', 'logins'],
            ['POST', 'logins'],
            ['POST', 'clock'],
            ['GET', 'mail'],
        ]) {
            const reply = await request.fetch(`${url}/dev/${route}`, { method })
            expect(reply.status(), `${method} /dev/${route}`).toBe(404)
        }
        expect(pageErrors).toEqual([])
        await phone.close()
    },
)
