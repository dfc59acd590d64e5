import type { Endpoint } from '@wardline/domain/api/endpoint'
import { MINUTE } from '@wardline/domain/time/units'
import pLimit from 'p-limit'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Devices } from '../../device/devices'
import type { DeviceErrorSource } from '../../device/diagnostics/diagnostics'
import { ApiError } from '../apiError'
import { parseJson } from '../storage'
import { describeError, type ErrorDescription } from './describeError'

const KEY = 'wardline.errorLog'
export const MAX_ENTRIES = 100
// Offline, the same requests fail every few seconds. A new kind of error is saved at once.
const REPEAT_SAVE_INTERVAL = MINUTE

type Area =
    | 'help'
    | 'account'
    | 'announced'
    | 'awaitedCode'
    | 'call'
    | 'clock'
    | 'deskId'
    | 'draft'
    | 'language'
    | 'location'
    | 'nfc'
    | 'outbox'
    | 'photo'
    | 'push'
    | 'queryCache'
    | 'referencePhoto'
    | 'roundsReadAt'
    | 'service'
    | 'socket'
    | 'signOut'
    | 'sos'
    | 'urgent'
    | 'token'
    | 'webBuild'
    | 'welfare'
type Action = 'read' | 'parse' | 'write' | 'remove' | 'send' | 'start' | 'stop'

/** Where an error was caught. It is a closed set, so no caller can put data in it. */
export type ErrorSource =
    | `${Area}.${Action}`
    | DeviceErrorSource
    | 'render'
    | 'query'
    | 'mutation'
    | 'form'
    | 'background'
    | 'camera'
    | 'clipboard'
    | 'dial'
    | 'export'
    | 'openLink'

const logEntry = z.object({
    source: z.string(),
    summary: z.string(),
    stack: z.array(z.string()),
    appVersion: z.string(),
    count: z.number(),
    firstAt: z.number(),
    lastAt: z.number(),
})
export type LogEntry = z.infer<typeof logEntry>

const storedLog = z.object({ format: z.literal(1), entries: z.array(logEntry) })

/** The app's own errors, kept on the device. It belongs to no user, and leaves only when someone shares it. */
export interface ErrorLog {
    /** One entry for each kind of error, the latest first. */
    readonly store: StoreApi<{ readonly entries: readonly LogEntry[] }>
    /** Skips an `ApiError`, which the API client has already logged. */
    readonly record: (source: ErrorSource, error: unknown) => void
    /** The same, as a `catch` callback. */
    readonly catchAs: (source: ErrorSource) => (error: unknown) => undefined
    /** Names the endpoint by its path pattern, with no ids or query. */
    readonly recordRequest: (endpoint: Endpoint, error: unknown) => void
}

function isSameKind(one: LogEntry, other: LogEntry): boolean {
    return (
        one.source === other.source &&
        one.summary === other.summary &&
        one.stack[0] === other.stack[0] &&
        one.appVersion === other.appVersion
    )
}

/** Keeps the given order. Sorting by time would drop new errors after the clock is set back. */
function mergeEntries(entries: readonly LogEntry[]): LogEntry[] {
    const merged: LogEntry[] = []
    for (const entry of entries) {
        const same = merged.find((other) => isSameKind(entry, other))
        if (same) {
            same.count = Math.max(same.count, entry.count)
            same.firstAt = Math.min(same.firstAt, entry.firstAt)
        } else merged.push({ ...entry })
    }
    return merged.slice(0, MAX_ENTRIES)
}

// The log has nowhere to report its own storage errors. Its entries stay in memory until a later save.
function ignoreOwnError(): void {}

export function createErrorLog({
    clock,
    diagnostics,
    storage,
}: Pick<Devices, 'clock' | 'diagnostics' | 'storage'>): ErrorLog {
    const store: ErrorLog['store'] = createStore(() => ({
        entries: [] as readonly LogEntry[],
    }))
    const limit = pLimit(1)
    let savedAt = -Infinity

    async function load(): Promise<void> {
        const stored = parseJson(
            storedLog,
            await storage.getItem(KEY),
            ignoreOwnError,
        )
        if (stored)
            store.setState(({ entries }) => ({
                entries: mergeEntries([...entries, ...stored.entries]),
            }))
    }

    // It reads first, so that it never overwrites what an earlier run or another tab logged.
    function save(): Promise<void> {
        savedAt = clock.now()
        return limit(async () => {
            await load()
            await storage.setItem(
                KEY,
                JSON.stringify({ format: 1, ...store.getState() }),
            )
        }).catch(ignoreOwnError)
    }

    function add(source: string, description: ErrorDescription): void {
        const now = clock.now()
        const { entries } = store.getState()
        const entry = {
            source,
            ...description,
            appVersion: diagnostics.appVersion,
            count: 1,
            firstAt: now,
            lastAt: now,
        }
        const previous = entries.find((other) => isSameKind(entry, other))
        store.setState({
            entries: [
                previous
                    ? { ...previous, count: previous.count + 1, lastAt: now }
                    : entry,
                ...entries.filter((other) => other !== previous),
            ].slice(0, MAX_ENTRIES),
        })
        if (!previous || Math.abs(now - savedAt) >= REPEAT_SAVE_INTERVAL)
            void save()
    }

    function record(source: ErrorSource, error: unknown): void {
        if (!(error instanceof ApiError)) add(source, describeError(error))
    }

    limit(load).catch(ignoreOwnError)
    diagnostics.onError((source, error) => {
        add(source, describeError(error))
        // The app may be about to close.
        return source === 'uncaught' ? save() : Promise.resolve()
    })

    return {
        store,
        record,
        catchAs: (source) => (error) => {
            record(source, error)
        },
        recordRequest: ({ method, path }, error) => {
            add(`${method} ${path}`, { ...describeError(error), stack: [] })
        },
    }
}
