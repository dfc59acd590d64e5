import {
    test as base,
    type BrowserContextOptions,
    expect,
    type Page,
} from '@playwright/test'
import type { PhoneState } from '../../dev/app/phone/simulatedPhone.ts'
import {
    type Actor,
    type Firm,
    createFirm,
} from '../../dev/server/fixtures/firm.ts'
import { startTestServer, type TestServer } from '../../testing/testServer.ts'
import { ignoreHiddenScreens } from './hiddenScreens.ts'

export const NIGHT = Date.parse('2027-01-14T01:00:00Z')
export const PHONE = { width: 390, height: 844 }
export const DESKTOP = { width: 1440, height: 900 }
/** A browser at 200% has half the room each way. */
export const zoomedInSpanish = ({ width, height }: typeof PHONE) => ({
    viewport: { width: width / 2, height: height / 2 },
    locale: 'es-ES',
})

// Chromium itself logs each request that fails, and many tests make some fail.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/

export interface OpenOptions extends BrowserContextOptions {
    readonly address?: string
    readonly phone?: Partial<PhoneState>
    /** Runs before the first page load. */
    readonly before?: (page: Page) => Promise<unknown>
}

export interface Fixtures {
    /** A real server on a database of its own. Its clock runs on from `NIGHT`. */
    readonly testServer: TestServer
    readonly firm: Firm
    /** Opens the app in a browser of its own, signed in as this person: a phone for a patroller, and otherwise a desktop. */
    readonly open: (
        who: Pick<Actor, 'token' | 'role'> | null,
        options?: OpenOptions,
    ) => Promise<Page>
    /** Moves the server's clock and every open device's clock forward together, and fires what is due. */
    readonly advanceClocks: (milliseconds: number) => Promise<void>
}

/** Changes the simulated phone's state. */
export async function setPhone(page: Page, state: Partial<PhoneState>) {
    await page.evaluate(
        (next) => globalThis.simulatedPhone.setState(next),
        state,
    )
}

export function readPhone(page: Page): Promise<PhoneState> {
    return page.evaluate(() => globalThis.simulatedPhone.getState())
}

export function collectPageErrors(page: Page, pageErrors: string[]) {
    page.on('pageerror', (error) =>
        pageErrors.push(error.stack ?? error.message),
    )
    page.on('console', (line) => {
        if (line.type() === 'error' && !NETWORK_NOISE.test(line.text()))
            pageErrors.push(line.text())
    })
}

export const test = base.extend<Fixtures>({
    testServer: async ({ browserName }, use) => {
        const testServer = await startTestServer({
            startAt: NIGHT,
            ticking: true,
            webRoot: process.env.WARDLINE_DEV_BUILD,
        })
        await use(testServer)
        await testServer.close()
        expect(
            testServer.loggedErrors,
            `errors that the server logged while serving ${browserName}`,
        ).toEqual([])
    },
    firm: async ({ testServer }, use) => {
        await use(await createFirm(testServer))
    },
    open: async ({ browser, testServer }, use) => {
        const pageErrors: string[] = []
        await use(
            async (
                who,
                { address = '/', phone = {}, before, ...options } = {},
            ) => {
                // A zone far from any site's shows up every time that is not given in site time.
                const context = await browser.newContext({
                    baseURL: testServer.url,
                    timezoneId: 'Asia/Kathmandu',
                    viewport: who?.role === 'patroller' ? PHONE : DESKTOP,
                    ...options,
                })
                const page = await context.newPage()
                collectPageErrors(page, pageErrors)
                await ignoreHiddenScreens(page)
                const stored = {
                    'wardline.simulatedPhone': JSON.stringify({
                        clockAhead: testServer.clock.now() - Date.now(),
                        panel: 'hidden',
                        ...phone,
                    }),
                    ...(who && { 'wardline.token': who.token }),
                }
                await page.addInitScript((entries) => {
                    if (
                        location.protocol === 'http:' &&
                        sessionStorage.length === 0
                    )
                        Object.assign(sessionStorage, entries)
                }, stored)
                await before?.(page)
                await page.goto(address)
                return page
            },
        )
        await Promise.all(browser.contexts().map((context) => context.close()))
        expect(pageErrors, 'errors in the browser console').toEqual([])
    },
    advanceClocks: async ({ browser, testServer }, use) => {
        await use(async (milliseconds) => {
            const pages = browser
                .contexts()
                .flatMap((context) => context.pages())
            await Promise.all(
                pages.map((page) =>
                    page.evaluate(
                        (more) =>
                            globalThis.simulatedPhone?.setState(
                                ({ clockAhead }) => ({
                                    clockAhead: clockAhead + more,
                                }),
                            ),
                        milliseconds,
                    ),
                ),
            )
            await testServer.advance(milliseconds)
        })
    },
})
