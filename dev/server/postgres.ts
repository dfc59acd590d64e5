import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import pg from 'pg'
import { SetupError } from './setupError.ts'

// Where Debian's and everyone else's PostgreSQL keep their sockets. psql looks there too, and pg does not.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp']

/** A database on the server that `DATABASE_URL` or the usual `PG*` variables name, or else on this computer. */
export function getDatabaseUrl(name: string): string {
    const {
        DATABASE_URL,
        PGHOST,
        PGPORT = '5432',
        PGUSER = userInfo().username,
    } = process.env
    if (DATABASE_URL)
        return Object.assign(new URL(DATABASE_URL), { pathname: `/${name}` })
            .href
    const host =
        PGHOST ??
        SOCKET_FOLDERS.find((folder) =>
            existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
        ) ??
        'localhost'
    return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/${name}`
}

export async function withAdminClient<Result>(
    work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
    const client = new pg.Client(
        process.env.DATABASE_URL ??
            getDatabaseUrl(process.env.PGDATABASE ?? 'postgres'),
    )
    try {
        await client.connect()
        return await work(client)
    } catch (error) {
        const { message, code } = error as NodeJS.ErrnoException
        throw new SetupError(
            `PostgreSQL at ${client.host}:${client.port} cannot be used (${message || String(code)}). Start it and let "${String(client.user)}" create databases (sudo -u postgres createuser --createdb ${String(client.user)}), or set DATABASE_URL.`,
        )
    } finally {
        await client.end()
    }
}

export async function ensureDatabase(
    name: string,
    template = 'template1',
): Promise<string> {
    await withAdminClient(async (client) => {
        const { rowCount } = await client.query(
            'select from pg_database where datname = $1',
            [name],
        )
        if (rowCount === 0)
            await client.query(
                `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`,
            )
    })
    return getDatabaseUrl(name)
}

export interface ScratchDatabase {
    readonly name: string
    readonly url: string
    readonly drop: () => Promise<void>
}

/** An empty database, or a copy of the one named. */
export async function createScratchDatabase(
    template?: string,
): Promise<ScratchDatabase> {
    const name = `wardline_scratch_${randomBytes(6).toString('hex')}`
    return {
        name,
        url: await ensureDatabase(name, template),
        // "with (force)" is refused to an ordinary role while autovacuum is at work there.
        drop: () =>
            withAdminClient(async (client) => {
                await client.query(
                    `alter database ${name} allow_connections false`,
                )
                await client.query(
                    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
                    [name],
                )
                await client.query(`drop database ${name}`)
            }),
    }
}
