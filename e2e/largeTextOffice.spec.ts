import { expect, type Locator } from '@playwright/test'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { HARBOUR_DEPOT, planDepot } from '../dev/server/fixtures/depot.ts'
import { startRound } from '../dev/server/fixtures/roundSteps.ts'
import { pressSos } from './support/desk.ts'
import { button, heading } from './support/patrol.ts'
import { logItem } from './support/response.ts'
import { expectInSight } from './support/sight.ts'
import { DESKTOP, PHONE, test, zoomedInSpanish } from './support/test.ts'

const heightOf = (part: Locator) => async () =>
    (await part.boundingBox())?.height

test('on a phone at 200%, an operator answers an emergency and reads the patroller', async ({
    firm,
    open,
}) => {
    const { round } = await planDepot(firm, { checkpoints: { Verja: ['geo'] } })
    await startRound(firm.guard, round)
    const press = { from: HARBOUR_DEPOT, roundId: round.id }
    const { id } = await pressSos(firm.guard, press)
    await pressSos(firm.guard, press)
    const desk = await open(firm.operator, zoomedInSpanish(PHONE))

    const acknowledge = button(desk, /^Atender la emergencia/)
    await expectInSight(acknowledge)
    await expectInSight(button(desk, 'Activar sonido'))
    await desk.keyboard.press('Shift')
    await expect(button(desk, 'Activar sonido')).toBeHidden()
    await acknowledge.click()
    await expect.poll(heightOf(heading(desk, firm.guard.name))).toBeLessThan(30)
    await expectInSight(button(desk, /Llamar$/))

    const body = 'No puedo hablar'
    await firm.guard.call(conversationApi.send, {
        params: { emergencyId: id },
        body: { ...firm.guard.newWrite(), body },
    })
    await desk.getByRole('tab', { name: 'Registro' }).click()
    await expectInSight(logItem(desk, body))
    await expectInSight(desk.getByRole('textbox', { name: 'Escribe a' }))
})

test('on a monitor at 200%, a map is neither a sliver nor in front of the alerts', async ({
    firm,
    open,
}) => {
    const { site } = await planDepot(firm, { checkpoints: { Verja: ['geo'] } })
    const page = await open(firm.admin, {
        address: `/sites/${site.id}`,
        ...zoomedInSpanish(DESKTOP),
    })
    await expect
        .poll(heightOf(page.getByLabel('Mapa', { exact: true })))
        .toBeGreaterThan(160)

    await page.keyboard.press('Shift')
    await expect(button(page, 'Activar sonido')).toBeHidden()
    await button(page, 'Atrás').click()
    await expectInSight(page.getByText('Todo en orden'))
})
