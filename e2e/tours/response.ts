import { expect } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { setSupervisor } from '../../server/src/test/calls.ts'
import {
    answerRequest,
    askToHelp,
    sharePosition,
} from '../../server/src/test/help.ts'
import { playBusyNight } from '../support/busyNight.ts'
import { dialContact } from '../support/calls.ts'
import { acknowledgeButton, banner, openDesk } from '../support/desk.ts'
import { button, visibleText } from '../support/patrol.ts'
import {
    addDeskNote,
    beginResolving,
    chooseMode,
    logItem,
    resolveButton,
    writeInEmergency,
} from '../support/response.ts'
import { sendByKeyboard } from '../support/sos.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async (fixtures, inspect) => {
    const { firm, open } = fixtures
    const { perimeter, sosPoint, sendPositions } = await playBusyNight(fixtures)
    await setSupervisor(firm.admin)
    const { alerts } = await firm.admin.call(alertsApi.current)
    await firm.admin.call(alertsApi.acknowledgeSeveral, {
        body: { alertIds: alerts.map(({ id }) => id) },
    })
    const desk = await openDesk(open, firm.operator)
    const guard = await open(firm.guard, { phone: { point: sosPoint } })
    await expect(visibleText(guard, perimeter.round.name).first()).toBeVisible()
    await sendPositions()
    await button(guard, 'SOS').press('Enter')
    await guard.getByRole('textbox').fill('Two people forcing the dock door')
    await sendByKeyboard(guard)
    await writeInEmergency(guard, 'I am hiding and cannot talk')
    await expect(banner(desk)).toContainText('I am hiding')
    await inspect(guard, 'conversation-unanswered')

    await acknowledgeButton(desk).click()
    await button(desk, 'Are you hurt?').click()
    await expect(logItem(guard, 'Are you hurt?')).toBeVisible()
    await button(guard, 'No').click()
    await expect(logItem(desk, 'No')).toBeVisible()
    const [alert] = (await firm.guard.call(alertsApi.current)).alerts
    const helper = await firm.addUser('patroller', 'Noor Haddad')
    const request = await askToHelp(firm.operator, alert, helper)
    await answerRequest(helper, request, 'on_the_way')
    await sharePosition(helper, request, offsetPoint(sosPoint, 240, 200))
    await expect(visibleText(guard, '240 m away')).toBeVisible()
    await dialContact(desk, 'Police')
    await addDeskNote(desk, 'Police reference 4482. A car is 6 minutes out.')
    const advice = 'Police are 6 minutes away. Stay where you are.'
    await writeInEmergency(desk, advice)
    await expect(logItem(desk, advice)).toContainText('Seen')
    await inspect(guard, 'conversation')
    await inspect(desk, 'workspace')

    await desk.goto(`/alert/${alert.id}`)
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
