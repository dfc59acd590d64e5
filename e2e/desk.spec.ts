import { expect } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { messagesApi } from '@wardline/domain/messages/api'
import { MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import {
    fixAt,
    startRound,
    getCheckpoint,
} from '../dev/server/fixtures/roundSteps.ts'
import {
    acknowledgeButton,
    alertPanel,
    banner,
    openDesk,
    pressSos,
    ringing,
} from './support/desk.ts'
import {
    addDeskNote,
    beginResolving,
    resolveButton,
    writeInEmergency,
} from './support/response.ts'
import { getPlayedAudio, trackAudio } from './support/sound.ts'
import { sendByKeyboard } from './support/sos.ts'
import { PHONE, test } from './support/test.ts'

test(
    'two desks ring for a guard, and one press stops both and tells the guard',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const desktop = await openDesk(open, firm.operator)
        const phoneDesk = await openDesk(open, firm.admin, {
            address: '/people',
            viewport: PHONE,
        })
        const guard = await open(firm.guard, {
            address: '/patrol/sos',
            before: trackAudio,
        })

        await sendByKeyboard(guard)

        for (const desk of [desktop, phoneDesk]) {
            await expect(banner(desk)).toContainText(
                'Emergency: Amara Osei needs help',
            )
            await expect(desk).toHaveTitle('Emergency: Amara Osei needs help')
            await expect.poll(ringing(desk)).toBe(true)
        }
        await expect(guard.getByText('Showing on 2 desks')).toBeVisible()

        await acknowledgeButton(phoneDesk).click()

        for (const desk of [desktop, phoneDesk]) {
            await expect(banner(desk)).toContainText(
                'Helen Marsh is helping Amara Osei',
            )
            await expect.poll(ringing(desk)).toBe(false)
            await expect(desk).not.toHaveTitle(/Emergency/)
        }
        await expect(
            guard.getByRole('heading', { name: 'Help acknowledged' }),
        ).toBeVisible()

        await beginResolving(phoneDesk, 'The mobile unit is with her.')
        await resolveButton(phoneDesk).click()

        await expect(banner(desktop)).toBeHidden()
        await expect(alertPanel(desktop)).toContainText(
            'The mobile unit is with her.',
        )
        await expect(
            guard.getByRole('heading', { name: 'Emergency resolved' }),
        ).toBeVisible()
        expect(getPlayedAudio(guard)).toEqual({ ringing: false, chimes: 0 })
    },
)

test(
    'the panel follows a moving emergency, takes messages and notes, and reminds a desk that leaves it',
    { tag: '@desk' },
    async ({ firm, testServer, open, advanceClocks }) => {
        const { round } = await planDepot(firm)
        await startRound(firm.guard, round)
        const desk = await openDesk(open, firm.operator)
        const panel = alertPanel(desk)
        const press = firm.guard.newWrite()

        await pressSos(firm.guard, {
            ...press,
            roundId: round.id,
            note: 'Dock door forced',
            from: offsetPoint(getCheckpoint(round, 3), 60, 45),
        })
        await expect(banner(desk)).toContainText(
            'Harbour Depot, 60 m north-east of Loading dock',
        )
        await expect(panel).toContainText('“Dock door forced”')
        await expect(
            desk.getByText('send the mobile unit to gate B'),
        ).toBeVisible()
        await expect(
            desk
                .getByRole('group', { name: 'Map' })
                .getByRole('button', { name: 'Emergency: Amara' }),
        ).toBeVisible()

        await firm.guard.call(sosApi.locate, {
            params: { pressId: press.clientId },
            body: {
                fix: fixAt(getCheckpoint(round, 3), testServer.clock.now()),
            },
        })
        await expect(banner(desk)).toContainText(
            'Harbour Depot, at Loading dock',
        )

        await panel.getByRole('button', { name: 'Acknowledge' }).click()
        await expect(banner(desk)).toContainText('is helping')
        await writeInEmergency(desk, 'Police are two minutes away')
        await expect
            .poll(() => firm.guard.call(messagesApi.unread))
            .toEqual({ unread: 1 })

        await advanceClocks(10 * MINUTE)
        await expect(banner(desk)).toContainText(
            'Still unresolved: the emergency of Amara Osei',
        )
        await expect(desk).toHaveTitle(/Still unresolved/)
        await panel.getByRole('button', { name: 'Still on it' }).click()
        await expect(banner(desk)).toContainText(
            'Tomas Reid is helping Amara Osei',
        )

        await addDeskNote(desk, 'Police log 4471')
        await expect(panel).toContainText(
            /Police log 4471\s*Desk note by Tomas Reid/,
        )
    },
)

test(
    'a new press while the resolve note is being typed refuses Resolve, rings, and keeps the note',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const desk = await openDesk(open, firm.operator)
        const press = firm.guard.newWrite()
        const { id } = await pressSos(firm.guard, press)
        const stored = async () =>
            (
                await firm.operator.call(alertsApi.read, {
                    params: { alertId: id },
                })
            ).alert
        await firm.guard.call(sosApi.mistake, {
            params: { pressId: press.clientId },
            body: firm.guard.newWrite(),
        })
        await expect(banner(desk)).toContainText('Sent by mistake')
        await acknowledgeButton(desk).click()
        await expect(banner(desk)).toContainText('is helping')
        await beginResolving(desk, 'Pressed in a pocket.')

        await pressSos(firm.guard)
        await resolveButton(desk).click()

        await expect(
            desk.getByText('Not resolved. Amara Osei pressed SOS again'),
        ).toBeVisible()
        await expect(desk.getByLabel('What was done')).toHaveValue(
            'Pressed in a pocket.',
        )
        await expect(banner(desk)).toContainText('Pressed 2 times')
        await expect(banner(desk)).not.toContainText('Sent by mistake')
        await expect.poll(ringing(desk)).toBe(true)
        expect((await stored()).status).toBe('open')

        await acknowledgeButton(desk).click()
        await expect(
            desk.getByText('Tomas Reid has acknowledged it'),
        ).toBeVisible()
        await resolveButton(desk).click()
        await expect(banner(desk)).toBeHidden()
        expect((await stored()).resolved?.note).toBe('Pressed in a pocket.')
    },
)

test(
    "another guard's emergency stacks and rings at once, and leaves the panel and the typing alone",
    { tag: '@desk' },
    async ({ firm, open }) => {
        const desk = await openDesk(open, firm.operator)
        await pressSos(firm.guard)
        await acknowledgeButton(desk).click()
        await expect(banner(desk)).toContainText('is helping')
        await beginResolving(desk, 'She is safe.')

        await pressSos(await firm.addUser('patroller', 'Mina Park'))

        await expect(banner(desk)).toContainText(
            /Mina Park needs help.*Tomas Reid is helping Amara Osei/,
        )
        await expect.poll(ringing(desk)).toBe(true)
        await expect(desk.getByText('1 other alert')).toBeVisible()
        await expect(desk.getByLabel('What was done')).toHaveValue(
            'She is safe.',
        )
        await resolveButton(desk).click()
        await expect(alertPanel(desk)).toContainText('She is safe.')
        await expect(banner(desk)).not.toContainText('Amara Osei')

        await desk.getByRole('button', { name: '1 other alert' }).click()
        await desk.getByRole('button', { name: /^Emergency Mina Park/ }).click()
        await expect(alertPanel(desk)).toContainText('Mina Park pressed SOS')
    },
)

test(
    'an SOS that arrives 40 minutes late, with no round and no fix, rings and shows both times',
    { tag: '@desk' },
    async ({ firm, testServer, open }) => {
        const desk = await openDesk(open, firm.operator, {
            address: '/reports',
        })

        const { raisedAt, receivedAt } = await pressSos(
            firm.guard,
            firm.guard.newWrite(testServer.clock.now() - 40 * MINUTE),
        )

        const [pressed, received] = [raisedAt, receivedAt].map((at) =>
            new Date(at).toISOString().slice(11, 16),
        )
        await expect(banner(desk)).toContainText(
            `Pressed at ${pressed}, received at ${received}`,
        )
        await expect(banner(desk)).toContainText('Position unknown')
        await expect.poll(ringing(desk)).toBe(true)
    },
)
