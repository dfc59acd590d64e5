import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { HARBOUR_DEPOT, planDepot } from '../dev/server/fixtures/depot.ts'
import { setSupervisor } from '../server/src/test/calls.ts'
import type { TestServer } from '../testing/testServer.ts'
import {
    callList,
    dialContact,
    exportIncidentReport,
    takeOver,
} from './support/calls.ts'
import { acknowledgeButton, banner, openDesk } from './support/desk.ts'
import {
    acceptRequest,
    addColleagueOnPatrol,
    helperRow,
    reportArrival,
    sendHelper,
    southWestOfDepot,
} from './support/help.ts'
import { button, heading, visibleText } from './support/patrol.ts'
import {
    addDeskNote,
    log,
    logItem,
    resolveAs,
    writeInEmergency,
} from './support/response.ts'
import { sendByKeyboard } from './support/sos.ts'
import { test } from './support/test.ts'

/** It comes half-way, and the guard answers during it. */
type Interruption = (
    scene: { testServer: TestServer; pages: Page[] },
    answer: () => Promise<void>,
) => Promise<void>

async function reloadWhileHelpComes(page: Page) {
    await page.reload()
    await expect(
        visibleText(page, /Luis Ferro is on the way|Go to Amara Osei/).first(),
    ).toBeVisible()
}

const INTERRUPTIONS: Record<string, Interruption> = {
    'with no interruption': (_scene, answer) => answer(),
    'with everyone reloaded and then the server restarted': async (
        { testServer, pages },
        answer,
    ) => {
        await Promise.all(pages.map(reloadWhileHelpComes))
        await testServer.restart(answer)
    },
}

const MOST_CONTACTS = (
    ['police', 'fire', 'ambulance', 'key_holder', 'maintenance'] as const
).map((role) => ({ role, name: '', number: '999' }))

for (const [name, interrupt] of Object.entries(INTERRUPTIONS))
    test(
        `two desks, a guard and a helper take an emergency from the press to the PDF, ${name}`,
        { tag: '@response' },
        async ({ testServer, firm, open }) => {
            test.slow()
            await planDepot(firm, {
                site: { contacts: MOST_CONTACTS },
                checkpoints: { Gate: ['geo'] },
            })
            await setSupervisor(firm.admin)
            const point = southWestOfDepot(240)
            const luis = await addColleagueOnPatrol(firm, 'Luis Ferro', point)
            for (const other of ['Mina Park', 'Jonas Weber'])
                await addColleagueOnPatrol(firm, other, southWestOfDepot(700))
            const [first, guard, helper] = await Promise.all([
                openDesk(open, firm.operator),
                open(firm.guard, {
                    address: '/patrol/sos',
                    phone: { point: HARBOUR_DEPOT },
                }),
                open(luis, { phone: { point } }),
            ])

            await sendByKeyboard(guard)
            await acknowledgeButton(first).click()
            await expect(banner(first)).toContainText('is helping')
            const [alert] = (await firm.admin.call(alertsApi.current)).alerts
            const second = await openDesk(open, firm.admin, {
                address: `/alert/${alert.id}`,
            })
            const pages = [first, second, guard, helper]
            for (const desk of [first, second]) {
                await expect(button(desk, 'Send Jonas Weber')).toBeVisible()
                for (const vital of [
                    desk.getByText(HARBOUR_DEPOT.instructions!),
                    callList(desk),
                    desk.getByRole('group', { name: 'Send help' }),
                    button(desk, 'Resolve with a note'),
                ])
                    await expect(
                        vital.filter({ visible: true }),
                    ).toBeInViewport({ ratio: 1 })
            }
            await writeInEmergency(first, 'Are you somewhere safe?')
            await expect(
                logItem(second, 'Are you somewhere safe?'),
            ).toContainText('Seen')
            await sendHelper(first, luis.name)
            await acceptRequest(helper)
            await dialContact(first, 'Police')

            await interrupt({ testServer, pages }, async () => {
                await button(guard, 'Yes').click()
                await expect(logItem(guard, 'Yes')).toBeVisible()
            })

            await expect(logItem(guard, 'Yes')).toContainText('Seen', {
                timeout: 45_000,
            })
            await takeOver(second)
            await expect(
                visibleText(first, 'Taken over by Helen Marsh at'),
            ).toBeVisible()
            await expect(callList(second)).toContainText(
                /Dialled .* by Tomas Reid/,
            )
            await expect(
                visibleText(guard, 'Helen Marsh is dealing'),
            ).toBeVisible()
            await reportArrival(helper)
            await expect(helperRow(second, luis.name)).toContainText('Arrived')
            await addDeskNote(second, 'Police reference 4482')
            await resolveAs(second, 'Real incident', 'They ran off.')
            await expect(heading(guard, 'Emergency resolved')).toBeVisible()
            await expect(log(guard)).not.toContainText('4482')
            await expect(
                visibleText(helper, 'The emergency is over'),
            ).toBeVisible()
            await expect(log(first)).toContainText('They ran off.')

            expect((await exportIncidentReport(first)).text).toMatch(
                new RegExp(
                    [
                        'SOS pressed',
                        'Acknowledged by Tomas Reid',
                        'Tomas Reid to Amara Osei Are you somewhere safe',
                        'Luis Ferro is on the way',
                        'Amara Osei to the desk Yes',
                        'Taken over by Helen Marsh',
                        'Luis Ferro (has )?arrived',
                        'Police reference 4482',
                        'Resolved by Helen Marsh as a real incident',
                    ].join('.*'),
                ),
            )
        },
    )
