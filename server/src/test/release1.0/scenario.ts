import { hash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { PHOTO_TYPE } from '@wardline/domain/photos/api'
import pg from 'pg'
import { createCaller } from '../../../../dev/server/fixtures/caller.ts'
import { createActor } from '../../../../dev/server/fixtures/firm.ts'
import { createScratchDatabase } from '../../../../dev/server/postgres.ts'
import type { RunningServer } from '../../../../dev/server/runningServer.ts'
import { test as base } from '../scenario.ts'
import credentials from './credentials.json' with { type: 'json' }

type Person = keyof typeof credentials.tokens

export const DUMPED_AT = Date.parse('2027-03-17T22:30:00Z')

const read = (file: string) =>
    readFileSync(new URL(file, import.meta.url), 'utf8')

/** The database as 1.0.0 left it, not yet migrated, with any further statements run on it. */
export async function restoreDump(further = '') {
    const scratch = await createScratchDatabase()
    const client = new pg.Client(scratch.url)
    await client.connect()
    await client
        .query(read('database.sql'))
        .then(() => client.query(further))
        .finally(() => client.end())
    return scratch
}

/** Today's server, started on that database at the moment when it was dumped. */
export const test = base.extend({
    testServerOptions: {
        startAt: DUMPED_AT,
        createDatabase: restoreDump,
    },
})

export function readRecorded(
    file: 'replies' | 'writes' | 'laterRounds',
    revive?: (field: string, value: never) => unknown,
) {
    return read(`${file}.jsonl`)
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line, revive))
}

/** Sends a request as 1.0.0 took it, bypassing today's schemas, and gives the reply in the recorded form. */
export async function send(
    { url }: RunningServer,
    as: Person,
    path: string,
    json?: unknown,
) {
    const reply = await fetch(url + path, {
        method: json ? 'POST' : 'GET',
        headers: {
            authorization: `Bearer ${credentials.tokens[as]}`,
            'content-type': 'application/json',
        },
        body: JSON.stringify(json),
    })
    const body =
        reply.headers.get('content-type') === PHOTO_TYPE
            ? { sha256: hash('sha256', await reply.bytes()) }
            : await reply.json()
    return { as, path, status: reply.status, body }
}

/** Someone who is still signed in with their token from 1.0.0. */
export async function getRecordedActor(server: RunningServer, person: Person) {
    const token = credentials.tokens[person]
    const { membership } = await createCaller(server.url, token)(signInApi.me)
    const { id, displayName, email, role } = membership!.user
    return createActor(server, { id, name: displayName, email, role }, token)
}
