import { setTimeout as pause } from 'node:timers/promises'
import { SECOND } from '@wardline/domain/time/units'
import type { Context } from '../platform/context.ts'
import { type Failed, RowFailure } from './rows.ts'

/** One kind of deadline. It claims a bounded batch of due rows with `FOR UPDATE SKIP LOCKED`, and says how many. */
export interface Deadline {
    readonly name: string
    readonly fireDue: (
        context: Context,
        now: number,
        failed: Failed,
    ) => Promise<number>
}

export interface Sweeper {
    /** Fires all that is due, one kind after another. */
    readonly sweep: () => Promise<void>
    /** Sweeps every second. Each kind has its own loop, so a slow or failing one holds up no other. */
    readonly start: () => void
    readonly stop: () => Promise<void>
}

export function createSweeper(
    context: Context,
    deadlines: readonly Deadline[],
): Sweeper {
    let stopping = new AbortController()
    let loops: Promise<void>[] = []

    async function drain({ name, fireDue }: Deadline): Promise<void> {
        const failed: string[] = []
        while (!stopping.signal.aborted) {
            try {
                if ((await fireDue(context, context.clock.now(), failed)) === 0)
                    return
            } catch (error) {
                context.log.error(
                    { err: error, deadline: name },
                    'deadline failed and stays due',
                )
                if (!(error instanceof RowFailure)) return
                failed.push(error.rowId)
            }
        }
    }

    async function keepSweeping(deadline: Deadline): Promise<void> {
        while (!stopping.signal.aborted) {
            await drain(deadline)
            await pause(SECOND, undefined, { signal: stopping.signal }).catch(
                () => undefined,
            )
        }
    }

    return {
        sweep: async () => {
            for (const deadline of deadlines) await drain(deadline)
        },
        start: () => {
            loops = deadlines.map(keepSweeping)
        },
        stop: async () => {
            stopping.abort()
            await Promise.all(loops)
            stopping = new AbortController()
        },
    }
}
