import { expect, type Page } from '@playwright/test'
import { messagesApi } from '@wardline/domain/messages/api'
import { photosApi } from '@wardline/domain/photos/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import type { TestServer } from '../testing/testServer.ts'
import {
    beginVerifying,
    button,
    heading,
    visibleText,
    openRound,
    reportOccurrence,
    sendMessage,
    startRound,
    submitRound,
    verifyCheckpoint,
    walkOver,
} from './support/patrol.ts'
import { setPhone, test } from './support/test.ts'

function photoFiles(page: Page) {
    return page.evaluate(async () => {
        const files = await (await caches.open('wardline.photos')).keys()
        return files.map(({ url }) => /\/(taken|reference)-/.exec(url)?.[1])
    })
}

async function countRows({ db }: TestServer, table: 'attempts' | 'photos') {
    return (await db.selectFrom(table).select('id').execute()).length
}

async function reconnectOnSyncScreen(page: Page) {
    await button(page, /^\d+ waiting$/).click()
    await expect(heading(page, 'Sync')).toBeVisible()
    await setPhone(page, { airplane: false })
    await expect(visibleText(page, 'Everything is sent')).toBeVisible({
        timeout: 45_000,
    })
}

test(
    'two checkpoints verified in airplane mode reach the server exactly once, though a reply is lost',
    { tag: '@check-05' },
    async ({ testServer, firm, open }) => {
        const { round, checkpoints } = await planDepot(firm)
        const phone = await open(firm.guard)
        await startRound(phone, round)
        await setPhone(phone, { airplane: true })
        await beginVerifying(phone)
        await verifyCheckpoint(phone, checkpoints[0])
        await verifyCheckpoint(phone, checkpoints[1])
        expect(await countRows(testServer, 'attempts')).toBe(0)
        let attempts = 0
        await phone.route('**/visits', async (route) => {
            const response = await route.fetch()
            attempts += 1
            await (attempts === 1 ? route.abort() : route.fulfill({ response }))
        })

        await reconnectOnSyncScreen(phone)

        const { progress } = await firm.operator.call(roundsApi.read, {
            params: { roundId: round.id },
        })
        expect(progress).toEqual(['verified', 'verified', 'pending'])
        expect(attempts).toBe(3)
        expect(await countRows(testServer, 'attempts')).toBe(2)
    },
)

test(
    'a whole round with photos and no connection, reloaded halfway and synced after its window, is on the server once',
    { tag: '@offline' },
    async ({ testServer, firm, open, advanceClocks }) => {
        test.slow()
        const { round, checkpoints } = await planDepot(firm, {
            checkpoints: {
                'Main gate': ['nfc', 'photo'],
                Reception: ['geo'],
                'Loading dock': ['nfc', 'photo', 'geo'],
            },
        })
        const params = { roundId: round.id }
        const phone = await open(firm.guard)
        await expect
            .poll(() => photoFiles(phone))
            .toEqual(['reference', 'reference'])
        await expect
            .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
            .toContain(round.id)
        await setPhone(phone, { airplane: true })
        await advanceClocks(10 * MINUTE)
        await phone.reload()
        await expect(
            visibleText(phone, /^Offline · updated 1\d min ago$/),
        ).toBeVisible()

        await startRound(phone, round)
        await reportOccurrence(phone, {
            category: 'Damage',
            severity: 'Medium',
            description: 'The gate lamp is broken.',
            photos: 2,
        })
        await button(phone, 'Message').click()
        await sendMessage(phone, 'No signal down here')
        await button(phone, 'Back').click()
        await beginVerifying(phone)
        await verifyCheckpoint(phone, checkpoints[0])

        await phone.goto('/')
        await expect(visibleText(phone, '1/3')).toBeVisible()
        await openRound(phone, round)
        await beginVerifying(phone)
        for (const checkpoint of checkpoints.slice(1)) {
            await walkOver(phone, checkpoint, () => advanceClocks(3 * MINUTE))
            await verifyCheckpoint(phone, checkpoint)
        }
        await submitRound(phone)
        await advanceClocks(HOUR)
        await expect
            .poll(() => firm.operator.call(roundsApi.read, { params }))
            .toMatchObject({ status: 'missed' })

        await reconnectOnSyncScreen(phone)

        const synced = await firm.operator.call(roundsApi.read, { params })
        expect(synced).toMatchObject({
            status: 'completed',
            progress: ['verified', 'verified', 'verified'],
            occurrences: [{ description: 'The gate lamp is broken.' }],
        })
        expect(synced.endedAt).toBeLessThan(round.windowEnd)
        expect(synced.syncedLateAt).toBeGreaterThan(round.windowEnd)
        expect(synced.distanceM).toBeGreaterThan(180)
        const photoIds = [
            ...synced.visits.flatMap(({ attempt }) => attempt?.photoId ?? []),
            ...synced.occurrences[0].photoIds,
        ]
        expect(new Set(photoIds).size).toBe(4)
        for (const photoId of photoIds) {
            const jpeg = await firm.operator.call(photosApi.read, {
                params: { photoId },
                query: {},
            })
            expect(jpeg.length).toBeGreaterThan(1000)
        }
        const { messages } = await firm.operator.call(messagesApi.read, {
            params: { threadId: round.id },
            query: {},
        })
        expect(messages.items).toMatchObject([{ body: 'No signal down here' }])
        expect(await countRows(testServer, 'attempts')).toBe(3)
        expect(await countRows(testServer, 'photos')).toBe(2 + 4)
        expect(await photoFiles(phone)).not.toContain('taken')
    },
)
