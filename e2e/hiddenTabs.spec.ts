import { expect, type Locator, type Page } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { heading, visibleText } from './support/patrol.ts'
import { PHONE, test, zoomedInSpanish } from './support/test.ts'

const CHANGES = {
    'turns dark': (page: Page) => page.emulateMedia({ colorScheme: 'dark' }),
    'enlarges its text': (page: Page) =>
        page.setViewportSize(zoomedInSpanish(PHONE).viewport),
}

function readStyle(text: Locator) {
    return text.evaluate((element) => {
        const { color, fontSize, webkitLineClamp } = getComputedStyle(element)
        return { color, fontSize, webkitLineClamp }
    })
}

for (const [name, change] of Object.entries(CHANGES))
    test(`a tab that is hidden when the phone ${name} comes back as if newly opened`, async ({
        firm,
        open,
    }) => {
        const { round } = await planDepot(firm, {
            checkpoints: { Gate: ['geo'] },
        })
        const phone = await open(firm.guard)
        const card = visibleText(phone, round.name)
        const title = heading(phone, 'History')
        const cardBefore = await readStyle(card)
        await phone.getByRole('tab', { name: 'History' }).click()
        const titleBefore = await readStyle(title)

        await change(phone)
        await expect.poll(() => readStyle(title)).not.toEqual(titleBefore)
        await phone.getByRole('tab', { name: 'Rounds' }).click()
        await expect(phone).toHaveURL('/patrol')
        const cardAfter = await readStyle(card)
        await phone.reload()

        expect(cardAfter).not.toEqual(cardBefore)
        expect(cardAfter).toEqual(await readStyle(card))
    })
