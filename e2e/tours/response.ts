import { expect } from '@playwright/test'
import { playBusyNight } from '../support/busyNight.ts'
import {
    acknowledgeButton,
    banner,
    openDesk,
    pressSos,
} from '../support/desk.ts'
import { button, heading, visibleText } from '../support/patrol.ts'
import {
    addDeskNote,
    beginResolving,
    chooseMode,
    logItem,
    resolveButton,
    writeInEmergency,
} from '../support/response.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async (fixtures, inspect) => {
    const { firm, open } = fixtures
    const { perimeter, sosPoint, sendPositions } = await playBusyNight(fixtures)
    const desk = await openDesk(open, firm.operator)
    await sendPositions()
    const { id } = await pressSos(firm.guard, {
        roundId: perimeter.round.id,
        from: sosPoint,
        note: 'Two people forcing the dock door',
    })
    const guard = await open(firm.guard, { phone: { point: sosPoint } })
    await expect(heading(guard, 'Help requested')).toBeVisible()
    await writeInEmergency(guard, 'I am hiding and cannot talk')
    await expect(banner(desk)).toContainText('I am hiding')
    await inspect(guard, 'conversation-unanswered')
    await inspect(desk, 'workspace-new-message')

    await acknowledgeButton(desk).click()
    await button(desk, 'Are you hurt?').click()
    await expect(logItem(guard, 'Are you hurt?')).toBeVisible()
    await button(guard, 'No').click()
    await expect(logItem(desk, 'No')).toBeVisible()
    await addDeskNote(desk, 'Police reference 4482. A car is 6 minutes out.')
    const advice = 'Police are 6 minutes away. Stay where you are.'
    await writeInEmergency(desk, advice)
    await expect(logItem(desk, advice)).toContainText('Seen')
    await inspect(guard, 'conversation')
    await inspect(desk, 'workspace')

    await desk.goto(`/alert/${id}`)
    await (await chooseMode(desk, 'note')).fill('Key holder informed')
    await inspect(desk, 'workspace-desk-note')

    await beginResolving(desk, 'Police attended and the dock is secure.')
    await desk.getByRole('radio', { name: 'Real incident' }).click()
    await writeInEmergency(guard, 'One of them is still inside')
    await expect(desk.getByRole('dialog')).toContainText('still inside')
    await inspect(desk, 'resolve-with-outcome')
    await resolveButton(desk).click()
    await expect(visibleText(desk, 'is already resolved')).toBeVisible()
    await inspect(desk, 'message-after-resolution')
}
