import { randomUUID } from 'node:crypto'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { CallParts } from '@wardline/domain/api/endpoint'
import { SIGNED_OUT_CLOSE_CODE, LIVE_PATH } from '@wardline/domain/live/frames'
import { expect } from 'vitest'
import { openLiveWithoutHello } from '../../dev/server/fixtures/liveClient.ts'
import type { TestServer } from '../../testing/testServer.ts'
import { issueToken } from './tokens/operations.ts'
import { sendAllReads, cases, formatRoute } from './test/access/cases.ts'
import {
    type TenantFixture,
    createTenantFixtures,
} from './test/access/tenantFixture.ts'
import type { RouteCase, CallerKind } from './test/access/routeCase.ts'
import {
    fingerprint,
    type RecordKind,
    findRecordKinds,
    send,
    findLeaks,
    replaceIds,
} from './test/access/isolationChecks.ts'
import { test } from './test/scenario.ts'

function outsiderToken({ db, clock }: TestServer) {
    return issueToken(
        db,
        { email: 'kim@elsewhere.example', userId: null },
        clock.now(),
    )
}

async function expectOthersRefused(
    { endpoint, allowed }: RouteCase,
    call: CallParts,
    { testServer, people }: TenantFixture<TestServer>,
    outsider: string,
) {
    const callers: [CallerKind, string | undefined, number, string][] = [
        ['nobody', undefined, 401, 'signInNeeded'],
        ['nobody', 'never-issued', 401, 'signInNeeded'],
        ['outsider', outsider, 403, 'customersOnly'],
        ['patroller', people.patroller.token, 403, 'notYourRole'],
        ['operator', people.operator.token, 403, 'notYourRole'],
        ['admin', people.admin.token, 403, 'notYourRole'],
    ]
    for (const [callerKind, token, status, code] of callers) {
        if (allowed.includes(callerKind)) continue
        expect
            .soft(
                await send(testServer, endpoint, token, call),
                `${formatRoute(endpoint)} as ${callerKind}`,
            )
            .toEqual({ status, text: expect.stringContaining(code) })
    }
}

/** The rightful caller names the other tenant's records: each one alone, and then all together. */
async function expectInaccessible(
    { endpoint, allowed: [role] }: RouteCase,
    call: CallParts,
    ours: TenantFixture<TestServer>,
    other: TenantFixture<TestServer>,
) {
    const kinds = findRecordKinds(call, ours)
    const attempt = (
        swapped: RecordKind[],
        idOf: (kind: RecordKind) => string,
    ) =>
        send(
            ours.testServer,
            endpoint,
            ours.people[role].token,
            replaceIds(call, ours, swapped, idOf),
        )

    for (const swapped of [
        ...kinds.map((kind) => [kind]),
        ...(kinds.length > 1 ? [kinds] : []),
    ]) {
        const what = `${formatRoute(endpoint)} with ${other.name}'s ${swapped.join(', ')}`
        const reply = await attempt(swapped, (kind) => other.ids[kind])
        expect
            .soft(reply, `${what}, against ids that do not exist`)
            .toEqual(await attempt(swapped, () => randomUUID()))
        // An id that only filters a list may simply match nothing.
        const onlyFilters = endpoint.method === 'GET' && !endpoint.params
        expect
            .soft(
                onlyFilters ? [200, 404] : [404],
                `${what}: ${reply.text.slice(0, 150)}`,
            )
            .toContain(reply.status)
    }
}

test('every route that the server has is tried here', ({ testServer }) => {
    const tried = new Set(cases.map(({ endpoint }) => endpoint))

    const others = testServer.server.routes.filter(
        ({ endpoint }) => !endpoint || !tried.has(endpoint),
    )

    expect(others.map(formatRoute)).toEqual([
        'GET /api/openapi.json',
        `GET ${LIVE_PATH}`,
    ])
})

test(
    'each route serves its rightful caller, and for anyone else shows and changes nothing',
    { timeout: 180_000 },
    async ({ testServer, firm }) => {
        const { ours, colleagues, rivals } = await createTenantFixtures(
            testServer,
            firm,
        )
        const outsider = await outsiderToken(testServer)
        const rivalsSaw = await sendAllReads(rivals)

        for (const routeCase of cases) {
            const {
                endpoint,
                allowed: [role],
            } = routeCase
            const strangers =
                role === 'patroller' ? [rivals, colleagues] : [rivals]
            const call = await routeCase.callFor(ours)
            const before = await fingerprint(testServer)

            await expectOthersRefused(routeCase, call, ours, outsider)
            // An SOS is never refused for its round, so it has a test of its own.
            for (const other of endpoint === sosApi.press ? [] : strangers)
                await expectInaccessible(routeCase, call, ours, other)
            expect
                .soft(
                    await fingerprint(testServer),
                    `rows after refusing ${formatRoute(endpoint)}`,
                )
                .toEqual(before)

            const { status, text } = await send(
                testServer,
                endpoint,
                ours.people[role].token,
                call,
            )
            expect
                .soft(
                    status,
                    `${formatRoute(endpoint)} as ${role}: ${text.slice(0, 150)}`,
                )
                .toBe(200)
            expect
                .soft(
                    strangers.flatMap((other) => findLeaks(other, text)),
                    `the reply to ${formatRoute(endpoint)}`,
                )
                .toEqual([])
        }

        expect(await sendAllReads(rivals)).toEqual(rivalsSaw)
    },
)

test('the socket sends no snapshot to an unknown token, or to an address with no organisation', async ({
    testServer,
}) => {
    for (const token of ['never-issued', await outsiderToken(testServer)]) {
        const client = await openLiveWithoutHello(testServer.url)
        client.send({ type: 'hello', token })

        expect(await client.closed).toBe(SIGNED_OUT_CLOSE_CODE)
        expect(client.frames.filter(({ type }) => type !== 'error')).toEqual([])
    }
})
