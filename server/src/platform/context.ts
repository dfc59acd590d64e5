import type { Clock } from '@wardline/domain/time/units'
import type { FastifyBaseLogger } from 'fastify'
import type { Database, Db } from '../db/database.ts'
import type { ConnectionTimings } from './connectionTimings.ts'
import type { Mailer } from './mailer.ts'

export interface Settings {
    /** The origin that people open, with no trailing slash. Mail links and passkeys are bound to it. */
    readonly publicUrl: string
    /** `TEAMID.bundle.id` of the iOS app, for passkeys. */
    readonly appleAppId?: string
    /** The Android app, with the SHA-256 fingerprints of its signing certificates as colon-separated hex. */
    readonly androidApp?: {
        readonly packageName: string
        readonly fingerprints: readonly string[]
    }
    /** Overrides the default intervals and timeouts of the socket and of LISTEN. */
    readonly connectionTimings?: Partial<ConnectionTimings>
}

/** What every operation works with. */
export interface Context {
    readonly db: Db
    readonly database: Database
    readonly clock: Clock
    readonly mailer: Mailer
    readonly settings: Settings
    readonly log: FastifyBaseLogger
}

/** The same context on the connections kept for emergencies. They are few, so work on them must be brief. */
export function toEmergencyContext(context: Context): Context {
    return { ...context, db: context.database.emergencyDb }
}
