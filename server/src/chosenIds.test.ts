import { randomUUID } from 'node:crypto'
import type { CallParts } from '@wardline/domain/api/endpoint'
import { messagesApi } from '@wardline/domain/messages/api'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { expect } from 'vitest'
import type { TestServer } from '../../testing/testServer.ts'
import { sendAllReads, cases, formatRoute, reads } from './test/access/cases.ts'
import {
    findChosenIds,
    listIdFields,
    findIds,
    countAddedRows,
} from './test/access/chosenIds.ts'
import {
    type TenantFixture,
    createTenantFixtures,
    createTenantFixture,
} from './test/access/tenantFixture.ts'
import { GUARDS, MEMBERS, type RouteCase } from './test/access/routeCase.ts'
import { mapStrings, send } from './test/access/isolationChecks.ts'
import { test } from './test/scenario.ts'

/** Makes a case's call once under each id, in place of whatever id its caller would have chosen. */
async function sendUnder(
    fixture: TenantFixture<TestServer>,
    { endpoint, allowed: [role], callFor }: RouteCase,
    ids: string[],
) {
    const { testServer, people } = fixture
    const call = await callFor(fixture)
    const chosen = await findChosenIds(testServer, call)
    if (chosen.length === 0) return null
    const statuses: number[] = []
    const rowsAdded = await countAddedRows(testServer, async () => {
        for (const id of ids) {
            const swapped = mapStrings(call, (text) =>
                chosen.includes(text) ? id : text,
            )
            const { status } = await send(
                testServer,
                endpoint,
                people[role].token,
                swapped as CallParts,
            )
            statuses.push(status)
        }
    })
    return { statuses, rowsAdded }
}

/** What these reads give where each id in their path is, in turn, each of the ids. */
async function readUnder(
    fixture: TenantFixture<TestServer>,
    which: RouteCase[],
    ids: string[],
) {
    const named = which.flatMap((read) =>
        (read.endpoint.path.match(/(?<=:)\w+/g) ?? []).flatMap((param) =>
            ids.map((id) => ({
                ...read,
                callFor: async () => {
                    const call = await read.callFor(fixture)
                    return { ...call, params: { ...call.params, [param]: id } }
                },
            })),
        ),
    )
    return (await sendAllReads(fixture, named)).filter(
        ({ status }) => status === 200,
    )
}

/** Records of one name or one instant come in no fixed order. */
function inAnyOrder(replies: { text: string }[]) {
    return replies.map(({ text }) => text.split(/[,[\]{}]/).sort())
}

const writesWithIds = cases.filter(
    ({ endpoint }) =>
        endpoint.method !== 'GET' && listIdFields(endpoint).length > 0,
)

test('the access cases fill every field in which a write takes an id, optional ones too', async ({
    testServer,
    firm,
}) => {
    const fixture = await createTenantFixture(testServer, firm, 'Riverside')
    const declared = new Set<string>()
    const filled = new Set<string>()

    for (const { endpoint, callFor } of writesWithIds) {
        for (const field of listIdFields(endpoint))
            declared.add(`${formatRoute(endpoint)} ${field}`)
        for (const { field } of findIds(await callFor(fixture)))
            filled.add(`${formatRoute(endpoint)} ${field}`)
    }

    // A wrong photo is dropped from these and not refused, so they have a test of their own.
    expect([...declared].filter((field) => !filled.has(field))).toEqual([
        `${formatRoute(messagesApi.send)} body.photoId`,
        `${formatRoute(occurrencesApi.report)} body.photoIds`,
        `${formatRoute(occurrencesApi.edit)} body.photoIds`,
    ])
})

test(
    'a write under someone else’s id goes as under a new one, and neither side gets anything of the other’s',
    { timeout: 180_000 },
    async ({ testServer, firm }) => {
        const { ours, colleagues, rivals } = await createTenantFixtures(
            testServer,
            firm,
        )
        const everyKind = [...new Set(Object.values(ours.ids))]
        const unshared = everyKind.map(() => randomUUID())
        const writes = []
        for (const routeCase of writesWithIds) {
            // The first comes again at the end, as after a lost reply.
            const first = randomUUID()
            const baseline = await sendUnder(ours, routeCase, [
                first,
                ...unshared,
                first,
            ])
            if (baseline) writes.push({ routeCase, first, baseline })
        }
        expect(
            new Set(writes.map(({ baseline }) => baseline.statuses[0])),
        ).toEqual(new Set([200]))
        const borrowed = [...everyKind, ...writes.map(({ first }) => first)]
        const secrets = [ours.name, ...unshared]

        // Colleagues share their firm's sites and plans, and all that its desk reads.
        for (const [other, writers, readers] of [
            [rivals, MEMBERS, MEMBERS],
            [colleagues, ['patroller', 'operator'], GUARDS],
        ] as [
            TenantFixture<TestServer>,
            readonly string[],
            readonly string[],
        ][]) {
            const separateReads = reads.filter(({ allowed }) =>
                readers.includes(allowed[0]),
            )
            const oursSaw = await sendAllReads(ours, separateReads)

            for (const { routeCase, first, baseline } of writes) {
                if (!writers.includes(routeCase.allowed[0])) continue
                expect
                    .soft(
                        await sendUnder(other, routeCase, [
                            first,
                            ...everyKind,
                            first,
                        ]),
                        `${formatRoute(routeCase.endpoint)} by ${other.name}`,
                    )
                    .toEqual(baseline)
            }

            const byOurIds = await readUnder(other, separateReads, borrowed)
            const theySee = JSON.stringify([
                byOurIds,
                await sendAllReads(other, separateReads),
            ])
            expect
                .soft(secrets.filter((secret) => theySee.includes(secret)))
                .toEqual([])
            for (const reply of byOurIds)
                expect.soft(oursSaw).not.toContainEqual(reply)
            expect
                .soft(inAnyOrder(await sendAllReads(ours, separateReads)))
                .toEqual(inAnyOrder(oursSaw))
        }
    },
)
