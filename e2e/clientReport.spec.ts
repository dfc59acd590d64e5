import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { messagesApi } from '@wardline/domain/messages/api'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { scheduleApi } from '@wardline/domain/rounds/scheduleApi'
import { HOUR } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import {
    readWrongTag,
    reportOccurrence,
    startRound,
    walkRound,
} from '../dev/server/fixtures/roundSteps.ts'
import {
    lastNightAt,
    planNightShift,
    playBadNight,
    pressSosAt,
    resolveAlert,
    syncWalk,
} from './support/nightShift.ts'
import { exportPdf } from './support/pdf.ts'
import { test } from './support/test.ts'

const tagged = { tag: '@client-report' }

/** The PDF is left in the test's results folder, to be looked at. */
async function exportAndKeep(page: Page, button = 'Export PDF') {
    const printed = await exportPdf(page, button)
    await writeFile(test.info().outputPath(`${button}.pdf`), printed.pdf)
    return printed
}

test(
    'a quiet night is one page, with the last round of a shift that ends at 07:00',
    tagged,
    async ({ testServer, firm, open }) => {
        const times = ['19:00', '01:00', '07:00']
        const shift = await planNightShift({ testServer, firm }, { times })
        for (let left = times.length; left > 0; left -= 1)
            await syncWalk(firm.guard, await shift.nextRound())
        const page = await open(firm.admin, {
            address: lastNightAt(shift.site),
        })

        const { pages, text, proposedName } = await exportAndKeep(page)

        expect(pages).toHaveLength(1)
        expect(text).toMatch(
            /Harbour Depot: night report.*London time.*Completion 100% 3 of 3 rounds.*21 of 21.*Nothing to report/,
        )
        expect(text).toContain('Car park 19:21 01:21 07:21')
        expect(proposedName).toBe(
            'Harbour Depot night report, 14 Jan 2027 18.00 – 15 Jan 2027 07.00',
        )
        await expect(page).toHaveTitle('Wardline')

        const inSpanish = await open(firm.operator, {
            address: lastNightAt(shift.site),
            locale: 'es-ES',
        })
        const spanish = await exportAndKeep(inSpanish, 'Exportar PDF')
        expect(spanish.text).toMatch(
            /Hora de Londres.*3 de 3 rondas.*Sin novedad/,
        )
    },
)

test(
    'a bad night opens with what matters, and gives the time of each verification',
    tagged,
    async ({ testServer, firm, open }) => {
        const { site } = await playBadNight({ testServer, firm })
        const page = await open(firm.admin, { address: lastNightAt(site) })
        await expect(
            page.getByRole('row', { name: /^Loading dock/ }).getByRole('cell'),
        ).toHaveText(
            '22:12 23:12 00:12 Skipped¹ 02:12 Missed 04:12 05:12 06:12'.split(
                ' ',
            ),
        )

        const { pages, photos } = await exportAndKeep(page)
        const first = pages[0].replace(/\s+/g, ' ')
        expect(first).toMatch(
            /Completion 89% 8 of 9 rounds Checkpoints verified 55 of 63 Occurrences 2 Emergencies 1/,
        )
        expect(first).toMatch(
            /called for help near Loading dock.*a colleague arrived 01:3\d.*Intrusion near Loading dock.*1 round was missed Fri 15 Jan, 03:00.*Maintenance/,
        )
        expect(first).toContain(
            'Main gate 22:03 23:03 00:03 01:03 02:03 Missed 04:03 05:03 06:03',
        )
        expect(first).toMatch(
            /Taped off by the police.*The record arrived later: 06:0\d/,
        )
        expect(photos).toBe(2)

        const internal = await exportAndKeep(page, 'Internal copy')
        for (const text of internal.pages)
            expect(text).toContain('Internal copy')
        expect(internal.pages[0]).toMatch(/Emergencies \(1\).*hospital/s)
        expect(internal.text).toContain('on rounds that were started (1)')
        expect(internal.text.match(/Nobody started/g)).toHaveLength(1)
    },
)

test(
    "a marker in every internal field, and in another site, is nowhere in the client's copy",
    tagged,
    async ({ testServer, firm, open }) => {
        const { guard } = firm
        const operator = await firm.addUser('operator', 'Zzq Operator')
        const stranger = await firm.addUser('patroller', 'Zzq Zzqson')
        const depot = await planDepot(firm, {
            site: {
                instructions: 'zzq instructions',
                contacts: [
                    {
                        role: 'key_holder',
                        name: 'Zzq Holder',
                        number: '07700900456',
                    },
                ],
            },
        })
        const bank = await planDepot(firm, {
            guard: stranger,
            site: { name: 'Zzq Bank', lat: 52 },
            checkpoints: { 'Zzq vault': ['nfc'] },
            plan: { name: 'Zzq lock-up' },
        })
        const [gate] = depot.checkpoints
        const { round } = depot

        await startRound(stranger, bank.round)
        await reportOccurrence(stranger, bank.round, {
            description: 'zzq elsewhere',
        })
        await resolveAlert(operator, await pressSosAt(stranger, bank.site), {
            outcome: 'real',
            note: 'zzq robbery',
        })

        await startRound(guard, round)
        await readWrongTag(guard, round, 1, {
            tagUid: bank.checkpoints[0].nfcUid,
        })
        for (const author of [operator, guard])
            await author.call(messagesApi.send, {
                params: { threadId: round.id },
                body: {
                    ...author.newWrite(),
                    body: 'zzq message',
                    photoId: null,
                },
            })
        const {
            occurrences: [withdrawn],
        } = await reportOccurrence(guard, round, {
            description: 'zzq taken back',
        })
        await guard.call(occurrencesApi.remove, {
            params: { roundId: round.id, occurrenceId: withdrawn.id },
            body: guard.newWrite(),
        })
        for (const outcome of ['real', 'false_alarm', 'test']) {
            const alert = await pressSosAt(guard, gate, {
                roundId: round.id,
                note: 'zzq SOS note',
            })
            await operator.call(alertsApi.addNote, {
                params: { alertId: alert.id },
                body: { note: 'zzq desk note' },
            })
            await resolveAlert(operator, alert, {
                outcome,
                note: 'zzq hospital',
            })
        }
        await walkRound(guard, round)
        const offSite = await pressSosAt(guard, offsetPoint(gate, 762, 225))
        expect(offSite.site.id).toBe(depot.site.id)
        await resolveAlert(operator, offSite, {
            outcome: 'real',
            note: 'zzq bus stop',
        })
        const extra = await operator.call(scheduleApi.runNow, {
            body: {
                clientId: randomUUID(),
                planId: depot.plan.id,
                checkpointIds: [gate.id],
                patrollerId: stranger.id,
                message: 'zzq errand',
            },
        })
        await operator.call(scheduleApi.cancel, {
            params: { roundId: extra.id },
            body: { reason: 'zzq unpaid' },
        })
        await testServer.advance(2 * HOUR)

        const page = await open(firm.admin, {
            address: lastNightAt(depot.site),
        })
        const night = await exportAndKeep(page)
        const internal = await exportAndKeep(page, 'Internal copy')
        await page.goto(`/reports?period=month&siteId=${depot.site.id}`)
        const month = await exportPdf(page)
        await page.goto('/reports?period=lastNight')
        const allSites = await exportPdf(page)
        const sent = await fetch(
            `${testServer.url}${reportsApi.client.path}?from=2027-01-14T00:00&to=2027-01-15T00:00&siteId=${depot.site.id}`,
            {
                headers: { authorization: `Bearer ${operator.token}` },
            },
        )

        const uids = [gate, ...bank.checkpoints].map(({ nfcUid }) =>
            nfcUid.match(/\w\w/g).join('\\W?'),
        )
        const secret = new RegExp(['zzq', 'internal', ...uids].join('|'), 'i')
        for (const text of [night.text, month.text, await sent.text()]) {
            expect(text).toContain('Main gate')
            expect(text).not.toMatch(secret)
        }
        for (const { text } of [night, month])
            expect(text).toMatch(
                /Occurrences 0 Emergencies 1.*1 round was cancelled/,
            )
        expect(internal.text).toMatch(
            /False alarm: zzq hospital.*Withdrawn: .{0,60}zzq taken back.*zzq unpaid/,
        )
        expect(allSites.text).toMatch(/Internal copy.*Zzq Bank/)
    },
)

test(
    '100 checkpoints run over the pages under their heading',
    tagged,
    async ({ testServer, firm, open }) => {
        const names = Array.from(
            { length: 100 },
            (_, index) => `Door ${index + 1}`,
        )
        const shift = await planNightShift(
            { testServer, firm },
            { names, times: ['22:00', '02:00', '06:00'] },
        )
        await syncWalk(firm.guard, await shift.nextRound())
        await syncWalk(firm.guard, await shift.nextRound(), { upTo: 10 })
        await testServer.advance(5 * HOUR)
        const page = await open(firm.admin, {
            address: lastNightAt(shift.site),
        })

        await page
            .getByRole('button', { name: 'Show all 100 checkpoints' })
            .click()
        await expect(
            page.getByRole('row', { name: /^Door 100/ }).getByRole('cell'),
        ).toHaveText(['22:21', 'Missed', 'Missed'])
        const { pages, text } = await exportAndKeep(page)

        expect(text.match(/Door \d+ 22:\d\d/g)).toHaveLength(100)
        expect(pages.length).toBeLessThanOrEqual(3)
        for (const sheet of pages)
            expect(sheet).toMatch(/Round.*22:00.*02:00.*06:00/s)
    },
)

/** The 4th night is missed, the 10th is not finished, and the 21st has a skip. */
async function walkMonth(guard, shift) {
    const lapses = {
        10: { upTo: 1 },
        21: { skips: { 1: 'Flooded after the storm.' } },
    }
    for (let night = 1; night <= 31; night += 1) {
        const round = await shift.nextRound()
        if (night !== 4) await syncWalk(guard, round, lapses[night])
    }
}

test(
    'a month is summarised by day, and a missed round is one line',
    tagged,
    async ({ testServer, firm, open }) => {
        const shift = await planNightShift(
            { testServer, firm },
            { names: ['Main gate', 'Yard'], times: ['22:00'] },
        )
        await walkMonth(firm.guard, shift)
        const page = await open(await firm.addUser('admin', 'Noor Aziz'), {
            address: `/reports?from=2027-01-14T00:00&to=2027-02-14T00:00&siteId=${shift.site.id}`,
        })

        const { pages, text } = await exportAndKeep(page)

        expect(pages.length).toBeLessThanOrEqual(2)
        for (const line of [
            'Completion 94% 29 of 31 rounds',
            'Sat 16 Jan 1 of 1 – 2 of 2 Sun 17 Jan 0 of 1 1 0 of 2',
            'Sat 13 Feb 1 of 1',
            'Sun 17 Jan, 22:00 Night perimeter Missed Sat 23 Jan, 22:00 Night perimeter Incomplete Yard: Missed',
            'Main gate: Skipped “Flooded after the storm.”',
        ])
            expect(text).toContain(line)
    },
)
