import { randomUUID } from 'node:crypto'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { photosApi } from '@wardline/domain/photos/api'
import { roundDisplayStatus } from '@wardline/domain/rounds/status'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { planDepot, uploadPhoto } from '../../../dev/server/fixtures/depot.ts'
import { drawPhoto } from '../../../dev/server/fixtures/drawPhoto.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import {
    fixAt,
    getCheckpoint,
    readWrongTag,
    skipVisit,
    startRound,
    submitRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getRound } from '../test/patrol.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { listAttempts } from './readOperations.ts'

test('checkpoints are taken in any order, and Submit waits for a reason for each one left', async ({
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await expect(submitRound(guard, round)).rejects.toMatchObject({
        code: 'roundNotStarted',
    })
    await startRound(guard, round)

    const reply = await verifyVisit(guard, round, 3)
    expect(reply.progress).toEqual(['pending', 'pending', 'verified'])
    expect(reply).toEqual(await getRound(firm, round))
    await expect(submitRound(guard, round)).rejects.toThrow(
        '“Main gate” is still pending',
    )
    await expect(
        skipVisit(guard, round, 1, { reason: '  Locked   ' }),
    ).rejects.toMatchObject({ status: 400 })

    await skipVisit(guard, round, 1)
    await skipVisit(guard, round, 2)
    await verifyVisit(guard, round, 2)
    await skipVisit(guard, round, 3)
    const submitted = await submitRound(guard, round)
    expect(submitted.progress).toEqual(['skipped', 'verified', 'verified'])
    expect(roundDisplayStatus(submitted)).toBe('completed_with_skips')
    expect(await verifyVisit(guard, round, 1)).toEqual({
        ...submitted,
        shortfalls: ['outside_window'],
    })
})

test('the server evaluates evidence itself, and stores what fails as a failed attempt', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const away = (metres: number) =>
        fixAt(offsetPoint(getCheckpoint(round, 2), metres, 0), NIGHT)
    await startRound(guard, round)

    for (const fix of [
        away(39),
        { ...away(0), accuracyM: 51 },
        { ...away(0), mocked: true },
        { ...away(0), at: NIGHT - MINUTE },
    ]) {
        await verifyVisit(guard, round, 2, { fix })
        await testServer.advance(SECOND)
    }
    await verifyVisit(guard, round, 3, {
        fix: null,
        tagUid: null,
        photoId: null,
    })

    expect(
        (await listAttempts(testServer.db, round.id)).map(
            ({ outcome, shortfalls }) => [outcome, ...shortfalls],
        ),
    ).toEqual([
        ['failed', 'out_of_range'],
        ['failed', 'weak_fix'],
        ['failed', 'mocked_fix'],
        ['failed', 'stale_fix'],
        ['failed', 'no_tag', 'no_photo', 'no_fix'],
    ])
    expect((await getRound(firm, round)).progress).not.toContain('verified')
    const { visits } = await verifyVisit(guard, round, 2, { fix: away(38) })
    expect(visits[1]).toMatchObject({
        status: 'verified',
        attempt: { distanceM: 38 },
    })
})

test('a photo proves one visit, for the guard who took it and the round it was taken for', async ({
    firm,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm, {
        checkpoints: { Gate: ['photo'], Dock: ['photo'] },
    })
    const { round: other } = await planDepot(firm, {
        checkpoints: { Yard: ['geo'] },
    })
    await startRound(guard, round)
    const { visits } = await verifyVisit(guard, round, 1)

    for (const photoId of [
        visits[0]!.attempt!.photoId,
        getCheckpoint(round, 2).refPhotoId,
        await uploadPhoto(guard, 'Dock', other.id),
        await uploadPhoto(operator, 'Dock', round.id),
        randomUUID(),
    ])
        expect(
            (await verifyVisit(guard, round, 2, { photoId })).progress,
        ).toEqual(['verified', 'pending'])

    expect((await verifyVisit(guard, round, 2)).progress).toEqual([
        'verified',
        'verified',
    ])
})

test('moving, renaming or deleting a checkpoint changes neither the results nor the history of a round', async ({
    firm,
}) => {
    const { guard, admin } = firm
    const { round, checkpoints } = await planDepot(firm)
    const alter = (seq: number) =>
        admin.call(checkpointsApi.revise, {
            params: { checkpointId: getCheckpoint(round, seq).id },
            body: {
                ...getCheckpoint(round, seq),
                name: `Moved ${seq}`,
                lat: 40,
                nfcUid: `0411223344556${seq}`,
            },
        })

    await alter(1)
    await startRound(guard, round)
    await alter(2)
    await admin.call(checkpointsApi.remove, {
        params: { checkpointId: getCheckpoint(round, 3).id },
    })
    for (const { seq } of round.visits) await verifyVisit(guard, round, seq)
    const submitted = await submitRound(guard, round)
    await alter(1)

    expect(submitted.progress).toEqual(['verified', 'verified', 'verified'])
    expect(submitted.visits.map(({ checkpoint }) => checkpoint)).toEqual(
        checkpoints,
    )
    expect(await getRound(firm, round)).toEqual(submitted)
})

test('each step sent three times at once is stored once', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm, {
        checkpoints: { Gate: ['nfc'], Dock: ['nfc'] },
    })
    const steps: ((
        write: ReturnType<typeof guard.newWrite>,
    ) => Promise<unknown>)[] = [
        (write) => startRound(guard, round, write),
        (write) => verifyVisit(guard, round, 1, write),
        (write) => readWrongTag(guard, round, 2, write),
        (write) => skipVisit(guard, round, 2, write),
        (write) => submitRound(guard, round, write),
    ]

    for (const send of steps) {
        const write = guard.newWrite()
        const [first, ...repeats] = await Promise.all([
            send(write),
            send(write),
            send(write),
        ])
        expect(repeats).toEqual([first, first])
    }

    expect(await listAttempts(testServer.db, round.id)).toHaveLength(3)
    expect(await getRound(firm, round)).toMatchObject({
        status: 'completed',
        version: round.version + 4,
    })
})

test("someone else's round, checkpoint or itinerary is not found, and changes nothing", async ({
    testServer,
    firm,
}) => {
    const rival = await createFirm(testServer, 'Rival Guarding')
    const [{ round }, { round: theirs }] = [
        await planDepot(firm),
        await planDepot(rival),
    ]
    const colleague = await firm.addUser('patroller', 'Luis Ferro')
    const started = firm.guard.newWrite()
    await startRound(firm.guard, round, started)
    const before = await verifyVisit(firm.guard, round, 1)

    for (const attempt of [
        () => getRound(rival, round),
        () => startRound(colleague, round),
        () => skipVisit(rival.guard, round, 2),
        () =>
            startRound(rival.guard, theirs, { itineraryId: round.itineraryId }),
        () =>
            skipVisit(rival.guard, theirs, 1, {
                checkpointId: getCheckpoint(round, 1).id,
            }),
    ])
        await expect(attempt()).rejects.toMatchObject({ status: 404 })

    expect(await getRound(firm, round)).toEqual(before)
    expect(await startRound(rival.guard, theirs, started)).toMatchObject({
        id: theirs.id,
        status: 'in_progress',
    })
})

test.for([
    ['before the round opened', -17, 'pending'],
    ['once it had opened', -14, 'verified'],
] as const)(
    'a photo taken %s, at minute %i, leaves the checkpoint %s',
    async ([, takenAt, status], { testServer, firm }) => {
        const { guard } = firm
        const { round } = await planDepot(firm, {
            checkpoints: { Dock: ['photo'] },
        })
        await startRound(guard, round)
        await testServer.advance(8 * MINUTE)
        const photoId = await uploadPhoto(
            guard,
            'Dock',
            round.id,
            fixAt(getCheckpoint(round, 1), NIGHT + takenAt * MINUTE),
        )

        const { progress } = await verifyVisit(guard, round, 1, {
            ...guard.newWrite(NIGHT + 5 * MINUTE),
            photoId,
        })

        expect(progress).toEqual([status])
    },
)

test('a photo that spends minutes on its way still proves its visit', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm, {
        checkpoints: { Gate: ['photo'] },
    })
    await startRound(guard, round)
    const [write, photoId] = [guard.newWrite(), randomUUID()]
    const sentAtOnce = createCaller(testServer.url, guard.token, {
        'x-phone-time': String(write.capture.at),
    })
    await testServer.advance(4 * 60_000)

    await sentAtOnce(photosApi.upload, {
        params: { photoId },
        query: { at: write.capture.at, threadId: round.id },
        body: await drawPhoto('Gate'),
    })

    expect(
        (await verifyVisit(guard, round, 1, { ...write, photoId })).progress,
    ).toEqual(['verified'])
})
