import { randomUUID } from 'node:crypto'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import type {
    Occurrence,
    OccurrenceDraft,
} from '@wardline/domain/occurrences/schemas'
import { photosApi } from '@wardline/domain/photos/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot, uploadPhoto } from '../../../dev/server/fixtures/depot.ts'
import { drawPhoto } from '../../../dev/server/fixtures/drawPhoto.ts'
import type { Actor } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    reportOccurrence,
    startRound,
    walkRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { acknowledge } from '../test/emergencies.ts'
import { test as testWithPair, viaServer } from '../test/faults/scenario.ts'
import { getAlerts, minute, getRound, getTimeline } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

const LOCKED = { status: 409, code: 'occurrenceLocked' }

function edit(
    actor: Actor,
    occurrence: Occurrence,
    change: Partial<OccurrenceDraft>,
    write = actor.newWrite(),
) {
    return actor.call(occurrencesApi.edit, {
        params: { roundId: occurrence.roundId, occurrenceId: occurrence.id },
        body: { ...occurrence, ...change, ...write },
    })
}

function remove(
    actor: Actor,
    { id, roundId }: Occurrence,
    write = actor.newWrite(),
) {
    return actor.call(occurrencesApi.remove, {
        params: { roundId, occurrenceId: id },
        body: write,
    })
}

async function uploadAwaited(actor: Actor, threadId: string, photoId: string) {
    await actor.call(photosApi.upload, {
        params: { photoId },
        query: { at: minute(0), threadId },
        body: await drawPhoto('Gate'),
    })
}

test('a high occurrence alerts once, and the alert keeps what was first reported', async ({
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    const report = {
        ...guard.newWrite(),
        description: 'A man is on the roof',
        photoIds: [await uploadPhoto(guard, 'Roof', round.id)],
    }

    await reportOccurrence(guard, round, report)
    const { occurrences } = await reportOccurrence(guard, round, report)
    expect(occurrences).toMatchObject([
        {
            id: report.clientId,
            nearCheckpoint: 'Main gate',
            by: { name: 'Amara Osei' },
        },
    ])
    await edit(guard, occurrences[0]!, {
        description: 'It was the lift engineer',
        severity: 'low',
    })
    await remove(guard, occurrences[0]!)

    expect((await reportOccurrence(guard, round, report)).occurrences).toEqual(
        [],
    )
    expect(await getAlerts(firm)).toMatchObject([
        {
            status: 'open',
            facts: {
                description: 'A man is on the roof',
                photoIds: report.photoIds,
            },
        },
    ])
    expect(
        (await getTimeline(firm, 'high_occurrence')).slice(-2),
    ).toMatchObject([
        { kind: 'occurrence_edited', text: 'It was the lift engineer' },
        { kind: 'occurrence_deleted', by: { name: 'Amara Osei' } },
    ])
})

test('the alert and its mail say what an edit changed, once, and a withdrawal leaves it open', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const { occurrences, noDesk } = await reportOccurrence(guard, round)
    const change = {
        severity: 'low',
        category: 'damage',
        photoIds: [await uploadPhoto(guard, 'Roof', round.id)],
    } satisfies Partial<OccurrenceDraft>
    const write = guard.newWrite()

    await edit(guard, occurrences[0]!, change, write)
    await edit(guard, occurrences[0]!, change, write)
    await remove(guard, occurrences[0]!)

    expect((await getTimeline(firm, 'high_occurrence')).slice(2)).toMatchObject(
        [
            { kind: 'severity_changed', text: 'low', by: { id: guard.id } },
            { kind: 'category_changed', text: 'damage' },
            { kind: 'photos_added', count: 1 },
            { kind: 'occurrence_deleted' },
        ],
    )
    expect(await getAlerts(firm)).toMatchObject([
        { status: 'open', revisedOccurrence: { ...change, withdrawn: true } },
    ])
    expect(noDesk).toBe(true)
    await testServer.advance(0)
    expect((await testServer.mailbox.take(firm.admin.email)).text).toContain(
        'Its severity has since been lowered.\nIt has since been withdrawn.',
    )
})

testWithPair(
    'photos follow a report that went ahead, even after Submit, and no other photo can',
    async ({ pair: { firm, faulty, healthy } }) => {
        const { guard, operator } = firm
        await openLive(healthy.url, operator.token)
        const { round } = await planDepot(firm)
        const photoId = randomUUID()
        const report = { ...guard.newWrite(), photoIds: [photoId] }
        expect(
            await reportOccurrence(viaServer(faulty, guard), round, report),
        ).toMatchObject({
            noDesk: false,
            occurrences: [{ photoIds: [] }],
        })
        await acknowledge(operator, (await getAlerts(firm))[0]!)
        await walkRound(guard, round)

        const unnamed = await uploadPhoto(guard, 'Roof', round.id)
        await reportOccurrence(guard, round, { ...report, photoIds: [unnamed] })
        await uploadAwaited(guard, round.id, photoId)
        await Promise.all([
            reportOccurrence(guard, round, report),
            reportOccurrence(viaServer(faulty, guard), round, report),
        ])

        expect((await getRound(firm, round)).occurrences).toMatchObject([
            { photoIds: [photoId], editedAt: null },
        ])
        expect(await getAlerts(firm)).toMatchObject([
            {
                status: 'acknowledged',
                revisedOccurrence: { photoIds: [photoId] },
            },
        ])
        expect(
            (await getTimeline(firm, 'high_occurrence')).slice(3),
        ).toMatchObject([{ kind: 'photos_added', count: 1 }])
    },
)

test('photos follow an edit that went ahead, and one that it removed stays out', async ({
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const [removed, added] = [randomUUID(), randomUUID()]
    const report = { ...guard.newWrite(), photoIds: [removed] }
    const { occurrences } = await reportOccurrence(guard, round, report)
    const write = guard.newWrite()
    const sendEdit = () =>
        edit(guard, occurrences[0]!, { photoIds: [added] }, write)
    await sendEdit()

    await uploadAwaited(guard, round.id, removed)
    await reportOccurrence(guard, round, report)
    await uploadAwaited(guard, round.id, added)

    expect((await sendEdit()).occurrences).toMatchObject([
        { photoIds: [added] },
    ])
})

test('an occurrence alerts when it is edited up to high, and a repeated edit undoes no later one', async ({
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const occurrence = (
        await reportOccurrence(guard, round, { severity: 'low' })
    ).occurrences[0]!
    const first = guard.newWrite()
    await edit(guard, occurrence, { severity: 'medium' }, first)
    expect(await getAlerts(firm)).toEqual([])

    await edit(guard, occurrence, { severity: 'high' })

    expect(
        (await edit(guard, occurrence, { severity: 'medium' }, first))
            .occurrences,
    ).toMatchObject([{ severity: 'high' }])
    expect(await getAlerts(firm)).toHaveLength(1)
})

test('Submit locks occurrences, whatever time a later change claims', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const occurrence = (await reportOccurrence(guard, round)).occurrences[0]!
    const earlier = guard.newWrite()
    await edit(guard, occurrence, { category: 'damage' }, earlier)
    await testServer.advance(5 * MINUTE)
    const submitted = await walkRound(guard, round)

    await expect(remove(guard, occurrence)).rejects.toMatchObject(LOCKED)
    await expect(
        edit(guard, occurrence, {}, guard.newWrite(minute(1))),
    ).rejects.toMatchObject(LOCKED)
    expect(
        await edit(guard, occurrence, { category: 'damage' }, earlier),
    ).toMatchObject(submitted)
})

test('the end of the window locks by capture time', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    const occurrence = (await reportOccurrence(guard, round)).occurrences[0]!
    await testServer.advance(80 * MINUTE)

    await expect(
        remove(guard, occurrence, guard.newWrite(minute(61))),
    ).rejects.toMatchObject(LOCKED)
    const setBack = {
        ...guard.newWrite(),
        capture: { at: minute(30), unverified: true },
    }
    await expect(remove(guard, occurrence, setBack)).rejects.toMatchObject(
        LOCKED,
    )
    const { occurrences } = await edit(
        guard,
        occurrence,
        { category: 'damage' },
        guard.newWrite(minute(59)),
    )
    expect(occurrences).toMatchObject([
        { category: 'damage', editedAt: minute(59) },
    ])
})

test('an intruder reported 30 s after the window ends is stored, and alerts', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await walkRound(firm.guard, round)
    await testServer.advance(HOUR + 30 * SECOND)

    await reportOccurrence(firm.guard, round, { fix: null })

    expect(await getRound(firm, round)).toMatchObject({
        syncedLateAt: null,
        occurrences: [{ category: 'intrusion', point: null }],
    })
    expect(await getAlerts(firm, 'high_occurrence')).toHaveLength(1)
})

test("a colleague on the round cannot change a guard's occurrence", async ({
    firm,
}) => {
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { round } = await planDepot(firm, {
        plan: { assigneeIds: [firm.guard.id, luis.id] },
    })
    const photoIds = [await uploadPhoto(firm.guard, 'Fence', round.id)]
    const before = await reportOccurrence(firm.guard, round, { photoIds })
    const occurrence = before.occurrences[0]!

    for (const attempt of [
        () => edit(luis, occurrence, { photoIds: [] }),
        () => remove(luis, occurrence),
    ])
        await expect(attempt()).rejects.toMatchObject({ status: 404 })
    expect(before).toMatchObject(await getRound(firm, round))
})

test("a report is stored and alerts without a photo that never came or is someone else's", async ({
    firm,
}) => {
    const { round } = await planDepot(firm)
    const own = await uploadPhoto(firm.guard, 'Fence', round.id)
    const photoIds = [
        randomUUID(),
        own,
        await uploadPhoto(firm.operator, 'Fence', round.id),
    ]

    const { occurrences } = await reportOccurrence(firm.guard, round, {
        photoIds,
    })
    const edited = await edit(firm.guard, occurrences[0]!, { photoIds })

    const kept = { photoIds: [own] }
    expect([...occurrences, ...edited.occurrences]).toMatchObject([kept, kept])
    expect(await getAlerts(firm)).toMatchObject([{ facts: kept }])
})
