import { photosApi } from '@wardline/domain/photos/api'
import { sitesApi } from '@wardline/domain/sites/api'
import { describe, expect } from 'vitest'
import { fingerprint } from '../test/access/isolationChecks.ts'
import { getMessageBodies, sendMessage, getThreads } from '../test/messages.ts'
import {
    DUMPED_AT,
    restoreDump,
    getRecordedActor,
    test,
} from '../test/release1.0/scenario.ts'

test('a photo or a site that 1.0.0 stored is not stored again under the same id', async ({
    testServer,
}) => {
    const amara = await getRecordedActor(testServer, 'amara')
    const helen = await getRecordedActor(testServer, 'helen')
    const photo = await testServer.db
        .selectFrom('photos')
        .selectAll()
        .where('user_id', '=', amara.id)
        .executeTakeFirstOrThrow()
    const [site] = (await helen.call(sitesApi.list)).sites
    const before = await fingerprint(testServer)

    await amara.call(photosApi.upload, {
        params: { photoId: photo.id },
        query: { at: photo.at.getTime(), threadId: photo.thread_id },
        body: photo.bytes,
    })
    await helen.call(sitesApi.create, { body: { ...site, clientId: site.id } })

    expect(await fingerprint(testServer)).toEqual(before)
})

// What 1.0.0 stored when Íñigo pressed SOS under the id of Northgate's "Shared round", and his desk wrote to him.
const BORROWED_THREAD = `
    reset search_path;
    with borrowed as (
        select threads.id, latest_at as at, users.org_id, users.id as user_id
        from threads join rounds using (id) join itineraries on itineraries.id = itinerary_id, users
        where name = 'Shared round' and email like 'inigo@%'
    ), alert as (
        insert into alerts (id, org_id, type, facts, status, presses, patroller_id, patroller_name, time_zone,
            raised_at, received_at, waiting_since, notified_at)
        select id, org_id, 'emergency', '{"type": "emergency"}', 'resolved', 1, user_id, 'Íñigo', 'UTC', at, at, at, at from borrowed
    ), press as (
        insert into sos_presses select id, id, 1, null, null, at, at, false from borrowed
    )
    insert into messages (id, thread_id, org_id, sender_id, from_desk, body, at, received_at, time_unverified)
    select gen_random_uuid(), borrowed.id, users.org_id, users.id, true, 'Sal de ahí.', at, at, false
    from borrowed, users where email like 'lucia@%'`

describe('a thread that two firms shared in 1.0.0', () => {
    test.override({
        testServerOptions: {
            startAt: DUMPED_AT,
            createDatabase: () => restoreDump(BORROWED_THREAD),
        },
    })

    test('is divided between them', async ({ testServer }) => {
        const [gus, tomas, inigo, lucia] = await Promise.all(
            ['gus', 'tomas', 'inigo', 'lucia'].map((name) =>
                getRecordedActor(testServer, name),
            ),
        )
        const { id } = (await getThreads(gus)).find(
            ({ roundName }) => roundName === 'Shared round',
        )

        await sendMessage(lucia, id, '¿Sigues ahí?')

        for (const reader of [inigo, lucia]) {
            expect(await getMessageBodies(reader, id)).toEqual([
                'Sal de ahí.',
                '¿Sigues ahí?',
            ])
            expect((await getThreads(reader))[0]).toMatchObject({
                id,
                roundName: null,
            })
        }
        for (const reader of [gus, tomas])
            expect((await getMessageBodies(reader, id)).join()).not.toContain(
                'ahí',
            )
    })
})

// The desk wrote to both assignees of "Shared round". Then Tomás started it, and it wrote again.
const CLAIMED_ROUND = `
    reset search_path;
    with started as (
        update rounds set status = 'in_progress', patroller_id = users.id, started_at = latest_at + interval '1 minute'
        from itineraries, threads, users
        where itineraries.id = itinerary_id and threads.id = rounds.id and name = 'Shared round' and email like 'tomas@%'
        returning rounds.id, started_at as at
    )
    insert into messages (id, thread_id, org_id, sender_id, from_desk, body, at, received_at, time_unverified)
    select gen_random_uuid(), thread_id, org_id, sender_id, true, 'The code is 12.', started.at, started.at, false
    from started join messages on thread_id = started.id`

describe('a round that one of two assignees had started in 1.0.0', () => {
    test.override({
        testServerOptions: {
            startAt: DUMPED_AT,
            createDatabase: () => restoreDump(CLAIMED_ROUND),
        },
    })

    test('leaves the other what was written until then', async ({
        testServer,
    }) => {
        const gus = await getRecordedActor(testServer, 'gus')
        const tomas = await getRecordedActor(testServer, 'tomas')
        const { id } = (await getThreads(tomas)).find(
            ({ roundName }) => roundName === 'Shared round',
        )
        const toBoth = 'The reception key is in the safe.'

        expect(await getMessageBodies(tomas, id)).toEqual([
            toBoth,
            'The code is 12.',
        ])
        expect(await getMessageBodies(gus, id)).toEqual([toBoth])
    })
})
