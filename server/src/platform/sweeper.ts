import { SECOND } from '@wardline/domain/time/units'
import type { Db } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import { type Context, toEmergencyContext } from './context.ts'
import { repeat } from './repeat.ts'

const SWEEP_INTERVAL = SECOND
const ROWS_PER_TURN = 10

interface DueRow {
    readonly id: string
    readonly org_id?: string
}

/** The one row that was fired, or how many were. */
export type Fired = DueRow | number

class RowError extends Error {
    readonly rowId: string

    constructor(rowId: string, cause: unknown) {
        super(`Row ${rowId} failed`, { cause })
        this.rowId = rowId
    }
}

/** Claims and fires one due row in a transaction of its own, so that it fails alone. Returns it, or 0 if none was due. */
export async function fireNext<Row extends DueRow>(
    pool: Db,
    claim: (db: Db) => Promise<Row | undefined>,
    fire: (db: Db, row: Row) => Promise<unknown>,
): Promise<Fired> {
    let row: Row | undefined
    return pool
        .transaction()
        .execute(async (db) => {
            row = await claim(db)
            if (!row) return 0
            await fire(db, row)
            return row
        })
        .catch((error: unknown) => {
            throw row ? new RowError(row.id, error) : error
        })
}

/** One kind of deadline. `fireDue` claims a bounded batch of due rows with `FOR UPDATE SKIP LOCKED`, and fires them. */
export interface Deadline {
    readonly name: string
    readonly fireDue: (
        context: Context,
        now: number,
        skipped: SkippedIds,
    ) => Promise<Fired>
    /** Whether it runs on the connections kept for emergencies. */
    readonly emergency?: boolean
    /** How many of its sweeps may overlap, for a kind that waits on another server. Otherwise 1. */
    readonly concurrency?: number
}

export interface Sweeper {
    /** Fires all that is due, one kind after another. */
    readonly sweep: () => Promise<void>
    /** Sweeps every second. Each kind has its own loop, so a slow or failing one holds up no other. */
    readonly start: () => void
    readonly stop: () => Promise<void>
}

function logSweepError(
    { log }: Context,
    deadline: string,
    error: unknown,
): void {
    log.error({ err: error, deadline }, 'deadline failed and stays due')
}

async function fireAllDue(
    mainContext: Context,
    { name, fireDue, emergency }: Deadline,
    stopSignal?: AbortSignal,
): Promise<void> {
    const context = emergency ? toEmergencyContext(mainContext) : mainContext
    const failed: string[] = []
    // Each organisation with rows due has a turn before any has a second, so one's backlog delays no other's alert.
    const firedInTurn = new Map<string, number>()
    while (!stopSignal?.aborted) {
        const served = [...firedInTurn].flatMap(([orgId, rows]) =>
            rows < ROWS_PER_TURN ? [] : orgId,
        )
        try {
            const fired = await fireDue(context, context.clock.now(), [
                ...failed,
                ...served,
            ])
            if (fired === 0 && served.length === 0) return
            if (fired === 0) firedInTurn.clear()
            else if (typeof fired === 'object' && fired.org_id)
                firedInTurn.set(
                    fired.org_id,
                    (firedInTurn.get(fired.org_id) ?? 0) + 1,
                )
        } catch (error) {
            logSweepError(context, name, error)
            if (!(error instanceof RowError)) return
            failed.push(error.rowId)
        }
    }
}

/** The function that it returns stops the loop, and waits for the sweeps that are under way. */
function startLoop(context: Context, deadline: Deadline): () => Promise<void> {
    const sweeps = new Set<Promise<void>>()
    const stop = repeat(
        SWEEP_INTERVAL,
        async (stopSignal) => {
            const sweep = fireAllDue(context, deadline, stopSignal).finally(
                () => sweeps.delete(sweep),
            )
            sweeps.add(sweep)
            if (sweeps.size >= (deadline.concurrency ?? 1))
                await Promise.race(sweeps)
        },
        (error) => {
            logSweepError(context, deadline.name, error)
        },
    )
    return async () => {
        await stop()
        await Promise.all(sweeps)
    }
}

export function createSweeper(
    context: Context,
    deadlines: readonly Deadline[],
): Sweeper {
    let stops: (() => Promise<void>)[] = []
    return {
        sweep: async () => {
            for (const deadline of deadlines)
                await fireAllDue(context, deadline)
        },
        start: () => {
            stops = deadlines.map((deadline) => startLoop(context, deadline))
        },
        stop: async () => {
            await Promise.all(stops.map((stop) => stop()))
        },
    }
}
