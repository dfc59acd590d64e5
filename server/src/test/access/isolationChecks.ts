import {
    buildPath,
    type CallParts,
    type Endpoint,
} from '@wardline/domain/api/endpoint'
import { PHOTO_TYPE, photosApi } from '@wardline/domain/photos/api'
import { sql } from 'kysely'
import type { TestServer } from '../../../../testing/testServer.ts'
import type { TenantFixture } from './tenantFixture.ts'

export type RecordKind = keyof TenantFixture['ids']

/** A body that is a string or bytes goes as it is. */
export async function send(
    testServer: TestServer,
    endpoint: Endpoint,
    token: string | undefined,
    { body, ...parts }: CallParts,
) {
    const isRaw = body instanceof Uint8Array || typeof body === 'string'
    const reply = await testServer.server.app.inject({
        method: endpoint.method,
        url: buildPath(endpoint, parts),
        body: isRaw ? Buffer.from(body) : JSON.stringify(body),
        headers: {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(body !== undefined && {
                'content-type':
                    endpoint === photosApi.upload
                        ? PHOTO_TYPE
                        : 'application/json',
            }),
        },
    })
    return { status: reply.statusCode, text: reply.body }
}

export function mapStrings(
    value: unknown,
    change: (text: string) => string,
): unknown {
    if (typeof value === 'string') return change(value)
    if (Array.isArray(value))
        return value.map((item) => mapStrings(item, change))
    if (value?.constructor !== Object) return value
    return Object.fromEntries(
        Object.entries(value).map(([key, item]) => [
            key,
            mapStrings(item, change),
        ]),
    )
}

/** The kinds of the fixture's records that a call names, in its path, query or body. */
export function findRecordKinds(call: CallParts, { ids }: TenantFixture) {
    const written = JSON.stringify(call)
    return (Object.keys(ids) as RecordKind[]).filter((kind) =>
        written.includes(ids[kind]),
    )
}

export function replaceIds(
    call: CallParts,
    own: TenantFixture,
    kinds: RecordKind[],
    other: (kind: RecordKind) => string,
) {
    const swaps = new Map(kinds.map((kind) => [own.ids[kind], other(kind)]))
    return mapStrings(call, (text) => swaps.get(text) ?? text) as CallParts
}

/** The fixture's name and ids that appear in a reply. */
export function findLeaks({ name, ids }: TenantFixture, reply: string) {
    return [name, ...Object.values(ids)].filter((trace) =>
        reply.includes(trace),
    )
}

/** One SQL aggregate over the rows `t` of each table, by table. */
export async function aggregateTables<Value>(
    { db }: TestServer,
    aggregate: string,
) {
    const { rows: tables } = await sql<{
        name: string
    }>`select tablename as name from pg_tables where schemaname = 'public' order by name`.execute(
        db,
    )
    const columns = tables.map(
        ({ name }) =>
            sql`(select ${sql.raw(aggregate)} from ${sql.table(name)} t) as ${sql.id(name)}`,
    )
    const { rows } = await sql<
        Record<string, Value>
    >`select ${sql.join(columns)}`.execute(db)
    return rows[0]!
}

/** A digest of every row, by table. */
export function fingerprint(testServer: TestServer) {
    return aggregateTables(
        testServer,
        "md5(string_agg(t::text, '' order by t::text))",
    )
}
