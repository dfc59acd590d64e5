import { expect, type Locator } from '@playwright/test'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { startRound } from '../dev/server/fixtures/roundSteps.ts'
import { pressSos } from './support/desk.ts'
import { button, heading, openRound, visibleText } from './support/patrol.ts'
import { expectInSight } from './support/sight.ts'
import { PHONE, setPhone, test, zoomedInSpanish } from './support/test.ts'
import { holdToasts, overlaps } from './support/toasts.ts'

/** In view, and cut short neither by its own box nor by what scrolls it. */
async function expectWhole(text: Locator) {
    await expectInSight(text)
    await expect
        .poll(() =>
            text.evaluate((box) =>
                Math.max(
                    box.scrollWidth - box.clientWidth,
                    box.scrollHeight - box.clientHeight,
                ),
            ),
        )
        .toBeLessThan(2)
}

/** A main action's label may not lose even a pixel of its width. */
async function expectWholeLabel(control: Locator, text: string) {
    const label = control.getByText(text)
    await expectWhole(label)
    await expect(label).toBeInViewport({ ratio: 0.99 })
    await expect
        .poll(() => label.evaluate((box) => box.scrollWidth - box.clientWidth))
        .toBe(0)
}

test('at 200% and in Spanish, titles and buttons are whole', async ({
    firm,
    open,
    advanceClocks,
}) => {
    const name = 'Puerta del muelle de carga'
    const { round, checkpoints } = await planDepot(firm, {
        checkpoints: { [name]: ['geo'] },
    })
    await startRound(firm.guard, round)
    const phone = await open(firm.guard, {
        address: `/patrol/round/${round.id}`,
        phone: { point: checkpoints[0] },
        ...zoomedInSpanish(PHONE),
    })
    await expectWhole(heading(phone, round.name))
    await expectWholeLabel(button(phone, `Verificar ${name}`), name)

    await advanceClocks(10 * MINUTE)
    await expect(phone).toHaveURL('/patrol/welfare')
    await expectWhole(heading(phone, 'Comprobación'))
    await expectWhole(heading(phone, '¿Estás bien?'))
    await expectWholeLabel(button(phone, 'Estoy bien'), 'Estoy bien')
})

test('at 200%, notices scroll away, SOS stays, and a toast covers nothing', async ({
    firm,
    open,
}) => {
    const { round, site } = await planDepot(firm, {
        checkpoints: { Verja: ['geo'] },
    })
    const phone = await open(firm.guard, {
        phone: { point: site, permission: 'always' },
        before: holdToasts,
        ...zoomedInSpanish(PHONE),
    })
    await expectWhole(button(phone, 'SOS'))
    await expect
        .poll(() => overlaps(button(phone, 'SOS'), button(phone, 'Actualizar')))
        .toBe(false)
    await openRound(phone, round)
    await setPhone(phone, { airplane: true })
    const offline = visibleText(phone, /^Sin conexión/)
    await expect(offline).toBeInViewport()

    await button(phone, 'Iniciar ronda').click()

    const toast = visibleText(phone, 'Guardado en este teléfono')
    const content = phone.locator('[tabindex="0"]', {
        has: heading(phone, round.name),
    })
    await expectWhole(toast)
    await expect.poll(() => overlaps(toast, content)).toBe(false)
    await button(phone, 'Mensaje').scrollIntoViewIfNeeded()
    await expect(offline).not.toBeInViewport()
    for (const name of ['Mensaje', 'Verificar Verja', 'SOS'])
        await expectWhole(button(phone, name))
})

test('at 200%, an emergency shows each new message and warning whole', async ({
    firm,
    open,
}) => {
    const alert = await pressSos(firm.guard)
    const phone = await open(firm.guard, zoomedInSpanish(PHONE))
    await expect(phone).toHaveURL('/patrol/emergency')
    await expectWhole(heading(phone, 'Emergencia'))
    await expectWhole(visibleText(phone, 'No hay nadie en la central'))

    const body =
        'La policía llega en seis minutos. Quédate donde estás y no abras.'
    await firm.operator.call(conversationApi.send, {
        params: { emergencyId: alert.id },
        body: { ...firm.operator.newWrite(), body },
    })

    await expectWhole(visibleText(phone, body))
    await expectWhole(button(phone, 'Sí'))
    await expectWhole(button(phone, 'Llamar a emergencias'))

    await setPhone(phone, { airplane: true })
    await expectWhole(visibleText(phone, 'Sin conexión con la central'))
})

test('at 200%, five tabs leave the current one its whole label', async ({
    firm,
    open,
}) => {
    const page = await open(firm.operator, {
        address: '/messages',
        ...zoomedInSpanish(PHONE),
    })
    await expectWhole(
        page.getByRole('tab', { selected: true }).getByText('Mensajes'),
    )
    await expectWhole(page.getByRole('tab', { name: 'Informes' }))
    await expect(page.getByRole('tab')).toHaveCount(5)
})

test('at 200%, the menu and a field’s label are whole', async ({
    firm,
    open,
}) => {
    const phone = await open(firm.guard, zoomedInSpanish(PHONE))
    await button(phone, 'Abrir el menú').click()
    await expectWhole(button(phone, 'Temporizador'))

    await button(phone, 'Temporizador').click()
    await expect(heading(phone, 'Temporizador')).toBeVisible()
    const label = visibleText(phone, 'Qué vas a hacer')
    await label.scrollIntoViewIfNeeded()
    await expectWhole(label)
})
