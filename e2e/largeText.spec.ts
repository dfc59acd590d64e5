import { expect, type Locator } from '@playwright/test'
import { MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { startRound } from '../dev/server/fixtures/roundSteps.ts'
import { button, heading } from './support/patrol.ts'
import { PHONE, test } from './support/test.ts'

async function expectWholeLabel(control: Locator, text: string) {
    const label = control.getByText(text)
    await expect(label).toBeInViewport({ ratio: 0.99 })
    await expect
        .poll(() =>
            label.evaluate(
                ({ scrollWidth, clientWidth }) => scrollWidth - clientWidth,
            ),
        )
        .toBe(0)
}

test('at 200% and in Spanish, a button shows its whole label', async ({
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
        viewport: { width: PHONE.width / 2, height: PHONE.height / 2 },
        locale: 'es-ES',
    })
    await expectWholeLabel(button(phone, `Verificar ${name}`), name)

    await advanceClocks(10 * MINUTE)
    await expect(heading(phone, '¿Estás bien?')).toBeVisible()
    await expectWholeLabel(button(phone, 'Estoy bien'), 'Estoy bien')
})
