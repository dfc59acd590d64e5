import { expect } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { startRound } from '../dev/server/fixtures/roundSteps.ts'
import { findChromium } from '../testing/chromium.ts'
import { button } from './support/patrol.ts'
import { test } from './support/test.ts'

const chromium = findChromium()
test.use({
    launchOptions: {
        ...chromium,
        args: [
            ...chromium.args,
            '--use-fake-device-for-media-stream=device-count=0',
        ],
    },
})

test('a desk with no webcam is told so, and is not sent to its settings', async ({
    firm,
    open,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    const desk = await open(firm.operator, {
        address: `/thread/${round.id}`,
        phone: { sensors: 'browser' },
    })

    await button(desk, 'Add a photo').click()

    const camera = desk.getByRole('dialog')
    await expect(camera).toContainText('No camera was found')
    await expect(camera).not.toContainText('settings')
    await expect(button(desk, 'Retry')).toBeVisible()
})
