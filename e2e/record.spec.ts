import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { expect, type Page } from '@playwright/test'
import { DAY, HOUR, MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { createFirm } from '../dev/server/fixtures/firm.ts'
import {
    getCheckpoint,
    startRound,
    verifyVisit,
    walkTo,
} from '../dev/server/fixtures/roundSteps.ts'
import {
    acknowledge,
    getInbox,
    resolve,
} from '../server/src/test/emergencies.ts'
import { sendMessage } from '../server/src/test/messages.ts'
import { pressSos } from './support/desk.ts'
import { exportPdf } from './support/pdf.ts'
import { INTERNAL, playBadRound, syncWalk } from './support/record.ts'
import { NIGHT, test } from './support/test.ts'

const RECORD = { tag: '@record' }

/** Keeps the file with the test's results, to be looked at. */
async function readCopy(page: Page, button: string) {
    const copy = await exportPdf(page, button)
    await writeFile(test.info().outputPath(`${button}.pdf`), copy.pdf)
    return copy
}

/** On screen, and in the internal copy. Gives back that copy's text. */
async function expectOnRecord(page: Page, lines: (string | RegExp)[]) {
    for (const line of lines)
        await expect(page.getByText(line).first()).toBeVisible()
    const { text } = await readCopy(page, 'Internal copy')
    for (const line of lines) expect.soft(text).toMatch(line)
    return text
}

test(
    "the client's copy of a round holds nothing internal, and nothing of another site",
    RECORD,
    async ({ testServer, firm, open }) => {
        const { round, tagUids } = await playBadRound(
            { testServer, firm },
            { withOtherEmergencies: true },
        )
        const page = await open(firm.operator, {
            address: `/record/${round.id}`,
        })

        const client = await readCopy(page, 'Export PDF')
        const internal = await readCopy(page, 'Internal copy')

        const { instructions, contact, otherSite, ...onRecord } = INTERNAL
        const markers = [
            ...Object.values(onRecord),
            ...tagUids,
            'Internal copy',
            'false alarm',
            'as a test',
            'Wrong tag',
            firm.operator.name,
        ]
        for (const marker of markers)
            expect.soft(internal.text).toContain(marker)
        for (const marker of [...markers, instructions, contact, otherSite])
            expect.soft(client.text).not.toContain(marker)
        expect([client.photos, internal.photos]).toEqual([2, 3])
        expect(client.text.match(/called for help( near \w+)?/g)).toEqual([
            'called for help near Reception',
        ])
        for (const told of [
            /01:\d\d:\d\d Main gate verified Proved by: tag/,
            'Back fence skipped Taped off by the police',
            'The second floodlight is out.',
            /answered in \d\d s/i,
        ])
            expect.soft(client.text).toMatch(told)
    },
)

test(
    'the record has every press and answer, each change and withdrawal, and where attempts were made',
    RECORD,
    async ({ testServer, firm, open }) => {
        const { round } = await playBadRound({ testServer, firm })
        const page = await open(firm.operator, {
            address: `/record/${round.id}`,
        })

        const text = await expectOnRecord(page, [
            /2 calls for help · First answered in \d\d s/,
            'SOS pressed again',
            INTERNAL.deskNote,
            INTERNAL.order,
            /Before the edit \(01:\d\d\): “The shutter looks fine”/,
            /Deleted: 01:\d\d/,
            /Withdrawn by its author: 01:\d\d/,
            'Out of range · 90 m west of the checkpoint',
            '70 m south of the checkpoint',
            /Failed, 01:\d\d/,
            /Skipped, 01:\d\d/,
        ])
        expect(text).toMatch(
            /SOS pressed Two men.*Acknowledged by.*I am hiding.*Desk note.*SOS pressed again They have.*Acknowledged by.*Police dialled.*as a real incident Taken to hospital/,
        )
        expect(text).toMatch(
            /Intrusion · High Withdrawn.*Alert: Serious occurrence Withdrawn/,
        )
        expect(text).toMatch(/\d0 m N/)
        const emergency = page
            .getByRole('listitem')
            .filter({ hasText: 'Alert: Emergency' })
        await expect(
            emergency.getByText('Acknowledged by Tomas Reid'),
        ).toHaveCount(2)
        await expect(
            page.getByRole('listitem').getByText(INTERNAL.conversation),
        ).toHaveCount(1)
        const map = page.getByRole('group', { name: 'Map' })
        await expect(
            map.getByRole('img', {
                name: /^Failed attempt at|^Back fence skipped/,
            }),
        ).toHaveCount(3)
        await expect(map.getByText(/^\d+ m$/)).toBeVisible()
    },
)

test(
    'an alert that was answered days later has that date, and says so once a late sync disproves it',
    RECORD,
    async ({ testServer, firm, open }) => {
        const { guard, operator } = firm
        const { round } = await planDepot(firm, {
            checkpoints: { Gate: ['nfc'] },
        })
        await testServer.advance(2 * HOUR)
        await testServer.advance(2 * DAY + 6 * HOUR)
        const page = await open(operator, { address: `/record/${round.id}` })
        await expect(page.getByText(/^Nobody started/)).toBeVisible()

        const [missed] = await getInbox(firm)
        await resolve(operator, await acknowledge(operator, missed), 'No show.')
        await expect(page.getByText('No show.')).toBeVisible()
        await sendMessage(guard, round.id, 'I had no signal')
        await expect(
            page.getByText('I had no signal', { exact: true }),
        ).toBeVisible()
        await syncWalk(guard, round, NIGHT + 5 * MINUTE, MINUTE)

        await expect(page.getByText('Completed', { exact: true })).toHaveCount(
            2,
        )
        const text = await expectOnRecord(page, [
            'Disproved by later evidence',
            'The round was started in time, and synced late.',
            /Synced late: received Sat 16 Jan, 09:0\d/,
        ])
        expect(text).toMatch(
            /Sat 16 Jan, 09:0\d:\d\d Acknowledged by Tomas Reid/,
        )
        expect(text).not.toContain('Nobody started')
        await expect(page.getByText(/^Nobody started/)).toBeHidden()

        await page.goto(`/alert/${missed.id}`)
        expect((await readCopy(page, 'Incident report')).text).toContain(
            'Disproved by later evidence',
        )
    },
)

test(
    'a round whose phone fell silent gives its last activity, and its alert what later evidence left',
    RECORD,
    async ({ testServer, firm, open }) => {
        const { guard } = firm
        const { round } = await planDepot(firm)
        await startRound(guard, round)
        await testServer.advance(2 * HOUR)
        await verifyVisit(guard, round, 1, guard.newWrite(NIGHT + 6 * MINUTE))
        const page = await open(firm.operator, {
            address: `/record/${round.id}`,
        })

        await expect(
            page.getByRole('group', { name: 'Last activity: 01:06' }),
        ).toBeVisible()
        const text = await expectOnRecord(page, [
            'The window closed before the round was submitted. Last activity: 01:06',
            'Later evidence leaves 2 of 3 missed',
        ])
        expect(text).not.toContain('Duration')
    },
)

test(
    'a walk across the autumn clock change shows its offsets',
    RECORD,
    async ({ testServer, open }) => {
        const startAt = Date.parse('2027-10-31T01:45+01:00')
        await testServer.advance(startAt - MINUTE - testServer.clock.now())
        const firm = await createFirm(testServer)
        const { round } = await planDepot(firm, { startAt })
        await testServer.advance(30 * MINUTE)
        await syncWalk(firm.guard, round, startAt, 7 * MINUTE)
        const page = await open(firm.operator, {
            address: `/record/${round.id}`,
        })

        const text = await expectOnRecord(page, [
            '01:45:00 UTC+01:00',
            '01:13:00 UTC+00:00',
            '01:45 UTC+01:00 – 01:45 UTC+00:00',
        ])
        expect(text).toContain('Duration 28 min')
    },
)

test(
    'an incident report keeps the first note and path after a further press off the round',
    RECORD,
    async ({ testServer, firm, open }) => {
        const { guard } = firm
        const { round } = await planDepot(firm)
        await startRound(guard, round)
        for (const seq of [1, 2]) {
            await testServer.advance(MINUTE)
            await walkTo(guard, round, seq)
        }
        const from = getCheckpoint(round, 2)
        const alert = await pressSos(guard, {
            roundId: round.id,
            from,
            note: INTERNAL.pressNote,
        })
        await testServer.advance(2 * HOUR)
        expect(await pressSos(guard, { from })).toMatchObject({
            id: alert.id,
            round: null,
        })
        const page = await open(firm.operator, {
            address: `/alert/${alert.id}`,
        })

        expect((await readCopy(page, 'Incident report')).text).toMatch(
            /“Two men with a crowbar”.*Amara Osei, before the alert/,
        )
    },
)

for (const [who, path] of [
    ['operator', 'record'],
    ['operator', 'round'],
    ['operator', 'alert'],
    ['operator', 'thread'],
    ['admin', 'sites'],
    ['admin', 'plans'],
    ['guard', 'patrol/round'],
] as const)
    test(
        `a mistyped or unknown address under /${path} says that it was not found`,
        RECORD,
        async ({ firm, open }) => {
            const page = await open(firm[who], {
                address: `/${path}/4f1c-mistyped`,
            })
            const notFound = page.getByText('This could not be found', {
                exact: true,
            })
            await expect(notFound).toBeVisible()
            await page.goto(`/${path}/${randomUUID()}`)
            await expect(notFound).toBeVisible()
            await expect(
                page.getByRole('button', { name: 'Retry' }),
            ).toBeHidden()
        },
    )
