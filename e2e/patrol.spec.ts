import { expect } from '@playwright/test'
import { offsetPoint } from '@wardline/domain/geo/distance'
import {
    PHOTO_LONG_EDGE_PX,
    MAX_PHOTO_BYTES,
    photosApi,
} from '@wardline/domain/photos/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import sharp from 'sharp'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import type { Firm } from '../dev/server/fixtures/firm.ts'
import { UNKNOWN_TAG_UID } from '../dev/server/fixtures/roundSteps.ts'
import {
    beginVerifying,
    button,
    giveReason,
    heading,
    visibleText,
    openRound,
    reportOccurrence,
    skipCheckpoint,
    standAt,
    startRound,
    submitRound,
    verifyCheckpoint,
    walkOver,
} from './support/patrol.ts'
import { setPhone, test } from './support/test.ts'

function stored({ operator }: Firm, { id }: Round) {
    return operator.call(roundsApi.read, { params: { roundId: id } })
}

async function storedOnceCompleted(firm: Firm, round: Round) {
    await expect
        .poll(async () => (await stored(firm, round)).status)
        .toBe('completed')
    return stored(firm, round)
}

test('a patroller walks a round from Start to Submit, and the server has all its evidence', async ({
    firm,
    open,
    advanceClocks,
}) => {
    const { round, checkpoints } = await planDepot(firm, {
        checkpoints: {
            'Main gate': ['nfc'],
            Reception: ['geo'],
            'Fuel store': ['photo'],
            'Loading dock': ['nfc', 'photo', 'geo'],
        },
    })
    const page = await open(firm.guard, { phone: { point: checkpoints[0] } })

    await startRound(page, round)
    await beginVerifying(page)
    for (const [index, checkpoint] of checkpoints.entries()) {
        await walkOver(page, checkpoint, () => advanceClocks(2 * MINUTE))
        await verifyCheckpoint(page, checkpoint)
        // A clock that jumps with a request in flight would look like a phone's clock error.
        await expect
            .poll(async () => (await stored(firm, round)).progress[index])
            .toBe('verified')
    }
    await expect(page.getByRole('group', { name: 'Verified: 4' })).toBeVisible()
    await submitRound(page)

    const { visits, distanceM, patroller } = await storedOnceCompleted(
        firm,
        round,
    )
    expect(patroller?.id).toBe(firm.guard.id)
    // Three legs of 99.5 m.
    expect(Math.abs(distanceM - 298)).toBeLessThan(15)
    await expect(
        page.getByRole('group', { name: `Distance: ${distanceM} m` }),
    ).toBeVisible()
    expect(visits.map(({ attempt }) => attempt)).toMatchObject([
        { outcome: 'verified', tagUid: checkpoints[0].nfcUid, photoId: null },
        {
            outcome: 'verified',
            tagUid: null,
            distanceM: 0,
            position: { accuracyM: 8 },
        },
        { outcome: 'verified', tagUid: null, photoId: expect.any(String) },
        {
            outcome: 'verified',
            tagUid: checkpoints[3].nfcUid,
            photoId: expect.any(String),
            distanceM: 0,
        },
    ])
    const photo = await firm.operator.call(photosApi.read, {
        params: { photoId: visits[3].attempt!.photoId! },
        query: { copy: 'original' },
    })
    const { width, height } = await sharp(photo).metadata()
    expect(Math.max(width, height)).toBe(PHOTO_LONG_EDGE_PX)
    expect(photo.byteLength).toBeLessThan(MAX_PHOTO_BYTES)

    await button(page, 'Back to rounds').click()
    await expect(page.getByRole('button', { name: round.name })).toContainText(
        /Completed.*4\/4/,
    )
})

test('Submit asks for a reason for each checkpoint that was passed by', async ({
    firm,
    open,
}) => {
    const { round, checkpoints } = await planDepot(firm)
    const [gate, reception, dock] = checkpoints
    const page = await open(firm.guard)
    await startRound(page, round)

    await page.getByRole('button', { name: dock.name }).click()
    await verifyCheckpoint(page, dock)
    await button(page, 'Submit round').click()
    await giveReason(page, gate, 'The gate is being welded')
    await giveReason(page, reception, 'Cleaners have locked it')

    await expect(heading(page, 'Completed with skips')).toBeVisible()
    const { visits } = await storedOnceCompleted(firm, round)
    expect(visits.map(({ attempt }) => attempt?.skipReason)).toEqual([
        'The gate is being welded',
        'Cleaners have locked it',
        null,
    ])
})

test(
    'another tag fails the checkpoint, and is in the inbox within 10 s',
    { tag: '@check-03' },
    async ({ firm, open }) => {
        const { round, checkpoints } = await planDepot(firm)
        const desk = await open(firm.operator, { address: '/alerts' })
        const page = await open(firm.guard)
        await startRound(page, round)
        await beginVerifying(page)
        await expect(visibleText(desk, 'No alerts waiting')).toBeVisible()

        await setPhone(page, { tag: UNKNOWN_TAG_UID })

        await expect(
            desk.getByRole('button', { name: /^Wrong tag at Main gate/ }),
        ).toBeVisible({ timeout: 10 * SECOND })
        await expect(
            visibleText(page, 'This is not the tag registered for Main gate'),
        ).toBeVisible()
        await expect(button(page, 'Skip with a reason')).toBeVisible()
        expect((await stored(firm, round)).progress[0]).toBe('pending')

        await button(page, 'Retry').click()
        await verifyCheckpoint(page, checkpoints[0])
    },
)

test(
    '80 m from a 30 m checkpoint, Confirm stays disabled and the distance shows',
    { tag: '@check-04' },
    async ({ firm, open }) => {
        const {
            round,
            checkpoints: [fence],
        } = await planDepot(firm, { checkpoints: { 'East fence': ['geo'] } })
        const page = await open(firm.guard, {
            phone: { point: offsetPoint(fence, 80, 0), accuracyM: 8 },
        })
        await startRound(page, round)
        await beginVerifying(page)

        await expect(visibleText(page, '80 m away')).toBeVisible()
        await expect(button(page, 'Confirm')).toBeDisabled()

        await standAt(page, offsetPoint(fence, 39, 0))
        await expect(visibleText(page, '39 m away')).toBeVisible()
        await expect(button(page, 'Confirm')).toBeDisabled()

        await standAt(page, offsetPoint(fence, 38, 0))
        await button(page, 'Confirm').click()
        await expect
            .poll(async () => (await stored(firm, round)).visits[0].attempt)
            .toMatchObject({ outcome: 'verified', distanceM: 38 })
    },
)

test(
    'with location denied, Start is blocked and the settings are offered',
    { tag: '@check-11' },
    async ({ firm, open }) => {
        const { round } = await planDepot(firm)
        const page = await open(firm.guard, { phone: { permission: 'denied' } })
        await openRound(page, round)

        await button(page, 'Start round').click()

        const dialog = page.getByRole('dialog', {
            name: 'Allow location to start',
        })
        await expect(
            dialog.getByRole('button', { name: 'Open settings' }),
        ).toBeVisible()
        await button(page, 'Close').click()
        await expect(visibleText(page, 'Scheduled')).toBeVisible()
        expect((await stored(firm, round)).status).toBe('scheduled')

        await setPhone(page, { permission: 'foreground' })
        await button(page, 'Start round').click()
        await expect(
            visibleText(
                page,
                'Tracking pauses while Wardline is in the background.',
            ),
        ).toBeVisible()
    },
)

test(
    'an occurrence can be edited and deleted until Submit, and not after it',
    { tag: '@check-12' },
    async ({ firm, open }) => {
        const { round, checkpoints } = await planDepot(firm, {
            checkpoints: { 'Main gate': ['nfc'] },
        })
        const page = await open(firm.guard, {
            phone: { point: checkpoints[0] },
        })
        await startRound(page, round)
        await reportOccurrence(page, {
            category: 'Damage',
            severity: 'Medium',
            description: 'The barrier arm is bent.',
            photos: 1,
        })
        await reportOccurrence(page, {
            category: 'Other',
            severity: 'Low',
            description: 'Reported by mistake.',
        })

        await button(page, 'Delete Other').click()
        await page
            .getByRole('dialog')
            .getByRole('button', { name: 'Delete' })
            .click()
        await button(page, 'Edit Damage').click()
        await page
            .getByRole('textbox', { name: 'What happened' })
            .fill('The barrier arm is broken off.')
        await button(page, 'Save occurrence').click()
        await beginVerifying(page)
        await skipCheckpoint(
            page,
            checkpoints[0],
            'The tag went with the barrier',
        )
        await expect(button(page, 'Delete Damage')).toBeVisible()

        await submitRound(page)

        await expect(
            visibleText(page, 'The barrier arm is broken off.'),
        ).toBeVisible()
        await expect(button(page, /^(Delete|Edit)/)).toHaveCount(0)
        const { occurrences } = await storedOnceCompleted(firm, round)
        expect(occurrences).toMatchObject([
            {
                description: 'The barrier arm is broken off.',
                photoIds: [expect.any(String)],
                nearCheckpoint: 'Main gate',
            },
        ])

        await page.reload()
        await reportOccurrence(page, {
            category: 'Intrusion',
            severity: 'High',
            description: 'Someone ran in as I was leaving.',
        })
        await expect
            .poll(async () => (await stored(firm, round)).occurrences)
            .toHaveLength(2)
        await expect(
            visibleText(page, 'Someone ran in as I was leaving.'),
        ).toBeVisible()
        await expect(button(page, /^(Delete|Edit)/)).toHaveCount(0)
    },
)
