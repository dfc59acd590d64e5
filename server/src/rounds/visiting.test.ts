import { randomUUID } from 'node:crypto'
import { pointFrom } from '@wardline/domain/geo/distance'
import { standingOf } from '@wardline/domain/rounds/standing'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { photosApi } from '@wardline/domain/photos/api'
import { expect } from 'vitest'
import { drawPhoto } from '../../../dev/server/drawPhoto.ts'
import { callerOf } from '../../../dev/server/caller.ts'
import { planDepot, uploadPhoto } from '../../../dev/server/depot.ts'
import { foundFirm } from '../../../dev/server/firm.ts'
import {
    fixAt,
    readWrongTag,
    skipVisit,
    startRound,
    stopOf,
    submitRound,
    verifyVisit,
} from '../../../dev/server/walking.ts'
import { onDesk } from '../test/patrol.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { attemptsOn } from './reading.ts'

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
    expect(reply).toEqual(await onDesk(firm, round))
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
    expect(standingOf(submitted)).toBe('completed_with_skips')
    expect(await verifyVisit(guard, round, 1)).toEqual(submitted)
})

test('the server judges evidence itself, and stores what fails as a failed attempt', async ({
    stage,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const away = (metres: number) =>
        fixAt(pointFrom(stopOf(round, 2), metres, 0), NIGHT)
    await startRound(guard, round)

    for (const fix of [
        away(39),
        { ...away(0), accuracyM: 51 },
        { ...away(0), mocked: true },
        { ...away(0), at: NIGHT - MINUTE },
    ]) {
        await verifyVisit(guard, round, 2, { fix })
        await stage.advance(SECOND)
    }
    await verifyVisit(guard, round, 3, {
        fix: null,
        tagUid: null,
        photoId: null,
    })

    expect(
        (await attemptsOn(stage.db, round.id)).map(
            ({ outcome, shortfalls }) => [outcome, ...shortfalls],
        ),
    ).toEqual([
        ['failed', 'out_of_range'],
        ['failed', 'weak_fix'],
        ['failed', 'mocked_fix'],
        ['failed', 'stale_fix'],
        ['failed', 'no_tag', 'no_photo', 'no_fix'],
    ])
    expect((await onDesk(firm, round)).progress).not.toContain('verified')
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
        stops: { Gate: ['photo'], Dock: ['photo'] },
    })
    const { round: other } = await planDepot(firm, { stops: { Yard: ['geo'] } })
    await startRound(guard, round)
    const { visits } = await verifyVisit(guard, round, 1)

    for (const photoId of [
        visits[0]!.attempt!.photoId,
        stopOf(round, 2).refPhotoId,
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

test('moving, renaming or deleting a checkpoint changes neither the verdicts nor the history of a round', async ({
    firm,
}) => {
    const { guard, admin } = firm
    const { round, checkpoints } = await planDepot(firm)
    const alter = (seq: number) =>
        admin.call(checkpointsApi.revise, {
            params: { checkpointId: stopOf(round, seq).id },
            body: {
                ...stopOf(round, seq),
                name: `Moved ${seq}`,
                lat: 40,
                nfcUid: `0411223344556${seq}`,
            },
        })

    await alter(1)
    await startRound(guard, round)
    await alter(2)
    await admin.call(checkpointsApi.remove, {
        params: { checkpointId: stopOf(round, 3).id },
    })
    for (const { seq } of round.visits) await verifyVisit(guard, round, seq)
    const submitted = await submitRound(guard, round)
    await alter(1)

    expect(submitted.progress).toEqual(['verified', 'verified', 'verified'])
    expect(submitted.visits.map(({ checkpoint }) => checkpoint)).toEqual(
        checkpoints,
    )
    expect(await onDesk(firm, round)).toEqual(submitted)
})

test('each step sent three times at once is stored once', async ({
    stage,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm, {
        stops: { Gate: ['nfc'], Dock: ['nfc'] },
    })
    const steps: ((
        stamp: ReturnType<typeof guard.stamp>,
    ) => Promise<unknown>)[] = [
        (stamp) => startRound(guard, round, stamp),
        (stamp) => verifyVisit(guard, round, 1, stamp),
        (stamp) => readWrongTag(guard, round, 2, stamp),
        (stamp) => skipVisit(guard, round, 2, stamp),
        (stamp) => submitRound(guard, round, stamp),
    ]

    for (const send of steps) {
        const stamp = guard.stamp()
        const [first, ...repeats] = await Promise.all([
            send(stamp),
            send(stamp),
            send(stamp),
        ])
        expect(repeats).toEqual([first, first])
    }

    expect(await attemptsOn(stage.db, round.id)).toHaveLength(3)
    expect(await onDesk(firm, round)).toMatchObject({
        status: 'completed',
        version: round.version + 4,
    })
})

test("someone else's round, checkpoint or itinerary is not found, and changes nothing", async ({
    stage,
    firm,
}) => {
    const rival = await foundFirm(stage, 'Rival Guarding')
    const [{ round }, { round: theirs }] = [
        await planDepot(firm),
        await planDepot(rival),
    ]
    const colleague = await firm.hire('patroller', 'Luis Ferro')
    const started = firm.guard.stamp()
    await startRound(firm.guard, round, started)
    const before = await verifyVisit(firm.guard, round, 1)

    for (const trespass of [
        () => onDesk(rival, round),
        () => startRound(colleague, round),
        () => skipVisit(rival.guard, round, 2),
        () =>
            startRound(rival.guard, theirs, { itineraryId: round.itineraryId }),
        () =>
            skipVisit(rival.guard, theirs, 1, {
                checkpointId: stopOf(round, 1).id,
            }),
    ])
        await expect(trespass()).rejects.toMatchObject({ status: 404 })

    expect(await onDesk(firm, round)).toEqual(before)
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
    async ([, takenAt, status], { stage, firm }) => {
        const { guard } = firm
        const { round } = await planDepot(firm, { stops: { Dock: ['photo'] } })
        await startRound(guard, round)
        await stage.advance(8 * MINUTE)
        const photoId = await uploadPhoto(
            guard,
            'Dock',
            round.id,
            fixAt(stopOf(round, 1), NIGHT + takenAt * MINUTE),
        )

        const { progress } = await verifyVisit(guard, round, 1, {
            ...guard.stamp(NIGHT + 5 * MINUTE),
            photoId,
        })

        expect(progress).toEqual([status])
    },
)

test('a photo that spends minutes on its way still proves its visit', async ({
    stage,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm, { stops: { Gate: ['photo'] } })
    await startRound(guard, round)
    const [stamp, photoId] = [guard.stamp(), randomUUID()]
    const sentAtOnce = callerOf(stage.url, guard.token, {
        'x-phone-time': String(stamp.capture.at),
    })
    await stage.advance(4 * 60_000)

    await sentAtOnce(photosApi.upload, {
        params: { photoId },
        query: { at: stamp.capture.at, threadId: round.id },
        body: await drawPhoto('Gate'),
    })

    expect(
        (await verifyVisit(guard, round, 1, { ...stamp, photoId })).progress,
    ).toEqual(['verified'])
})
