import { expect } from '@playwright/test'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE } from '@wardline/domain/time/units'
import { planDepot, uploadPhoto } from '../../dev/server/fixtures/depot.ts'
import type { Actor } from '../../dev/server/fixtures/firm.ts'
import { startRound } from '../../dev/server/fixtures/roundSteps.ts'
import {
    button,
    visibleText,
    sendMessage,
    takePhoto,
} from '../support/patrol.ts'
import { PHONE, setPhone } from '../support/test.ts'
import type { Tour } from '../support/tour.ts'

function say(
    who: Actor,
    threadId: string,
    body: string,
    photoId: string | null = null,
) {
    return who.call(messagesApi.send, {
        params: { threadId },
        body: { ...who.newWrite(), body, photoId },
    })
}

export const tour: Tour = async ({ firm, open, advanceClocks }, inspect) => {
    const { guard, operator } = firm
    const desk = await open(operator, { address: '/messages' })
    await expect(visibleText(desk, 'No messages yet')).toBeVisible()
    await inspect(desk, '1-desk-empty')

    const colleague = await firm.addUser(
        'patroller',
        'Maximiliana Featherstonehaugh-Okonkwo',
    )
    const { round } = await planDepot(firm)
    const { round: other } = await planDepot(firm, {
        guard: colleague,
        site: { name: 'Royal Victoria Dock Logistics Park' },
        plan: { name: 'Cold stores and mezzanine offices' },
    })
    await startRound(guard, round)
    await startRound(colleague, other)
    const phone = await open(guard, { address: `/patrol/thread/${round.id}` })
    await expect(visibleText(phone, 'No messages yet')).toBeVisible()
    await inspect(phone, '2-thread-empty')
    await phone.goto('/patrol/messages')

    await say(
        colleague,
        other.id,
        'The lift is out of order, so I am taking the stairs and will be late on the mezzanine.',
    )
    await say(
        operator,
        round.id,
        'A delivery is expected at gate B at about half past one.',
    )
    await say(guard, round.id, 'On my way')
    await advanceClocks(3 * MINUTE)
    await say(
        guard,
        round.id,
        'The dock shutter is not fully down. Is anyone booked in?',
        await uploadPhoto(guard, 'Loading dock', round.id),
    )
    await say(
        firm.admin,
        round.id,
        'Nobody tonight. Please close it and log it.',
    )
    await expect(phone.getByRole('img', { name: /unread/ })).toBeVisible()
    await inspect(phone, '3-patroller-list')

    await phone.getByRole('button', { name: round.name }).click()
    await sendMessage(phone, 'Closed and locked.')
    await desk.getByRole('button', { name: guard.name }).click()
    await expect(visibleText(desk, /^Closed and locked/)).toBeVisible()
    await inspect(desk, '4-desk')

    await setPhone(phone, { airplane: true })
    await button(phone, 'All clear').click()
    await expect(visibleText(phone, /· Waiting to send/)).toBeVisible()
    await inspect(phone, '5-thread-offline')
    await button(phone, 'Edit or delete: All clear').click()
    await inspect(phone, '6-edit')

    const deskPhone = await open(operator, {
        address: `/thread/${round.id}`,
        viewport: PHONE,
    })
    await button(deskPhone, 'Add a photo').click()
    await takePhoto(deskPhone)
    await deskPhone
        .getByRole('textbox', { name: 'Message' })
        .fill('This is how the shutter should look once it is locked.')
    await inspect(deskPhone, '7-photo-attached')
    await setPhone(deskPhone, { airplane: true })
    await button(deskPhone, 'Send').click()
    await expect(visibleText(deskPhone, /cannot be reached/)).toBeVisible()
    await inspect(deskPhone, '8-not-sent')

    const { round: later } = await planDepot(firm, {
        site: { name: 'City Library' },
        plan: { name: 'Lock-up', assigneeIds: [guard.id, colleague.id] },
    })
    await say(operator, later.id, 'Which of you can take this one?')
    await say(guard, later.id, 'Not me. I am still at the depot.')
    await setPhone(phone, { airplane: false })
    await phone.goto(`/patrol/thread/${later.id}`)
    await expect(visibleText(phone, /^To the desk and/)).toBeVisible()
    await inspect(phone, '9-shared-round')

    await desk.goto(`/thread/${later.id}`)
    await expect(button(desk, 'Change who gets this')).toBeVisible()
    await desk
        .getByRole('textbox', { name: 'Message' })
        .fill('Stay where you are.')
    await operator.call(roundsApi.reassign, {
        params: { roundId: later.id },
        body: { assigneeIds: [colleague.id] },
    })
    await expect(visibleText(desk, /is no longer on this round/)).toBeVisible()
    await inspect(desk, '10-reassigned')
    await button(desk, 'Change who gets this').click()
    await inspect(desk, '11-recipients')
}
