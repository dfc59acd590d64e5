import {
    createUrgentStore,
    NO_URGENT_WRITES,
    type UrgentState,
    type UrgentStore,
} from '../../../stores/urgentStore'
import type { ApiError } from '../../apiError'
import type { Core } from '../../core'
import type { Dispose } from '../../dispose'
import type { Sos } from '../sos/sos'
import { findUnsentPress } from '../sos/sosRecord'
import { SOS_RETRY_INTERVAL } from '../sos/sosSender'
import type { Stamps } from '../stamps'
import type { LocationWatcher } from '../tracking/locationWatcher'
import {
    isUnsent,
    isUnsentWork,
    URGENT_FORMAT,
    type UrgentCall,
    type UrgentItem,
    type UrgentReply,
} from './urgentItem'
import type { UrgentKind } from './urgentKinds'
import { createUrgentSender } from './urgentSender'
import {
    type PersistedUrgentWrites,
    persistUrgentWrites,
} from './urgentStorage'

type ItemStamp = Pick<UrgentItem, 'clientId' | 'capture' | 'at'>

type ResultHandler<Kind extends UrgentKind> = (
    result: UrgentReply<Kind> | ApiError,
    item: UrgentItem<Kind>,
) => void

/** Small writes that cannot wait behind photos. They go after an unsent SOS press, and the outbox waits for them. */
export interface UrgentWrites {
    readonly store: UrgentStore
    readonly start: (patrollerId: string) => Dispose
    /** Sends at once and stores the write meanwhile. It is retried until it is accepted or refused. One `clientId` counts once. */
    readonly send: <Kind extends UrgentKind>(
        kind: Kind,
        call: UrgentCall<Kind>,
        clientId?: string,
    ) => void
    /** The same for a copy of a write that waits in the outbox. It keeps that one's stamp, so the server stores them as one. */
    readonly sendCopy: <Kind extends UrgentKind>(
        kind: Kind,
        call: UrgentCall<Kind>,
        stamp: ItemStamp,
    ) => void
    /** Calls back with the reply or the refusal, just before the item leaves the store. That may be after a restart. */
    readonly onResult: <Kind extends UrgentKind>(
        kind: Kind,
        handler: ResultHandler<Kind>,
    ) => Dispose
    /** Stops trying. A try that is under way may still arrive. */
    readonly discard: (clientId: string) => void
    readonly sendNow: () => Promise<void>
    /** Whether the outbox has to wait, as it also does until storage has been read. */
    readonly isPending: () => boolean
    readonly restored: () => Promise<void>
    /** Picks up what another tab of the same browser has left unsent. */
    readonly reread: () => Promise<void>
}

interface UrgentWritesDeps extends Core {
    readonly locationWatcher: LocationWatcher
    readonly sos: Sos
    readonly stamps: Stamps
}

/** A write on which the server itself fails is not short of signal, and must not keep evidence on the phone. */
export function isAheadOfOutbox({ items, failing }: UrgentState): boolean {
    return items.some(isUnsent) && failing !== 'serverError'
}

export function createUrgentWrites(deps: UrgentWritesDeps): UrgentWrites {
    const { clock, errorLog, locationWatcher, session, sos, stamps } = deps
    const store = createUrgentStore()
    const handlers = new Set<(item: UrgentItem, result: unknown) => void>()
    let persisted: PersistedUrgentWrites | null = null
    let timer: ReturnType<typeof setInterval> | undefined

    const sendWaiting = createUrgentSender(deps, {
        store,
        // A write may name the press, which the server must therefore have.
        canSend: () =>
            !session.store.getState().expired &&
            !findUnsentPress(sos.store.getState()),
        onResult: (item, result) => {
            for (const handler of handlers) {
                try {
                    handler(item, result)
                } catch (error) {
                    errorLog.record('urgent.send', error)
                }
            }
        },
    })

    function sendNow(): Promise<void> {
        if (store.getState().unsaved) void persisted?.refresh()
        return sendWaiting()
    }

    function add(
        kind: UrgentKind,
        call: object,
        { clientId, capture, at }: ItemStamp,
    ): void {
        const { items } = store.getState()
        if (!persisted || items.some((held) => held.clientId === clientId))
            return
        const item = {
            ...call,
            clientId,
            capture,
            format: URGENT_FORMAT,
            kind,
            at,
            // The time puts it after stored items that have not been read yet.
            seq: Math.max(at, (items.at(-1)?.seq ?? 0) + 1),
            refusal: null,
        } as UrgentItem
        store.setState({ items: [...items, item] })
        void sendNow()
    }

    store.subscribe(() => {
        const { items, failing, unsaved } = store.getState()
        if (items.some(isUnsent) || unsaved) {
            timer ??= setInterval(() => void sendNow(), SOS_RETRY_INTERVAL)
        } else {
            clearInterval(timer)
            timer = undefined
        }
        // In a pocket, only the location task drives the retries.
        locationWatcher.setBackgroundNeed(
            'urgent',
            failing !== false && items.some(isUnsentWork),
        )
    })

    return {
        store,
        sendNow,
        start: (patrollerId) => {
            // A stored press is restored first, so that nothing overtakes it.
            const readAfter = sos.restored()
            persisted = persistUrgentWrites(deps, patrollerId, store, readAfter)
            return () => {
                persisted?.close()
                persisted = null
                store.setState(NO_URGENT_WRITES)
            }
        },
        send: (kind, call, clientId) => {
            add(kind, call, { ...stamps.next(clientId), at: clock.now() })
        },
        sendCopy: add,
        onResult: (kind, handler) => {
            const filtered = (item: UrgentItem, result: unknown): void => {
                if (item.kind === kind)
                    handler(...([result, item] as Parameters<typeof handler>))
            }
            handlers.add(filtered)
            return () => handlers.delete(filtered)
        },
        discard: (clientId) => {
            store.setState(({ items }) => ({
                items: items.filter((item) => item.clientId !== clientId),
            }))
        },
        isPending: () =>
            persisted?.isRestoring() === true ||
            isAheadOfOutbox(store.getState()),
        restored: async () => {
            await persisted?.restored
        },
        reread: async () => {
            await persisted?.refresh()
        },
    }
}
