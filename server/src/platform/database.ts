import { Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Tables } from './tables.ts'

/** A pool or an open transaction. */
export type Db = Kysely<Tables>

export interface Database {
    readonly db: Db
    /** Kept for SOS alone, so that a call for help never queues behind a backlog. */
    readonly emergencyDb: Db
    readonly pool: pg.Pool
    readonly emergencyPool: pg.Pool
    /** An unconnected client of its own, for LISTEN. */
    readonly newClient: () => pg.Client
    readonly close: () => Promise<void>
}

const CONNECTIONS = 10
const EMERGENCY_CONNECTIONS = 3
const CONNECT_TIMEOUT_MS = 10_000

// Counts and identity columns stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

// A dropped connection also fails the query that was on it, and that is where it is reported.
// With no listener, the event would end the process.
function leaveToTheQuery(): void {}

function openPool(config: pg.PoolConfig): pg.Pool {
    return new pg.Pool(config)
        .on('error', leaveToTheQuery)
        .on('connect', (client) => client.on('error', leaveToTheQuery))
}

export function connectDatabase(url: string): Database {
    const link = {
        connectionString: url,
        keepAlive: true,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    }
    const pool = openPool({
        ...link,
        application_name: 'wardline',
        max: CONNECTIONS,
    })
    const emergencyPool = openPool({
        ...link,
        application_name: 'wardline-sos',
        max: EMERGENCY_CONNECTIONS,
        idleTimeoutMillis: 0,
    })
    return {
        db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
        emergencyDb: new Kysely({
            dialect: new PostgresDialect({ pool: emergencyPool }),
        }),
        pool,
        emergencyPool,
        newClient: () =>
            new pg.Client({ ...link, application_name: 'wardline-listen' }),
        close: async () => {
            await Promise.all([pool.end(), emergencyPool.end()])
        },
    }
}

export function violates(error: unknown, constraint: string): boolean {
    return error instanceof pg.DatabaseError && error.constraint === constraint
}
