import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { Endpoint } from '@wardline/domain/api/endpoint'
import { messagesApi } from '@wardline/domain/messages/api'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { photosApi } from '@wardline/domain/photos/api'
import { plansApi } from '@wardline/domain/plans/api'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { expect } from 'vitest'
import { uploadPhoto } from '../../dev/server/depot.ts'
import { foundFirm } from '../../dev/server/firm.ts'
import { verifyVisit } from '../../dev/server/walking.ts'
import { allReadsOf, cases, nameOf } from './test/access/cases.ts'
import { threePatches, workPatch } from './test/access/patch.ts'
import { type Kind, send, tracesOf } from './test/access/trespass.ts'
import { test } from './test/scenario.ts'

test('a new record that takes the id of someone else’s neither reads nor replaces it', async ({
    stage,
    firm,
}) => {
    const { ours, colleagues, rivals } = await threePatches(stage, firm)
    const namedByCaller = new Map<Endpoint, Kind>([
        [sitesApi.create, 'site'],
        [checkpointsApi.create, 'dock'],
        [plansApi.create, 'plan'],
        [photosApi.upload, 'photo'],
        [occurrencesApi.report, 'occurrence'],
        [messagesApi.send, 'message'],
        [sosApi.press, 'press'],
    ])
    const rivalsSaw = await allReadsOf(rivals)

    for (const {
        endpoint,
        allowed: [role],
        callFor,
    } of cases.filter((one) => namedByCaller.has(one.endpoint))) {
        for (const other of role === 'patroller'
            ? [rivals, colleagues]
            : [rivals]) {
            const taken = other.ids[namedByCaller.get(endpoint)!]
            const call = await callFor(ours)
            const claim =
                endpoint === photosApi.upload
                    ? { params: { photoId: taken } }
                    : { body: { ...(call.body as object), clientId: taken } }

            const { status, text } = await send(
                stage,
                endpoint,
                ours.people[role].token,
                { ...call, ...claim },
            )

            expect.soft(status, `${nameOf(endpoint)}`).toBeLessThan(500)
            expect
                .soft(
                    tracesOf(other, text.replaceAll(taken, '')),
                    `${nameOf(endpoint)}`,
                )
                .toEqual([])
        }
    }

    expect(await allReadsOf(rivals)).toEqual(rivalsSaw)
})

test('an SOS that names someone else’s round is raised without it', async ({
    stage,
    firm,
}) => {
    const theirs = await workPatch(stage, firm, 'Riverside')
    const strangers = [
        await firm.hire('patroller', 'Luis Ferro'),
        (await foundFirm(stage, 'Southbank')).guard,
    ]

    for (const { call, stamp } of strangers) {
        const emergency = await call(sosApi.press, {
            body: { ...stamp(), roundId: theirs.ids.round },
        })

        expect(emergency.status).toBe('open')
        expect(tracesOf(theirs, JSON.stringify(emergency))).toEqual([])
    }
})

test('a visit offered with someone else’s photo is a failed attempt, and the photo stays theirs to use', async ({
    stage,
    firm,
}) => {
    const { ours, colleagues, rivals } = await threePatches(stage, firm)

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
    stage,
    firm,
}) => {
    const { ours, colleagues, rivals } = await threePatches(stage, firm)
    const withPhotos: Endpoint[] = [
        occurrencesApi.report,
        occurrencesApi.edit,
        messagesApi.send,
    ]
    const rivalsSaw = await allReadsOf(rivals)

    for (const { endpoint, callFor } of cases.filter((one) =>
        withPhotos.includes(one.endpoint),
    )) {
        for (const other of [rivals, colleagues]) {
            const call = await callFor(ours)
            const photoId = other.ids.photo

            const { status, text } = await send(
                stage,
                endpoint,
                ours.people.patroller.token,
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
                .soft([status, tracesOf(other, text)], `${nameOf(endpoint)}`)
                .toEqual([200, []])
        }
    }

    expect(await allReadsOf(rivals)).toEqual(rivalsSaw)
})
