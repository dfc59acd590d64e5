import { expect, type Locator } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { banner, openDesk, pressSos } from './support/desk.ts'
import { button, heading } from './support/patrol.ts'
import { DESKTOP, PHONE, test } from './support/test.ts'

async function overlaps(one: Locator, other: Locator) {
    const [a, b] = await Promise.all([one.boundingBox(), other.boundingBox()])
    return (
        a.x < b.x + b.width &&
        b.x < a.x + a.width &&
        a.y < b.y + b.height &&
        b.y < a.y + a.height
    )
}

/** Stops a toast from running out, so that only a navigation can take it away. */
function holdToasts() {
    const start = globalThis.setTimeout
    globalThis.setTimeout = (run, delay, ...rest) =>
        start(run, delay === 4000 ? 400_000 : delay, ...rest)
}

for (const [device, viewport] of Object.entries({
    phone: PHONE,
    monitor: DESKTOP,
}))
    test(`on a ${device}, a toast lies over the title below the banner, and follows its own action only`, async ({
        firm,
        open,
    }) => {
        const { site } = await planDepot(firm, {
            checkpoints: { Gate: ['geo'] },
        })
        await pressSos(firm.guard)
        const page = await openDesk(open, firm.admin, {
            viewport,
            address: `/sites/${site.id}`,
            before: (fresh) => fresh.addInitScript(holdToasts),
        })
        const toast = page.getByText('Gate saved')
        const title = heading(page, device === 'phone' ? site.name : 'Sites')

        await button(page, /Gate Radius/).click()
        await button(page, 'Larger radius').click()
        await button(page, 'Save').click()

        await expect(button(page, /Gate Radius/)).toBeVisible()
        await expect.poll(() => overlaps(toast, title)).toBe(true)
        await expect.poll(() => overlaps(toast, banner(page))).toBe(false)

        await button(page, /Gate Radius/).click()
        await expect(button(page, 'Larger radius')).toBeVisible()
        await expect(toast).toBeHidden()
    })
