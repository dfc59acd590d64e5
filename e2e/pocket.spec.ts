import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { welfareApi } from '@wardline/domain/welfare/api'
import { HARBOUR_DEPOT, planDepot } from '../dev/server/fixtures/depot.ts'
import { getTimelineKinds } from '../server/src/test/emergencies.ts'
import { sendInEmergency, sendMessage } from '../server/src/test/messages.ts'
import {
    acknowledgeButton,
    banner,
    openDesk,
    pressSos,
} from './support/desk.ts'
import {
    addColleagueOnPatrol,
    helperRow,
    openHelperPhone,
    sendHelper,
    sendHelperByName,
    southWestOfDepot,
} from './support/help.ts'
import {
    beginVerifying,
    button,
    heading,
    startRound,
    verifyCheckpoint,
} from './support/patrol.ts'
import { lock, lockScreen, notification } from './support/pocket.ts'
import { reassign } from './support/schedule.ts'
import { type Fixtures, NIGHT, PHONE, setPhone, test } from './support/test.ts'
import { expectAsking, startTimer } from './support/welfare.ts'

const TRACKING = 'Location is in use.'

async function openOnRound({ firm, open }: Pick<Fixtures, 'firm' | 'open'>) {
    const { round, checkpoints } = await planDepot(firm, {
        checkpoints: { Gate: ['nfc'] },
    })
    const phone = await open(firm.guard, {
        phone: { point: HARBOUR_DEPOT },
        timezoneId: 'UTC',
    })
    await startRound(phone, round)
    return { phone, round, gate: checkpoints[0]! }
}

async function submitWithNoSignal(fixtures: Pick<Fixtures, 'firm' | 'open'>) {
    const { phone, round, gate } = await openOnRound(fixtures)
    await setPhone(phone, { airplane: true })
    await beginVerifying(phone)
    await verifyCheckpoint(phone, gate)
    await button(phone, 'Submit round').click()
    await expect(heading(phone, /^Completed/)).toBeVisible()
    await lock(phone)
    const readStatus = async () =>
        (
            await fixtures.firm.operator.call(roundsApi.read, {
                params: { roundId: round.id },
            })
        ).status
    return { phone, readStatus }
}

test(
    'a round submitted with no signal arrives from the pocket',
    { tag: '@pocket' },
    async ({ firm, open, advanceClocks }) => {
        const { phone, readStatus } = await submitWithNoSignal({ firm, open })
        await advanceClocks(20 * MINUTE)
        await expect(lockScreen(phone)).toContainText(/01:2\d/)
        await expect(notification(phone, TRACKING)).toBeVisible()

        await setPhone(phone, { airplane: false })

        await expect.poll(readStatus).toBe('completed')
        await expect(
            notification(phone, 'Your work has been sent'),
        ).toBeVisible()
        await expect(notification(phone, TRACKING)).toBeHidden()
    },
)

test(
    'after half an hour with no signal the phone gives up, and says so',
    { tag: '@pocket' },
    async ({ firm, open, advanceClocks }) => {
        const { phone, readStatus } = await submitWithNoSignal({ firm, open })

        await advanceClocks(31 * MINUTE)
        await expect(notification(phone, TRACKING)).toBeHidden()
        await notification(phone, 'Your work has not been sent').click()

        await expect(phone).toHaveURL('/patrol/sync')
        await setPhone(phone, { airplane: false })
        await expect.poll(readStatus).toBe('completed')
    },
)

test(
    "a message shows without its text and opens its thread, and is silent in the patroller's emergency",
    { tag: '@pocket' },
    async ({ firm, open }) => {
        const { phone, round } = await openOnRound({ firm, open })
        const message = notification(phone, 'new message')
        await lock(phone)

        await sendMessage(firm.operator, round.id, 'The gate code is 4471')
        await expect(message).toContainText('Chimes')
        await expect(lockScreen(phone)).not.toContainText('4471')
        await message.click()
        await expect(phone).toHaveURL(`/patrol/thread/${round.id}`)
        await expect(phone.getByText('The gate code is 4471')).toBeVisible()

        await lock(phone)
        const { id } = await pressSos(firm.guard)
        await sendInEmergency(firm.operator, id, 'Stay where you are')
        await expect(message).toContainText('Silent')
        await message.click()
        await expect(phone).toHaveURL('/patrol/emergency')
    },
)

test(
    'a welfare check reaches a locked phone with no fix, and vibrates before it rings',
    { tag: '@pocket' },
    async ({ firm, open, advanceClocks }) => {
        const { phone } = await openOnRound({ firm, open })
        const question = notification(phone, 'Are you OK?')
        await setPhone(phone, { point: null })
        await lock(phone)

        await firm.operator.call(welfareApi.ask, {
            body: { clientId: randomUUID(), patrollerId: firm.guard.id },
        })
        await expect(question).toContainText('Vibrates')
        await advanceClocks(30 * SECOND)
        await expect(question).toContainText('Rings', { timeout: 30_000 })

        await question.click()
        await expectAsking(phone, 'is asking from the desk.')
    },
)

test(
    'a reassigned round and a timer about to end are announced, and a suspended phone still says that the round is due',
    { tag: '@pocket' },
    async ({ firm, open, advanceClocks }) => {
        const luis = await firm.addUser('patroller', 'Luis Ferro')
        const { round } = await planDepot(firm, { startAt: NIGHT + HOUR })
        const phone = await open(luis, { phone: { point: HARBOUR_DEPOT } })
        await button(phone, 'Safety timer').click()
        await startTimer(phone)
        await expect(phone.getByText(/^Armed\./)).toBeVisible()
        await lock(phone)

        await reassign(firm, round, luis)
        await notification(phone, 'You have a new round').click()
        await expect(heading(phone, round.name)).toBeVisible()

        await lock(phone)
        await advanceClocks(13 * MINUTE)
        await notification(phone, 'Your safety timer ends in 2 minutes').click()
        await expect(phone).toHaveURL('/patrol/timer')
        await button(phone, 'I am OK').click()
        await expect(button(phone, 'Start the timer')).toBeVisible()

        await lock(phone)
        await expect(notification(phone, TRACKING)).toBeHidden()
        await advanceClocks(47 * MINUTE)
        await expect(lockScreen(phone)).toContainText('Wardline is suspended')
        await notification(phone, 'Round due').click()
        await expect(button(phone, 'Start round')).toBeEnabled()
    },
)

async function takeEmergency({ firm, open }: Pick<Fixtures, 'firm' | 'open'>) {
    await pressSos(firm.guard, { from: HARBOUR_DEPOT })
    const desk = await openDesk(open, firm.operator)
    await acknowledgeButton(desk).click()
    return desk
}

test(
    'a request to help rings in a pocket',
    { tag: '@pocket' },
    async ({ firm, open }) => {
        const near = southWestOfDepot(240)
        const luis = await addColleagueOnPatrol(firm, 'Luis Ferro', near)
        const [phone, desk] = await Promise.all([
            openHelperPhone(open, luis, near),
            takeEmergency({ firm, open }),
        ])
        await lock(phone)
        await expect(notification(phone, TRACKING)).toBeVisible()

        await sendHelper(desk, luis.name)

        const request = notification(phone, 'Amara Osei needs help')
        await expect(request).toContainText('Rings')
        await expect(helperRow(desk, luis.name)).toContainText('Shown')
        await request.click()
        await button(phone, 'On my way').click()
        await expect(helperRow(desk, luis.name)).toContainText('On the way')
    },
)

test(
    'the desk is told when a request does not reach a suspended phone',
    { tag: '@pocket' },
    async ({ firm, open, advanceClocks }) => {
        await planDepot(firm, { checkpoints: { Gate: ['geo'] } })
        const mina = await firm.addUser('patroller', 'Mina Park')
        const [phone, desk] = await Promise.all([
            openHelperPhone(open, mina, HARBOUR_DEPOT),
            takeEmergency({ firm, open }),
        ])
        await lock(phone)
        await advanceClocks(MINUTE)
        await expect(lockScreen(phone)).toContainText('Wardline is suspended')

        await sendHelperByName(desk, mina.name)
        await advanceClocks(MINUTE)

        await expect(banner(desk)).toContainText(
            'The request has not reached Mina Park',
        )
        await expect(helperRow(desk, mina.name)).toContainText('Not reached')
        await button(phone, 'Unlock').click()
        await expect(heading(phone, 'Amara Osei needs help')).toBeVisible()
        await expect(helperRow(desk, mina.name)).toContainText('No answer')
    },
)

test(
    'a locked phone is no desk: the patroller is told, and the mail goes at once',
    { tag: '@pocket' },
    async ({ testServer, firm, open }) => {
        const desk = await openDesk(open, firm.operator, { viewport: PHONE })
        await lock(desk)
        await expect
            .poll(() =>
                testServer.db
                    .selectFrom('desk_presence')
                    .select('sockets')
                    .execute(),
            )
            .toEqual([{ sockets: 0 }])

        const alert = await pressSos(firm.guard)
        const call = notification(desk, firm.guard.name)
        await expect(call).toContainText('Rings')
        const guard = await open(firm.guard, { address: '/patrol/emergency' })
        await expect(guard.getByText('Nobody is at a desk.')).toBeVisible()
        await expect
            .poll(() => getTimelineKinds(firm, alert))
            .toContain('mailed')
        expect(await getTimelineKinds(firm, alert)).not.toContain('shown')

        await call.click()
        await expect(guard.getByText('Showing on 1 desk')).toBeVisible()
    },
)
