import { randomUUID } from 'node:crypto'
import type { CallParts } from '@wardline/domain/api/endpoint'
import { errorReply } from '@wardline/domain/api/problems'
import { expect } from 'vitest'
import { cases, formatRoute } from './test/access/cases.ts'
import { fingerprint, send } from './test/access/isolationChecks.ts'
import { test } from './test/scenario.ts'

test('a malformed or oversized request to any route gets the one error shape, and changes nothing', async ({
    testServer,
    firm: { admin, operator, guard },
}) => {
    const people = { admin, operator, patroller: guard }
    const before = await fingerprint(testServer)

    for (const {
        endpoint,
        allowed: [role],
    } of cases) {
        const toParams = (value: string) =>
            Object.fromEntries(
                (endpoint.path.match(/(?<=:)\w+/g) ?? []).map((name) => [
                    name,
                    value,
                ]),
            )
        const params = toParams(randomUUID())
        const query = { at: testServer.clock.now() }
        const absent = endpoint.body?.safeParse(null).success ? [] : ['null']
        const malformed = ['{"note": "cut off', '[]', '', ...absent].map(
            (body) => ({ params, query, body }),
        )
        const badRequests: [CallParts[], number[]][] = [
            [endpoint.body ? malformed : [], [400, 415]],
            [
                endpoint.body
                    ? [
                          {
                              params,
                              query,
                              body: JSON.stringify({
                                  note: 'x'.repeat(2_000_000),
                              }),
                          },
                      ]
                    : [],
                [413],
            ],
            [endpoint.params ? [{ params: toParams('not-an-id') }] : [], [400]],
        ]

        for (const [calls, statuses] of badRequests) {
            for (const call of calls) {
                const { status, text } = await send(
                    testServer,
                    endpoint,
                    people[role].token,
                    call,
                )
                expect
                    .soft(statuses, `${formatRoute(endpoint)}: ${text}`)
                    .toContain(status)
                expect
                    .soft(
                        errorReply.strict().safeParse(JSON.parse(text)).error,
                        `${formatRoute(endpoint)}: ${text}`,
                    )
                    .toBeUndefined()
            }
        }
    }

    expect(await fingerprint(testServer)).toEqual(before)
})

test('the OpenAPI document describes every endpoint', async ({
    testServer,
}) => {
    const { paths } = (
        await testServer.server.app.inject('/api/openapi.json')
    ).json()

    const undescribed = cases.filter(
        ({ endpoint: { method, path } }) =>
            !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
    )

    expect(undescribed).toEqual([])
})

test('each operation has an id of its own, and refers to the shared schemas by name', async ({
    testServer,
}) => {
    const reply = await testServer.server.app.inject('/api/openapi.json')
    const { paths, components } = reply.json()

    const ids = Object.values(paths).flatMap((methods) =>
        Object.values(methods).map(({ operationId }) => operationId),
    )
    expect(ids.filter((id) => !/^[a-z]+[A-Z][A-Za-z]+$/.test(id))).toEqual([])
    expect([...new Set(ids)]).toEqual(ids)
    expect(paths['/api/alerts/{alertId}'].get.operationId).toBe('getAlertsById')
    const { responses } = paths['/api/sos'].post
    expect(
        [200, 'default'].map(
            (status) =>
                responses[status].content['application/json'].schema.$ref,
        ),
    ).toEqual(['#/components/schemas/Alert', '#/components/schemas/ErrorReply'])
    const referred = reply.body.matchAll(
        /"\$ref":"(?:#\/components\/schemas\/)?([^"]+)"/g,
    )
    expect(
        [...referred]
            .map(([, name]) => name)
            .filter((name) => !components.schemas[name]),
    ).toEqual([])
})
