import { randomUUID } from 'node:crypto'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { CallParts } from '@wardline/domain/api/endpoint'
import { CLOSED_SIGNED_OUT, LIVE_PATH } from '@wardline/domain/live/frames'
import { expect } from 'vitest'
import { dialLive } from '../../dev/server/liveClient.ts'
import type { Stage } from '../../dev/server/stage.ts'
import { issueToken } from './tokens/operations.ts'
import { allReadsOf, cases, nameOf } from './test/access/cases.ts'
import { type Patch, threePatches } from './test/access/patch.ts'
import type { RouteCase, Standing } from './test/access/routeCase.ts'
import {
    fingerprint,
    type Kind,
    kindsIn,
    send,
    tracesOf,
    withIds,
} from './test/access/trespass.ts'
import { test } from './test/scenario.ts'

function outsiderToken({ db, clock }: Stage) {
    return issueToken(
        db,
        { email: 'kim@elsewhere.example', userId: null },
        clock.now(),
    )
}

async function expectOthersTurnedAway(
    { endpoint, allowed }: RouteCase,
    call: CallParts,
    { stage, people }: Patch<Stage>,
    outsider: string,
) {
    const callers: [Standing, string | undefined, number, string][] = [
        ['nobody', undefined, 401, 'signInNeeded'],
        ['nobody', 'never-issued', 401, 'signInNeeded'],
        ['outsider', outsider, 403, 'customersOnly'],
        ['patroller', people.patroller.token, 403, 'notYourRole'],
        ['operator', people.operator.token, 403, 'notYourRole'],
        ['admin', people.admin.token, 403, 'notYourRole'],
    ]
    for (const [standing, token, status, code] of callers) {
        if (allowed.includes(standing)) continue
        expect
            .soft(
                await send(stage, endpoint, token, call),
                `${nameOf(endpoint)} as ${standing}`,
            )
            .toEqual({ status, text: expect.stringContaining(code) })
    }
}

/** The rightful caller names the other patch's records: each one alone, and then all together. */
async function expectOutOfReach(
    { endpoint, allowed: [role] }: RouteCase,
    call: CallParts,
    ours: Patch<Stage>,
    other: Patch<Stage>,
) {
    const kinds = kindsIn(call, ours)
    const attempt = (swapped: Kind[], idOf: (kind: Kind) => string) =>
        send(
            ours.stage,
            endpoint,
            ours.people[role].token,
            withIds(call, ours, swapped, idOf),
        )

    for (const swapped of [
        ...kinds.map((kind) => [kind]),
        ...(kinds.length > 1 ? [kinds] : []),
    ]) {
        const what = `${nameOf(endpoint)} with ${other.name}'s ${swapped.join(', ')}`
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

test('every route that the server has is tried here', ({ stage }) => {
    const tried = new Set(cases.map(({ endpoint }) => endpoint))

    const others = stage.server.routes.filter(
        ({ endpoint }) => !endpoint || !tried.has(endpoint),
    )

    expect(others.map(nameOf)).toEqual([
        'GET /api/openapi.json',
        `GET ${LIVE_PATH}`,
    ])
})

test(
    'each route serves its rightful caller, and for anyone else shows and changes nothing',
    { timeout: 180_000 },
    async ({ stage, firm }) => {
        const { ours, colleagues, rivals } = await threePatches(stage, firm)
        const outsider = await outsiderToken(stage)
        const rivalsSaw = await allReadsOf(rivals)

        for (const routeCase of cases) {
            const {
                endpoint,
                allowed: [role],
            } = routeCase
            const strangers =
                role === 'patroller' ? [rivals, colleagues] : [rivals]
            const call = await routeCase.callFor(ours)
            const before = await fingerprint(stage)

            await expectOthersTurnedAway(routeCase, call, ours, outsider)
            // An SOS is never refused for its round, so it has a test of its own.
            for (const other of endpoint === sosApi.press ? [] : strangers)
                await expectOutOfReach(routeCase, call, ours, other)
            expect
                .soft(
                    await fingerprint(stage),
                    `rows after refusing ${nameOf(endpoint)}`,
                )
                .toEqual(before)

            const { status, text } = await send(
                stage,
                endpoint,
                ours.people[role].token,
                call,
            )
            expect
                .soft(
                    status,
                    `${nameOf(endpoint)} as ${role}: ${text.slice(0, 150)}`,
                )
                .toBe(200)
            expect
                .soft(
                    strangers.flatMap((other) => tracesOf(other, text)),
                    `the reply to ${nameOf(endpoint)}`,
                )
                .toEqual([])
        }

        expect(await allReadsOf(rivals)).toEqual(rivalsSaw)
    },
)

test('the socket sends no snapshot to an unknown token, or to an address with no organisation', async ({
    stage,
}) => {
    for (const token of ['never-issued', await outsiderToken(stage)]) {
        const client = await dialLive(stage.url)
        client.send({ type: 'hello', token })

        expect(await client.closed).toBe(CLOSED_SIGNED_OUT)
        expect(client.frames.filter(({ type }) => type !== 'error')).toEqual([])
    }
})
