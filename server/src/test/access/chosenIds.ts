import type { CallParts, Endpoint } from '@wardline/domain/api/endpoint'
import { z } from 'zod'
import type { TestServer } from '../../../../testing/testServer.ts'
import { aggregateTables } from './isolationChecks.ts'

type JsonSchema = z.core.JSONSchema.JSONSchema

function listIdPaths(schema: JsonSchema, path: string): string[] {
    if (schema.format === 'uuid') return [path]
    const { properties = {}, items = [], anyOf = [], oneOf = [] } = schema
    return [
        ...Object.entries(properties).flatMap(([name, inner]) =>
            listIdPaths(inner as JsonSchema, `${path}.${name}`),
        ),
        ...[items, anyOf, oneOf]
            .flat()
            .flatMap((inner) => listIdPaths(inner as JsonSchema, path)),
    ]
}

/** Every field in which an endpoint takes an id, such as `body.clientId`. */
export function listIdFields(endpoint: Endpoint) {
    return (['params', 'query', 'body'] as const).flatMap((part) =>
        listIdPaths(
            z.toJSONSchema(endpoint[part] ?? z.any(), {
                io: 'input',
                unrepresentable: 'any',
            }),
            part,
        ),
    )
}

/** Each id in a call, with its field. */
export function findIds(
    value: unknown,
    path: string[] = [],
): { field: string; id: string }[] {
    const id = z.uuid().safeParse(value).data
    if (id) return [{ field: path.join('.'), id }]
    if (Array.isArray(value))
        return value.flatMap((item) => findIds(item, path))
    if (value?.constructor !== Object) return []
    return Object.entries(value).flatMap(([name, item]) =>
        findIds(item, [...path, name]),
    )
}

/** The ids that the caller has made up for a call, which are those that no row holds yet. */
export async function findChosenIds(testServer: TestServer, call: CallParts) {
    const ids = findIds(call).map(({ id }) => id)
    const stored = JSON.stringify(
        await aggregateTables(testServer, "json_agg(to_jsonb(t) - 'bytes')"),
    )
    return ids.filter((id) => !stored.includes(id))
}

/** How many rows some work added to each table. */
export async function countAddedRows(
    testServer: TestServer,
    work: () => Promise<void>,
) {
    const before = await aggregateTables<number>(testServer, 'count(*)')
    await work()
    const after = await aggregateTables<number>(testServer, 'count(*)')
    return Object.entries(after)
        .filter(([table, count]) => count !== before[table])
        .map(([table, count]) => `${table}: ${count - before[table]!}`)
}
