import { test as base } from 'vitest'
import { type Firm, createFirm } from '../../../dev/server/fixtures/firm.ts'
import {
    startTestServer,
    type TestServer,
    type TestServerOptions,
} from '../../../testing/testServer.ts'

/** A Thursday night in winter, when London time is UTC. */
export const NIGHT = Date.parse('2027-01-14T01:00:00Z')

/** A fresh database, the real server, a mailbox and a clock that stands still. A logged error fails the test. */
export const test = base.extend<{
    testServerOptions: Partial<TestServerOptions>
    testServer: TestServer
    firm: Firm
}>({
    testServerOptions: {},
    testServer: async ({ task, testServerOptions }, use) => {
        const testServer = await startTestServer({
            startAt: NIGHT,
            ticking: false,
            ...testServerOptions,
        })
        await use(testServer)
        await testServer.close()
        if (testServer.loggedErrors.length > 0)
            throw new Error(
                `"${task.name}" logged:\n${testServer.loggedErrors.join('')}`,
            )
    },
    firm: async ({ testServer }, use) => {
        await use(await createFirm(testServer))
    },
})
