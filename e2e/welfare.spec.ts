import { expect } from '@playwright/test'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { startRound } from '../dev/server/fixtures/roundSteps.ts'
import { alertPanel, banner, openDesk, ringing } from './support/desk.ts'
import { button, heading } from './support/patrol.ts'
import { trackAudio } from './support/sound.ts'
import { setPhone, test } from './support/test.ts'
import { expectAsking, startTimer, TIMER_NOTE } from './support/welfare.ts'

test('a guard with no sign of life is asked, and an answer given offline shows on the emergency @welfare', async ({
    firm,
    open,
    advanceClocks,
}) => {
    const { round, checkpoints } = await planDepot(firm)
    await startRound(firm.guard, round)
    const desk = await openDesk(open, firm.operator)
    const phone = await open(firm.guard, {
        address: `/patrol/round/${round.id}`,
        phone: { point: checkpoints[0] },
        before: trackAudio,
    })
    await heading(phone, round.name).click()

    await advanceClocks(10 * MINUTE)
    await expectAsking(phone, 'No movement was seen for 10 minutes.')
    await advanceClocks(30 * SECOND)
    await expect.poll(ringing(phone)).toBe(true)

    await setPhone(phone, { airplane: true })
    await button(phone, 'I am OK').click()
    await expect(heading(phone, round.name)).toBeVisible()
    await expect(phone.getByText('“I am OK” is not sent yet')).toBeVisible()
    await expect.poll(ringing(phone)).toBe(false)
    await advanceClocks(2 * MINUTE)
    await expect(banner(desk)).toContainText('No sign of life, and no answer')

    await setPhone(phone, { airplane: false })
    await expect(banner(desk)).toContainText('The patroller says they are OK')
    await expect(banner(desk)).toContainText('Amara Osei needs help')
    await expect(phone.getByText('The desk has your “I am OK”')).toBeVisible()
})

test('the desk asks and sees the answer, cannot ask a phone with no signal, and raises the emergency itself @welfare', async ({
    firm,
    open,
    advanceClocks,
}) => {
    const { round, checkpoints } = await planDepot(firm)
    const desk = await open(firm.operator, { address: `/round/${round.id}` })
    const phone = await open(firm.guard, { phone: { point: checkpoints[1] } })

    await button(desk, 'Ask if OK').click()
    await expectAsking(phone, 'Tomas Reid is asking from the desk.')
    await expect(desk.getByText('Asking “Are you OK?”')).toBeVisible()
    await phone.reload()
    await button(phone, 'I am OK').click()
    await expect(desk.getByText('Answered “I am OK”')).toBeVisible()
    await expect(heading(phone, 'Rounds to do')).toBeVisible()

    await setPhone(phone, { airplane: true })
    await button(desk, 'Ask if OK').click()
    await expect(desk.getByText('Reaching the phone')).toBeVisible()
    await advanceClocks(5 * MINUTE)
    await expect(desk.getByText('Could not be asked')).toBeVisible()

    await button(desk, 'Raise emergency').click()
    const dialog = desk.getByRole('dialog')
    await dialog.getByLabel('What has happened').fill('The client saw a fall.')
    await dialog.getByRole('button', { name: 'Raise emergency' }).click()
    await expect(banner(desk)).toContainText('Raised by Tomas Reid')

    await setPhone(phone, { airplane: false })
    await expect(
        phone.getByText('Tomas Reid raised this emergency for you.'),
    ).toBeVisible()
    await expect(banner(desk)).toContainText('at Reception')
})

test('a safety timer is armed, extended and ended at sign-out, and one whose phone goes off rings the desk @welfare', async ({
    firm,
    open,
    advanceClocks,
}) => {
    const { checkpoints } = await planDepot(firm)
    const desk = await openDesk(open, firm.operator)
    const phone = await open(firm.guard)
    await button(phone, 'Safety timer').click()
    await setPhone(phone, { airplane: true })
    await startTimer(phone)
    await expect(phone.getByText('Not armed yet.')).toBeVisible()
    await setPhone(phone, { airplane: false })
    await expect(phone.getByText(/^Armed\./)).toBeVisible()
    await button(phone, 'Add 15 min').click()
    const listed = desk.getByRole('button', { name: TIMER_NOTE })
    await expect(listed).toContainText(/2\d:\d\d/)

    await phone.goto('/patrol/settings')
    await expect(phone.getByText(/Safety timer: \d+ min left/)).toBeVisible()
    await button(phone, 'Sign out').click()
    await button(phone, 'End it and sign out').click()
    await expect(phone).toHaveURL(/sign-in/)
    await expect(listed).toBeHidden()

    const other = await open(await firm.addUser('patroller', 'Luis Ferro'), {
        address: '/patrol/timer',
        phone: { point: checkpoints[2] },
    })
    await expect(other.getByText('Your position is sent once')).toBeVisible()
    await startTimer(other)
    await expect(listed).toContainText('Luis Ferro')
    await other.close()
    await advanceClocks(17 * MINUTE)

    await expect(banner(desk)).toContainText('Safety timer ran out')
    await expect(banner(desk)).toContainText('at Loading dock')
    await expect(alertPanel(desk)).toContainText(TIMER_NOTE)
})
