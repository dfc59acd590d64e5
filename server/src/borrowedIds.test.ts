import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { Endpoint } from '@wardline/domain/api/endpoint'
import { messagesApi } from '@wardline/domain/messages/api'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { photosApi } from '@wardline/domain/photos/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { expect } from 'vitest'
import { uploadPhoto } from '../../dev/server/fixtures/depot.ts'
import { drawPhoto } from '../../dev/server/fixtures/drawPhoto.ts'
import { type Actor, createFirm } from '../../dev/server/fixtures/firm.ts'
import {
    reportOccurrence,
    verifyVisit,
} from '../../dev/server/fixtures/roundSteps.ts'
import { sendAllReads, cases, formatRoute } from './test/access/cases.ts'
import {
    createTenantFixtures,
    createTenantFixture,
} from './test/access/tenantFixture.ts'
import { send, findLeaks } from './test/access/isolationChecks.ts'
import { test } from './test/scenario.ts'

test('a record that was sent under someone else’s id is still named by it, for its own author', async ({
    testServer,
    firm,
}) => {
    const { ours, rivals } = await createTenantFixtures(testServer, firm)
    const { patroller: guard, admin } = ours.people
    const { round, checkpoints } = ours.depot
    const { photo, referencePhoto, occurrence, message } = rivals.ids
    const rivalsSaw = await sendAllReads(rivals)
    const jpeg = await drawPhoto('Lamp')
    const upload = (by: Actor, photoId: string, threadId?: string) =>
        by.call(photosApi.upload, {
            params: { photoId },
            query: { at: testServer.clock.now(), threadId },
            body: jpeg,
        })

    await upload(guard, photo, round.id)
    await verifyVisit(guard, round, 1, { photoId: photo })
    await reportOccurrence(guard, round, { clientId: occurrence })
    await guard.call(occurrencesApi.edit, {
        params: { roundId: round.id, occurrenceId: occurrence },
        body: {
            ...guard.newWrite(),
            category: 'damage',
            severity: 'low',
            description: 'A lamp is broken.',
            photoIds: [photo],
        },
    })
    await guard.call(messagesApi.send, {
        params: { threadId: round.id },
        body: {
            ...guard.newWrite(),
            clientId: message,
            body: 'Lok',
            photoId: photo,
        },
    })
    await guard.call(messagesApi.edit, {
        params: { threadId: round.id, messageId: message },
        body: { ...guard.newWrite(), body: 'Look' },
    })
    await upload(admin, referencePhoto)
    const { refPhotoId } = await admin.call(checkpointsApi.revise, {
        params: { checkpointId: ours.ids.dock },
        body: { ...checkpoints[0]!, refPhotoId: referencePhoto },
    })

    const record = await admin.call(reportsApi.record, {
        params: { roundId: round.id },
    })
    for (const [reader, photoId] of [
        [guard, photo],
        [admin, refPhotoId],
        [admin, record.round.visits[0]?.attempt?.photoId],
        [
            admin,
            record.round.occurrences.find(({ editedAt }) => editedAt)
                ?.photoIds[0],
        ],
        [admin, record.messages.find(({ body }) => body === 'Look')?.photoId],
    ] as const)
        expect(
            await reader.call(photosApi.read, {
                params: { photoId: photoId! },
                query: { copy: 'original' },
            }),
        ).toEqual(new Uint8Array(jpeg))
    expect(refPhotoId).not.toBe(referencePhoto)
    expect(await sendAllReads(rivals)).toEqual(rivalsSaw)
})

test('an SOS that names someone else’s round is raised without it', async ({
    testServer,
    firm,
}) => {
    const theirs = await createTenantFixture(testServer, firm, 'Riverside')
    const strangers = [
        await firm.addUser('patroller', 'Luis Ferro'),
        (await createFirm(testServer, 'Southbank')).guard,
    ]

    for (const { call, newWrite } of strangers) {
        const emergency = await call(sosApi.press, {
            body: { ...newWrite(), roundId: theirs.ids.round },
        })

        expect(emergency.status).toBe('open')
        expect(findLeaks(theirs, JSON.stringify(emergency))).toEqual([])
    }
})

test('a visit offered with someone else’s photo is a failed attempt, and the photo stays theirs to use', async ({
    testServer,
    firm,
}) => {
    const { ours, colleagues, rivals } = await createTenantFixtures(
        testServer,
        firm,
    )

    for (const { people, depot } of [colleagues, rivals]) {
        const photoId = await uploadPhoto(
            people.patroller,
            'Dock',
            depot.round.id,
        )

        const borrowed = await verifyVisit(
            ours.people.patroller,
            ours.depot.round,
            1,
            { photoId },
        )
        const own = await verifyVisit(people.patroller, depot.round, 1, {
            photoId,
        })

        expect([borrowed, own].map(({ visits }) => visits[0]?.status)).toEqual([
            'pending',
            'verified',
        ])
        expect(JSON.stringify(borrowed)).not.toContain(photoId)
    }
})

test('a report or message with someone else’s photo is stored without it', async ({
    testServer,
    firm,
}) => {
    const { ours, colleagues, rivals } = await createTenantFixtures(
        testServer,
        firm,
    )
    const withPhotos: Endpoint[] = [
        occurrencesApi.report,
        occurrencesApi.edit,
        messagesApi.send,
    ]
    const rivalsSaw = await sendAllReads(rivals)

    for (const { endpoint, allowed, callFor } of cases.filter((one) =>
        withPhotos.includes(one.endpoint),
    )) {
        for (const other of [rivals, colleagues]) {
            const call = await callFor(ours)
            const photoId = other.ids.photo

            const { status, text } = await send(
                testServer,
                endpoint,
                ours.people[allowed[0]].token,
                {
                    ...call,
                    body: {
                        ...(call.body as object),
                        photoId,
                        photoIds: [photoId],
                    },
                },
            )

            expect
                .soft(
                    [status, findLeaks(other, text)],
                    `${formatRoute(endpoint)}`,
                )
                .toEqual([200, []])
        }
    }

    expect(await sendAllReads(rivals)).toEqual(rivalsSaw)
})
