import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { AlertType } from '@wardline/domain/alerts/schemas'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { HARBOUR_DEPOT, planDepot } from '../dev/server/fixtures/depot.ts'
import type { Firm } from '../dev/server/fixtures/firm.ts'
import {
    readWrongTag,
    reportOccurrence,
    startRound,
    verifyVisit,
    walkTo,
} from '../dev/server/fixtures/roundSteps.ts'
import {
    alertPanel,
    banner,
    chooseFilter,
    openDesk,
    pressSos,
    roundPanel,
} from './support/desk.ts'
import { getPlayedAudio } from './support/sound.ts'
import { test } from './support/test.ts'

const card = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name })

async function storedAlerts({ operator }: Firm, type: AlertType) {
    return (await operator.call(alertsApi.inbox, { query: { type } })).items
}

test(
    'a round whose window passes without a start is missed, and alerts the desk',
    { tag: '@check-07' },
    async ({ firm, open, advanceClocks }) => {
        const { round } = await planDepot(firm)
        const desk = await openDesk(open, firm.operator, { address: '/rounds' })
        await expect(card(desk, /^Night perimeter/)).toContainText('Scheduled')

        await advanceClocks(HOUR)

        await expect(card(desk, /^Night perimeter/)).toContainText('Missed')
        await desk.getByRole('tab', { name: 'Alerts, 1 new' }).click()
        await expect(card(desk, 'Missed: Night perimeter')).toContainText(
            'Nobody started Night perimeter',
        )
        await expect(alertPanel(desk)).toContainText(/Assigned to\s*Amara Osei/)
        expect(
            await firm.operator.call(roundsApi.read, {
                params: { roundId: round.id },
            }),
        ).toMatchObject({ status: 'missed' })
        expect(await storedAlerts(firm, 'missed_round')).toHaveLength(1)
    },
)

test(
    'a window that ends with 2 checkpoints pending leaves the round incomplete and those visits missed',
    { tag: '@check-08' },
    async ({ firm, open, advanceClocks }) => {
        const { round } = await planDepot(firm)
        await startRound(firm.guard, round)
        const desk = await openDesk(open, firm.operator, {
            address: `/round/${round.id}`,
        })
        const panel = roundPanel(desk)
        await verifyVisit(firm.guard, round, 1)
        await expect(panel.getByText('Pending', { exact: true })).toHaveCount(2)

        await advanceClocks(HOUR)

        await expect(
            panel.getByText('Incomplete', { exact: true }),
        ).toBeVisible()
        await expect(panel.getByText('Missed', { exact: true })).toHaveCount(2)
        expect(
            await firm.operator.call(roundsApi.read, {
                params: { roundId: round.id },
            }),
        ).toMatchObject({
            status: 'incomplete',
            progress: ['verified', 'missed', 'missed'],
        })
        await card(desk, 'Incomplete: Night perimeter').click()
        await expect(alertPanel(desk)).toContainText('Reception, Loading dock')
    },
)

test(
    '11 minutes with no verification, against a gap of 10, raise exactly one alert',
    { tag: '@check-09' },
    async ({ firm, open, advanceClocks }) => {
        const { round } = await planDepot(firm, { plan: { maxGapMin: 10 } })
        const desk = await openDesk(open, firm.operator, { address: '/alerts' })
        await startRound(firm.guard, round)
        await advanceClocks(9 * MINUTE)
        expect(await storedAlerts(firm, 'late_checkpoint')).toHaveLength(0)

        await advanceClocks(2 * MINUTE)

        await expect(card(desk, 'Late for Main gate')).toHaveCount(1)
        await card(desk, 'Late for Main gate').click()
        await desk.getByRole('button', { name: 'Resolve with a note' }).click()
        const dialog = desk.getByRole('dialog')
        await dialog.getByLabel('What was done').fill('   ')
        await dialog.getByRole('button', { name: 'Resolve' }).click()
        await expect(dialog).toContainText('This is required.')
        await dialog.getByLabel('What was done').fill('Held up by a delivery.')
        await dialog.getByRole('button', { name: 'Resolve' }).click()
        await expect(alertPanel(desk)).toContainText(
            /Acknowledged by Tomas Reid.*Resolved by Tomas Reid\s*Held up by a delivery/,
        )

        await advanceClocks(30 * MINUTE)

        await chooseFilter(desk, 'Status', 'All statuses')
        await expect(card(desk, 'Late for Main gate')).toContainText('Resolved')
        expect(await storedAlerts(firm, 'late_checkpoint')).toHaveLength(1)
    },
)

test(
    'routine alerts chime, are filtered and resolved together, and are paged through afterwards',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const { round } = await planDepot(firm)
        await startRound(firm.guard, round)
        const desk = await openDesk(open, firm.operator, { address: '/alerts' })

        await reportOccurrence(firm.guard, round)
        for (let stray = 10; stray < 42; stray += 1)
            await readWrongTag(firm.guard, round, 1, {
                tagUid: `04DEADBEEF00${stray}`,
            })

        await expect(card(desk, 'Open: 33')).toBeVisible()
        await expect.poll(() => getPlayedAudio(desk).chimes).toBeGreaterThan(0)
        expect(getPlayedAudio(desk).ringing).toBe(false)
        await chooseFilter(desk, 'Type', 'Wrong tag')
        await desk.getByRole('button', { name: 'Select several' }).click()
        await desk.getByRole('button', { name: 'Select all' }).click()
        await desk.getByRole('button', { name: 'Resolve', exact: true }).click()
        await desk
            .getByLabel('What was done')
            .fill('A box of spare tags was by the gate.')
        await desk
            .getByRole('dialog', { name: 'Resolve 32 alerts' })
            .getByRole('button', { name: 'Resolve' })
            .click()

        await expect(desk.getByText('No alerts match')).toBeVisible()
        await expect(card(desk, 'Open: 1')).toBeVisible()
        await card(desk, 'Resolved in 24 h: 32').click()
        await expect(card(desk, 'Wrong tag at Main gate')).toHaveCount(30)
        await desk.getByRole('button', { name: 'Show more' }).click()
        await expect(card(desk, 'Wrong tag at Main gate')).toHaveCount(32)
    },
)

test(
    'the map clusters patrollers, and neither a cluster nor the site filter hides an emergency',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const library = {
            name: 'City Library',
            ...offsetPoint(HARBOUR_DEPOT, 4000, 90),
        }
        const guardRounds = [
            { guard: firm.guard, site: HARBOUR_DEPOT },
            {
                guard: await firm.addUser('patroller', 'Mina Park'),
                site: { ...HARBOUR_DEPOT, name: 'Harbour Annexe' },
            },
            {
                guard: await firm.addUser('patroller', 'Luis Ferro'),
                site: library,
            },
        ]
        const desk = await openDesk(open, firm.operator)
        for (const { guard, site } of guardRounds) {
            const { round } = await planDepot(firm, {
                guard,
                site,
                checkpoints: { Gate: ['geo'] },
            })
            await startRound(guard, round)
            await walkTo(guard, round, site)
        }
        const map = desk.getByRole('group', { name: 'Map' })

        await expect(
            map.getByRole('button', { name: /^2 patrollers/ }),
        ).toBeVisible()
        await map.getByRole('button', { name: /^Luis/ }).click()
        await expect(roundPanel(desk)).toContainText(
            'Luis Ferro · City Library',
        )
        await chooseFilter(desk, 'Site', 'City Library')
        await expect(card(desk, 'On patrol: 1')).toBeVisible()

        await pressSos(firm.guard, { from: HARBOUR_DEPOT })

        await expect(banner(desk)).toContainText('Amara Osei')
        await expect(roundPanel(desk)).toContainText('Luis Ferro')
        await card(desk, /^Emergency Amara Osei/).click()
        await expect(map.getByRole('button', { name: /^Mina/ })).toBeVisible()
        await expect(
            map.getByRole('button', { name: 'Emergency: Amara' }),
        ).toBeVisible()
    },
)

test(
    'the desk gives a round that nobody has started to another patroller',
    { tag: '@desk' },
    async ({ firm, open, advanceClocks }) => {
        const { round } = await planDepot(firm)
        const reliefGuard = await firm.addUser('patroller', 'Mina Park')
        const desk = await openDesk(open, firm.operator, { address: '/rounds' })
        await advanceClocks(20 * MINUTE)
        await expect(card(desk, /^Night perimeter/)).toContainText(
            'Not started',
        )

        await roundPanel(desk).getByRole('button', { name: 'Reassign' }).click()
        await desk.getByRole('checkbox', { name: 'Amara Osei' }).click()
        await desk.getByRole('checkbox', { name: 'Mina Park' }).click()
        await desk
            .getByRole('dialog')
            .getByRole('button', { name: 'Reassign' })
            .click()

        await expect(card(desk, /^Night perimeter/)).toContainText('Mina Park')
        expect(await reliefGuard.call(roundsApi.today)).toMatchObject({
            rounds: [{ id: round.id }],
        })
        expect(await firm.guard.call(roundsApi.today)).toEqual({ rounds: [] })
    },
)
