import { expect, type Page } from '@playwright/test'
import { sitesApi } from '@wardline/domain/sites/api'
import { HOUR } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { lastNightAt, syncWalk } from './support/nightShift.ts'
import { exportPdf } from './support/pdf.ts'
import { test } from './support/test.ts'

const tagged = { tag: '@client-report' }
const button = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name })

test(
    'after each export one press goes on to the next site, and neither a reload nor the desk loses the place',
    tagged,
    async ({ firm, open }) => {
        const sites = []
        for (const name of ['Annex', 'Bakery', 'Bakery', 'Cinema'])
            sites.push(
                (
                    await planDepot(firm, {
                        site: { name },
                        checkpoints: { Gate: ['geo'] },
                    })
                ).site,
            )
        await firm.admin.call(sitesApi.remove, {
            params: { siteId: sites[1].id },
        })
        const page = await open(firm.operator, {
            address: lastNightAt(sites[2]),
        })

        await exportPdf(page)
        await button(page, 'Next: Cinema').click()
        await expect(page).toHaveURL(new RegExp(sites[3].id))
        await page.reload()
        await exportPdf(page, 'Internal copy')
        await expect(page.getByText('Sites exported')).toBeHidden()
        await page.getByRole('tab', { name: 'Desk' }).click()
        await expect(page).not.toHaveURL(/reports/)
        await page.getByRole('tab', { name: 'Reports' }).click()
        await expect(page).toHaveURL(new RegExp(sites[3].id))
        expect((await exportPdf(page)).text).toContain('Cinema: night report')

        await button(page, 'Site: Cinema').click()
        await expect(page.getByRole('radio')).toHaveText([
            /All sites$/,
            /Annex$/,
            /Bakery.?Exported$/u,
            /Cinema.?Exported$/u,
            /Bakery \(deleted 14 Jan 2027\)$/,
        ])
        await button(page, /^Cancel$/).click()
        await button(page, 'Next: Annex').click()
        await exportPdf(page)
        await expect(page.getByText('Sites exported: 3 of 3')).toBeVisible()
        await expect(button(page, 'Next:')).toBeHidden()

        await button(page, 'Earlier').click()
        await expect(
            page.getByText('12 Jan 18:00 – 13 Jan 06:00'),
        ).toBeVisible()
        await expect(page.getByText('Sites exported')).toBeHidden()
    },
)

test(
    'an address that is not understood exports nothing',
    tagged,
    async ({ firm, open }) => {
        const page = await open(firm.operator, {
            address: lastNightAt({ id: 'mistyped' }),
        })

        await expect(
            page.getByText('This address names no report'),
        ).toBeVisible()
        await expect(button(page, 'Export PDF')).toBeHidden()
        await button(page, 'Clear the filters').click()
        await expect(button(page, 'Site: All sites')).toBeVisible()
    },
)

test(
    'a late sync reaches the open report, and its rows name their filters',
    tagged,
    async ({ testServer, firm, open }) => {
        const { site, round } = await planDepot(firm)
        await testServer.advance(2 * HOUR)
        const page = await open(firm.operator, {
            address: `${lastNightAt(site)}&patrollerId=${firm.guard.id}`,
        })
        await expect(button(page, 'Completion: 0%')).toBeVisible()
        await expect(
            page.getByRole('row', { name: 'All checkpoints Missed' }),
        ).toBeVisible()

        await syncWalk(firm.guard, round)

        await expect(
            page.getByRole('row', { name: 'Main gate 01:07' }),
        ).toBeVisible()
        await button(page, 'Completion: 100%').click()
        await expect(
            page.getByText(
                '13 Jan 2027 18:00 – 14 Jan 2027 06:00 · Harbour Depot · Amara Osei',
            ),
        ).toBeVisible()
        await page
            .getByRole('table', { name: 'Rounds' })
            .getByText('Synced late')
            .click()
        await expect(page).toHaveURL(`/record/${round.id}`)
        await page.getByRole('tab', { name: 'Reports' }).click()
        await expect(button(page, 'Site: Harbour Depot')).toBeVisible()
    },
)

test(
    'a range includes both its dates, and a long file name keeps them',
    tagged,
    async ({ firm, open }) => {
        const name = 'Riverside Industrial Estate and Distribution Centre'
        const { site } = await planDepot(firm, { site: { name } })
        const page = await open(firm.operator, { address: lastNightAt(site) })

        for (const [from, until, shown] of [
            ['2026-12-05', '2026-12-05', /^Sat,? 5 Dec 2026$/],
            ['2026-12-01', '2026-12-31', /^December 2026$/],
        ] as const) {
            await button(page, 'Date range').click()
            await page.getByLabel('From date').fill(from)
            await page.getByLabel('Until date').fill(until)
            await button(page, 'Show report').click()
            await expect(page.getByText(shown)).toBeVisible()
        }

        await button(page, 'Export a table as CSV').click()
        const download = page.waitForEvent('download')
        await button(page, 'Missed and skipped checkpoints').click()
        expect((await download).suggestedFilename()).toBe(
            `Missed and skipped checkpoints, ${name}, December 2026.csv`,
        )
    },
)

/** The words on screen that are broken over two lines. */
function findBrokenWords(page: Page) {
    return page.evaluate(() => {
        const broken = []
        const walker = document.createTreeWalker(
            document.body,
            NodeFilter.SHOW_TEXT,
        )
        while (walker.nextNode()) {
            for (const {
                0: word,
                index,
            } of walker.currentNode.textContent.matchAll(/\p{L}+/gu)) {
                const range = document.createRange()
                range.setStart(walker.currentNode, index)
                range.setEnd(walker.currentNode, index + word.length)
                if (
                    new Set(
                        Array.from(range.getClientRects(), ({ top }) => top),
                    ).size > 1
                )
                    broken.push(word)
            }
        }
        return broken
    })
}

test(
    'at 200% on a phone, no word of the figures or the missed list is broken',
    tagged,
    async ({ testServer, firm, open }) => {
        const { site } = await planDepot(firm)
        await testServer.advance(2 * HOUR)
        const page = await open(firm.operator, {
            address: lastNightAt(site),
            viewport: { width: 195, height: 422 },
        })

        await expect(page.getByText('All checkpoints')).toBeVisible()
        await expect.poll(() => findBrokenWords(page)).toEqual([])
        await button(page, 'Missed checkpoints: 3').click()
        await expect(button(page, /^Reception.*Harbour Depot/)).toBeVisible()
        await expect.poll(() => findBrokenWords(page)).toEqual([])
    },
)
