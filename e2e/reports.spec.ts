import { readFile } from 'node:fs/promises'
import { expect, type Page } from '@playwright/test'
import { DAY, HOUR } from '@wardline/domain/time/units'
import Papa from 'papaparse'
import { planDepot, uploadPhoto } from '../dev/server/fixtures/depot.ts'
import {
    reportOccurrence,
    skipVisit,
    startRound,
    submitRound,
    verifyVisit,
    walkRound,
} from '../dev/server/fixtures/roundSteps.ts'
import { exportPdf } from './support/pdf.ts'
import { test } from './support/test.ts'

async function exportCsv(page: Page, button: string, table: string) {
    await page.getByRole('button', { name: button }).click()
    const download = page.waitForEvent('download')
    await page.getByRole('dialog').getByRole('button', { name: table }).click()
    return readFile(await (await download).path(), 'utf8')
}

test(
    'one completed and one missed round are a completion of 50%, on screen and in the PDF',
    { tag: '@check-10' },
    async ({ firm, open, advanceClocks }) => {
        await walkRound(firm.guard, (await planDepot(firm)).round)
        await planDepot(firm, {
            site: { name: 'City Library' },
            plan: { name: 'Lock-up' },
        })
        await advanceClocks(2 * HOUR)
        const page = await open(firm.admin, { address: '/reports' })

        await page.getByRole('button', { name: 'Date range' }).click()
        await page.getByRole('radio', { name: 'Today' }).click()
        await expect(
            page.getByRole('button', { name: 'Completion: 50%' }),
        ).toBeVisible()

        const { pdf, text } = await exportPdf(page)
        expect(pdf.toString('latin1', 0, 5)).toBe('%PDF-')
        expect(text).toContain('Completion 50%')
        expect(text).toMatch(
            /Northgate Security.*All sites.*14 Jan 2027.*Europe\/London/,
        )

        await page
            .getByRole('button', { name: 'Missed checkpoints: 3' })
            .click()
        await expect(
            page.getByRole('heading', { name: 'Missed checkpoints', level: 1 }),
        ).toBeVisible()
        await page
            .getByRole('button', { name: /City Library.*Reception/ })
            .click()
        await expect(
            page.getByRole('heading', { name: 'Lock-up' }),
        ).toBeVisible()
        await expect(page.getByText('Alert: Missed round')).toBeVisible()
    },
)

test(
    'what people wrote stays text in the PDFs and the spreadsheets',
    { tag: '@reports' },
    async ({ firm, open }) => {
        const { guard } = firm
        const description =
            '=1+1 <script>alert(1)</script> "Жук", ñ\nsecond line'
        const { round } = await planDepot(firm, {
            site: { name: '<b>Θήβα</b> & Co' },
        })
        await startRound(guard, round)
        await verifyVisit(guard, round, 1)
        await skipVisit(guard, round, 2, { reason: '@SUM(A1:A9) flooded' })
        await verifyVisit(guard, round, 3)
        await reportOccurrence(guard, round, {
            description,
            severity: 'low',
            photoIds: [await uploadPhoto(guard, 'Fence', round.id)],
        })
        await submitRound(guard, round)
        const page = await open(firm.operator, { address: '/reports' })
        await expect(page.getByText('Completed with skips: 1')).toBeVisible()

        const report = await exportPdf(page)
        const csv = await exportCsv(
            page,
            'Export a table as CSV',
            'Occurrences',
        )
        await page.goto(`/record/${round.id}`)
        const record = await exportPdf(page)

        for (const { text } of [report, record]) {
            for (const written of [
                description.replace('\n', ' '),
                '@SUM(A1:A9) flooded',
                '<b>Θήβα</b> & Co',
                'Completed with skips',
            ])
                expect(text).toContain(written)
        }
        // The record adds the visit's photo and its reference.
        expect([report.photos, record.photos]).toEqual([1, 3])
        expect(csv).toMatch(/^\uFEFFTime,Time \(offset\),Site,/)
        expect(Papa.parse(csv, { header: true }).data).toMatchObject([
            {
                Site: '<b>Θήβα</b> & Co',
                Description: `'${description}`,
                Time: expect.stringMatching(/^2027-01-14 01:0\d:\d\d$/),
            },
        ])

        const inSpanish = await open(firm.admin, {
            address: '/reports',
            locale: 'es-ES',
        })
        expect(
            await exportCsv(
                inSpanish,
                'Exportar una tabla como CSV',
                'Puntos no visitados',
            ),
        ).toContain(`;Omitido;"'@SUM(A1:A9) flooded";`)
    },
)

test(
    'a long table repeats its header on each page, and a reversed range says so',
    { tag: '@reports' },
    async ({ firm, open, advanceClocks }) => {
        const times = Array.from(
            { length: 24 },
            (_, hour) => `${String(hour).padStart(2, '0')}:00`,
        )
        await planDepot(firm, {
            checkpoints: { Gate: ['geo'] },
            plan: {
                recurrence: {
                    type: 'daily',
                    weekdays: [1, 2, 3, 4, 5, 6, 7],
                    times,
                },
            },
        })
        await advanceClocks(4 * DAY)
        const page = await open(firm.operator, { address: '/reports' })
        await expect(
            page.getByRole('button', { name: 'Completion: 0%' }),
        ).toBeVisible()

        const { pages } = await exportPdf(page)
        const ofRounds = pages.slice(
            pages.findIndex((text) => text.includes('Rounds (96)')),
        )
        expect(ofRounds.length).toBeGreaterThan(1)
        for (const text of ofRounds) expect(text).toContain('Planned start')

        await page.getByRole('button', { name: 'Date range' }).click()
        await page.getByLabel('Until date').fill('2027-01-01')
        await expect(
            page.getByText('The range must end after it starts.'),
        ).toBeVisible()
    },
)
