import { expect } from '@playwright/test'
import { DAY, HOUR, MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { acknowledge, getInbox } from '../../server/src/test/emergencies.ts'
import { INTERNAL, playBadRound, syncWalk } from '../support/record.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ testServer, firm, open }, inspect) => {
    const { round } = await playBadRound({ testServer, firm })
    const late = await planDepot(firm, { site: { name: 'Riverside Mill' } })
    await testServer.advance(2 * HOUR)
    await testServer.advance(DAY)
    const missed = (await getInbox(firm)).find(
        ({ site }) => site.id === late.site.id,
    )
    await acknowledge(firm.operator, missed)
    await syncWalk(
        firm.guard,
        late.round,
        late.round.scheduledStart + MINUTE,
        4 * MINUTE,
    )

    const page = await open(firm.operator, { address: `/record/${round.id}` })
    for (const [name, text] of [
        ['attempts', 'Round started'],
        ['changes', INTERNAL.deleted],
        ['emergency', INTERNAL.deskNote],
    ]) {
        await page
            .getByText(text)
            .evaluate((line) => line.scrollIntoView({ block: 'center' }))
        await inspect(page, name)
    }
    await page.goto(`/thread/${round.id}`)
    await expect(page.getByText('Message deleted')).toBeVisible()
    await inspect(page, 'deleted-message')
    await page.goto('/record/mistyped')
    await expect(page.getByText('This could not be found')).toBeVisible()
    await inspect(page, 'not-found')

    const inSpanish = await open(firm.admin, {
        address: `/record/${late.round.id}`,
        locale: 'es-ES',
    })
    await inSpanish
        .getByText('Desmentida por pruebas posteriores')
        .evaluate((mark) => mark.scrollIntoView())
    await inspect(inSpanish, 'disproved')
}
