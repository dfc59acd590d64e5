import { SECOND } from '@wardline/domain/time/units'
import {
    welfareCheck,
    type WelfareCheck,
} from '@wardline/domain/welfare/schemas'
import pLimit from 'p-limit'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { getRecords } from '../../../stores/liveStore'
import { ApiError } from '../../apiError'
import type { Core } from '../../core'
import { combineDisposers, type Dispose } from '../../dispose'
import type { LiveFeed } from '../../live/liveFeed'
import { parseJson } from '../../storage'
import type { UrgentWrites } from '../urgent/urgentWrites'
import { WELFARE_KINDS } from './phoneChecks'

/** A poll that is answered this soon after a reply may have been read before it. */
const STALE_POLL_MARGIN = 15 * SECOND
const WELFARE_FORMAT = 1

const knownCheck = z.object({ check: welfareCheck, receivedAt: z.number() })
type KnownCheck = z.infer<typeof knownCheck>
const storedChecks = z.object({
    format: z.literal(WELFARE_FORMAT),
    known: z.array(knownCheck),
})

/** The server's newest copy of each of the patroller's checks. It is stored, so a timer still asks after a restart with no signal. */
export interface KnownChecks {
    readonly store: StoreApi<{ readonly known: readonly KnownCheck[] }>
    readonly start: (patrollerId: string) => Dispose
    readonly add: (check: WelfareCheck) => void
}

export interface KnownChecksDeps extends Core {
    readonly live: LiveFeed
    readonly urgent: UrgentWrites
}

export function createKnownChecks({
    clock,
    devices: { storage },
    errorLog,
    live,
    toast,
    urgent,
}: KnownChecksDeps): KnownChecks {
    const store = createStore(() => ({ known: [] as readonly KnownCheck[] }))
    const limit = pLimit(1)

    function hasEndedUnseen({ check, receivedAt }: KnownCheck): boolean {
        const { records, syncedAt } = live.store.getState()
        return (
            !(check.id in records) &&
            (syncedAt ?? 0) > receivedAt + STALE_POLL_MARGIN
        )
    }

    function add(check: WelfareCheck, receivedAt = clock.now()): void {
        const { known } = store.getState()
        const held = known.find((one) => one.check.id === check.id)
        const copy = { check, receivedAt }
        if (check.version > (held?.check.version ?? 0) && !hasEndedUnseen(copy))
            store.setState({
                known: [...known.filter((one) => one !== held), copy],
            })
    }

    function applyLiveRecords(): void {
        const { records } = live.store.getState()
        for (const check of getRecords(records, 'welfare_check')) add(check)
        const { known } = store.getState()
        if (known.some(hasEndedUnseen))
            store.setState({
                known: known.filter((one) => !hasEndedUnseen(one)),
            })
    }

    function persist(key: string): Dispose {
        let isClosed = false
        limit(async () => {
            const text = await storage.getItem(key)
            const onError = errorLog.catchAs('welfare.read')
            const stored = parseJson(storedChecks, text, onError)
            if (!stored || isClosed) return
            for (const { check, receivedAt } of stored.known)
                add(check, receivedAt)
        }).catch(errorLog.catchAs('welfare.read'))
        const unsubscribe = store.subscribe(({ known }) => {
            const text = JSON.stringify({ format: WELFARE_FORMAT, known })
            limit(() => storage.setItem(key, text)).catch(
                errorLog.catchAs('welfare.write'),
            )
        })
        return () => {
            isClosed = true
            unsubscribe()
            store.setState({ known: [] })
        }
    }

    return {
        store,
        add,
        start: (patrollerId) =>
            combineDisposers(
                persist(`wardline.welfare.${patrollerId}`),
                live.store.subscribe(applyLiveRecords),
                ...WELFARE_KINDS.map((kind) =>
                    urgent.onResult(kind, (result) => {
                        if (result instanceof ApiError) toast(result.message)
                        else add(result)
                    }),
                ),
            ),
    }
}
