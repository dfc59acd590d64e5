import type { Page } from '@playwright/test'
import { LIVE_PATH } from '@wardline/domain/live/frames'
import type { Round } from '@wardline/domain/rounds/schemas'
import { raiseAlert } from '@wardline/server/alerts/operations'
import { insertEntries } from '@wardline/server/alerts/timelineQueries'
import type { Fixtures } from './test.ts'

/** Stores what a later version might: an alert of a new type with new kinds of entry, and a known type with other facts. */
export async function raiseNewerAlerts(
    { testServer, firm }: Pick<Fixtures, 'testServer' | 'firm'>,
    round: Round,
) {
    const now = testServer.clock.now()
    for (const facts of [
        { type: 'nfc_mismatch', tags: [{ uid: '04FFFFFF' }] },
        { type: 'drone_sighted', heightM: 40 },
    ]) {
        const newAlert = {
            orgId: firm.organisation.id,
            roundId: round.id,
            patrollerId: firm.guard.id,
            facts,
            onceKey: '',
            raisedAt: now,
        }
        await raiseAlert(testServer.db, newAlert, now)
    }
    const alert = await testServer.db
        .selectFrom('alerts')
        .select('id')
        .where('type', '=', 'drone_sighted')
        .executeTakeFirstOrThrow()
    await insertEntries(
        testServer.db,
        alert.id,
        [
            { kind: 'drone_tracked', text: 'track_17' },
            { kind: 'drone_told', byId: firm.admin.id, text: 'Police know' },
        ],
        now,
    )
}

function addUnknownValues(text: string) {
    return text
        .replace(/"direction":"\w+"/g, '"direction":"overhead"')
        .replace(/"language":"\w+"/g, '"language":"cy"')
}

/** Puts choices and frames that no version knows into all that the server sends a page. Its socket can be cut. */
export function createNewerServer() {
    const server = {
        socketIsDown: false,
        tap: async (page: Page) => {
            await page.route(
                /\/api\/(me|sos.*|alerts\/current)$/,
                async (route) => {
                    const response = await route.fetch()
                    const body = addUnknownValues(await response.text())
                    await route.fulfill({ response, body })
                },
            )
            await page.routeWebSocket(`**${LIVE_PATH}`, (socket) => {
                socket.connectToServer().onMessage((frame) => {
                    if (server.socketIsDown) return void socket.close()
                    socket.send('{"type":"drone.moved"}')
                    socket.send(addUnknownValues(String(frame)))
                })
            })
        },
    }
    return server
}

/** From now on the server's page names another script, as it does after an upgrade. */
export function serveNewBuild(page: Page) {
    return page.route('/', async (route) => {
        const response = await route.fetch()
        const body = (await response.text()).replace('.js"', '.js?next"')
        await route.fulfill({ response, body })
    })
}

/** From now on the script of the admin and report screens cannot be fetched. */
export function withholdLaterScreens(page: Page) {
    return page.route(/\/adminAndReports-\w+\.js$/, (route) => route.abort())
}
