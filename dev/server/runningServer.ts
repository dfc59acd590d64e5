import type { Db } from '@wardline/server/db/database'
import type { MovableClock } from './standIns/movableClock.ts'

/** A running server that people can be signed in to. */
export interface RunningServer {
    readonly url: string
    readonly db: Db
    readonly clock: MovableClock
}
