import { expect } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { banner, openDesk, pressSos } from './support/desk.ts'
import { button, heading, openRound } from './support/patrol.ts'
import { DESKTOP, PHONE, setPhone, test } from './support/test.ts'
import { holdToasts, overlaps } from './support/toasts.ts'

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
            before: holdToasts,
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

for (const [input, leave] of Object.entries({
    'the keyboard': (page) => button(page, 'Back').press('Enter'),
    'the browser’s Back': (page) => page.goBack(),
}))
    test(`a toast goes when its page is left by ${input}`, async ({
        firm,
        open,
    }) => {
        const { round, site } = await planDepot(firm, {
            checkpoints: { Gate: ['geo'] },
        })
        const phone = await open(firm.guard, {
            phone: { point: site, permission: 'always' },
            before: holdToasts,
        })
        const toast = phone.getByText('Saved on this phone')
        await openRound(phone, round)
        await setPhone(phone, { airplane: true })
        await button(phone, 'Start round').click()
        await expect(toast).toBeVisible()

        await leave(phone)

        await expect(heading(phone, 'Rounds to do')).toBeVisible()
        await expect(toast).toBeHidden()
    })
