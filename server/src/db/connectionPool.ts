import assert from 'node:assert'
import { addAbortListener } from 'node:events'
import { Socket } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { callbackify } from 'node:util'
import type { PostgresPool } from 'kysely'
import pg from 'pg'

const TOO_MANY_CONNECTIONS = '53300'
// The session is being ended, or it began on a read-only database and stays so after that has recovered.
const UNUSABLE_SESSION = /^(?:57P|25006)/

const RETRY_INTERVAL = 50
/** One for SOS and one for LISTEN, whether in this process or another. */
const SHRINK_BY = 2
const GROW_INTERVAL = 500
const SHRINK_TIMEOUT = 250

export function hasCode(error: unknown, sqlState: string): boolean {
    return error instanceof pg.DatabaseError && error.code === sqlState
}

/** Connects, and tries again until the timeout for as long as PostgreSQL has no connection left to grant. */
export async function connectWithRetry<Client>(
    connect: () => Promise<Client>,
    timeout: number,
    onRefused: () => void,
): Promise<Client> {
    const giveUpAt = performance.now() + timeout
    for (;;) {
        try {
            return await connect()
        } catch (error) {
            const refused = hasCode(error, TOO_MANY_CONNECTIONS)
            if (!refused || performance.now() >= giveUpAt) throw error
            onRefused()
            await sleep(RETRY_INTERVAL)
        }
    }
}

// A dropped connection also fails the query that was on it, and that is where it is reported.
// With no listener, the event would end the process.
function ignoreError(): void {}

function getSocket(client: pg.PoolClient): Socket {
    const { stream } = client.connection
    assert(stream instanceof Socket)
    return stream
}

type ConnectCallback = Parameters<pg.Pool['connect']>[0]

/** A pool that waits when PostgreSQL is out of connections, and can give some of its own back. */
export class ConnectionPool extends pg.Pool {
    readonly #fullSize = this.options.max
    readonly #timeout: number
    readonly #onRefused: () => void
    readonly #open = new Set<pg.PoolClient>()
    readonly #unusable = new WeakSet<pg.PoolClient>()
    #shrunkAt = 0
    #growTimer: NodeJS.Timeout | undefined

    /** `timeout` is how long a connection in use may be silent before both ends give it up. 0 is for ever. */
    constructor(config: pg.PoolConfig, timeout: number, onRefused: () => void) {
        super({
            ...config,
            connectionTimeoutMillis: timeout,
            // These free the locks and the work of a connection whose process has stopped responding.
            statement_timeout: timeout,
            idle_in_transaction_session_timeout: timeout,
        })
        this.#timeout = timeout
        this.#onRefused = onRefused
        // pg's own query_timeout fails the query but leaves its stalled connection in the pool, so the socket is timed instead.
        this.on('error', ignoreError)
            .on('connect', (client) => {
                this.#watch(client)
            })
            .on('acquire', (client) => getSocket(client).setTimeout(timeout))
            .on('release', (_error, client) => getSocket(client).setTimeout(0))
            .on('remove', (client) => this.#open.delete(client))
    }

    /** Unlike `totalCount`, it leaves out connections that PostgreSQL has yet to grant. */
    get openCount(): number {
        return this.#open.size
    }

    override connect(): Promise<pg.PoolClient>
    override connect(callback: ConnectCallback): void
    override connect(callback?: ConnectCallback): Promise<unknown> | undefined {
        if (!callback) return this.#checkOut()
        // `query` calls this form.
        callbackify(() => this.#checkOut())((error, client) => {
            callback(error, client, (releaseError?: Error) => {
                client.release(releaseError)
            })
        })
        return undefined
    }

    /** This pool, until the signal aborts. That closes the connections in use through it, and PostgreSQL then ends their queries. */
    until(signal: AbortSignal): PostgresPool {
        return {
            options: this.options,
            end: () => Promise.resolve(),
            connect: async () => {
                const client = await this.#checkOut()
                const release = client.release.bind(client)
                const listener = addAbortListener(signal, () => {
                    getSocket(client).destroy(
                        new Error('The work was stopped.'),
                    )
                })
                client.release = () => {
                    listener[Symbol.dispose]()
                    release(signal.aborted)
                }
                return client
            },
        }
    }

    /** Gives connections back, down to `keep`: idle ones now, and busy ones as they finish. It then grows again by itself. */
    shrink(keep: number): void {
        const size = Math.max(keep, this.openCount - SHRINK_BY)
        if (size < this.options.max) {
            this.options.max = size
            this.#shrunkAt = performance.now()
        }
        for (
            let left = Math.min(this.idleCount, this.#surplus);
            left > 0;
            left--
        )
            this.#checkOutAndRelease()
        this.#growLater()
    }

    /** Ends the work that still holds surplus connections a moment after `shrink`. Its transactions roll back. */
    abortSurplus(): void {
        if (performance.now() - this.#shrunkAt < SHRINK_TIMEOUT) return
        for (const client of [...this.#open].slice(this.options.max)) {
            this.#open.delete(client)
            getSocket(client).destroy(
                new Error('The connection was needed for emergencies.'),
            )
        }
    }

    get #surplus(): number {
        return this.openCount - this.options.max
    }

    #watch(client: pg.PoolClient): void {
        this.#open.add(client)
        client.on('error', ignoreError)
        client.connection.on(
            'errorMessage',
            ({ code = '' }: pg.DatabaseError) => {
                if (UNUSABLE_SESSION.test(code)) this.#unusable.add(client)
            },
        )
        const socket = getSocket(client)
        socket.on('timeout', () =>
            socket.destroy(
                new Error(`PostgreSQL was silent for ${this.#timeout} ms.`),
            ),
        )
    }

    async #checkOut(): Promise<pg.PoolClient> {
        const client = await connectWithRetry(
            () => super.connect(),
            this.#timeout,
            this.#onRefused,
        )
        const release = client.release.bind(client)
        client.release = (releaseError) => {
            const close =
                Boolean(releaseError) ||
                this.#surplus > 0 ||
                this.#unusable.has(client)
            if (close) this.#open.delete(client)
            release(close)
        }
        return client
    }

    /** pg acts on a new size only as a connection goes out or comes back. */
    #checkOutAndRelease(): void {
        this.#checkOut().then((client) => {
            client.release()
        }, ignoreError)
    }

    #growLater(): void {
        clearTimeout(this.#growTimer)
        if (this.options.max === this.#fullSize) return
        this.#growTimer = setTimeout(() => {
            this.options.max++
            if (this.waitingCount > 0) this.#checkOutAndRelease()
            this.#growLater()
        }, GROW_INTERVAL).unref()
    }
}
