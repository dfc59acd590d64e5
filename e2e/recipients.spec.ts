import { expect } from '@playwright/test'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../dev/server/fixtures/firm.ts'
import { startRound } from '../dev/server/fixtures/roundSteps.ts'
import { press } from '../server/src/test/emergencies.ts'
import { getMessageBodies } from '../server/src/test/messages.ts'
import { button, visibleText, sendMessage } from './support/patrol.ts'
import { writeInEmergency } from './support/response.ts'
import { test } from './support/test.ts'

function reassign({ admin }: Firm, round: Round, guard: Actor) {
    return admin.call(roundsApi.reassign, {
        params: { roundId: round.id },
        body: { assigneeIds: [guard.id] },
    })
}

test('a conversation stays with its guard when the round is reassigned, and so does a half-typed answer', async ({
    firm,
    open,
}) => {
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { round } = await planDepot(firm)
    const address = `/patrol/thread/${round.id}`
    const amara = await open(firm.guard, { address })
    const desk = await open(firm.operator, { address: `/thread/${round.id}` })
    const field = desk.getByRole('textbox', { name: 'Message' })
    await sendMessage(amara, 'I am at the hospital')
    await expect(visibleText(desk, 'I am at the hospital')).toBeVisible()
    await sendMessage(desk, 'I will find cover')

    await field.fill('How is your father?')
    await reassign(firm, round, luis)
    const his = await open(luis, { address })

    await expect(visibleText(his, 'No messages yet')).toBeVisible()
    const warning = visibleText(desk, 'Amara Osei is no longer on this round.')
    await expect(warning).toBeVisible()
    await desk.reload()
    await expect(warning).toBeVisible()
    await button(desk, 'Send').click()
    await expect(field).toHaveValue('')
    await sendMessage(desk, 'Take the night off')
    await expect(visibleText(amara, 'Take the night off')).toBeVisible()

    await button(desk, 'Change who gets this').click()
    await desk.getByRole('checkbox', { name: 'Amara Osei' }).click()
    await desk.getByRole('checkbox', { name: 'Luis Ferro' }).click()
    await button(desk, 'Done').click()
    await expect(visibleText(desk, /^To Luis Ferro$/)).toBeVisible()
    await sendMessage(desk, 'The gate code is 4471')

    await expect(visibleText(his, 'The gate code is 4471')).toBeVisible()
    await expect(visibleText(desk, /^To Amara Osei · /)).toHaveCount(3)

    await sendMessage(amara, 'Will I be paid?')
    await desk.reload()
    await expect(warning).toBeVisible()
    await sendMessage(desk, 'In full')
    expect(await getMessageBodies(luis, round.id)).toEqual([
        'The gate code is 4471',
    ])
    expect(await getMessageBodies(firm.guard, round.id)).toEqual([
        'I am at the hospital',
        'I will find cover',
        'How is your father?',
        'Take the night off',
        'Will I be paid?',
        'In full',
    ])
})

test("a message from an emergency goes to its guard alone, on a round that is now another's", async ({
    firm,
    open,
}) => {
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { round } = await planDepot(firm)
    await startRound(luis, await reassign(firm, round, luis))
    const { id } = await press(firm.guard, { roundId: round.id })

    const desk = await open(firm.operator, { address: `/alert/${id}` })
    await writeInEmergency(desk, 'Stay hidden')

    await expect
        .poll(() => getMessageBodies(firm.guard, round.id))
        .toEqual(['Stay hidden'])
    expect(await getMessageBodies(luis, round.id)).toEqual([])
})
