import type { Round } from '@wardline/domain/rounds/schemas'
import { DAY } from '@wardline/domain/time/units'
import { formatProblem } from '../../../i18n/translator'
import {
    createOutboxStore,
    EMPTY_OUTBOX,
    isStalled,
    type OutboxStore,
} from '../../../stores/outboxStore'
import { getUser } from '../../../stores/sessionStore'
import type { Core } from '../../core'
import type { Dispose } from '../../dispose'
import { ignoreNotSaved } from '../../storage'
import type { Photos } from '../photos/photos'
import type { Stamps } from '../stamps'
import { describeChange, describeLoss, NotCountedError } from './differences'
import { type OutboxSender, createOutboxSender } from './outboxSender'
import { post, updateQueries } from './post'
import { createQueue, type Queue } from './queue'
import { createOutboxStorage } from './outboxStorage'
import type { OutboxItem, Write } from './storedItem'
import {
    applyCorrection,
    type Correction,
    isAbout,
    isWaiting,
    getPhotoIds,
    getEditableText,
    getThreadId,
} from './writes'

/** The signed-in user's unsent patrol work. Anyone else's stays on the device, unseen and unsent. */
export interface Outbox {
    readonly store: OutboxStore
    readonly start: (authorId: string) => Dispose
    /** Resolves once the write is on the device, and rejects where it could not be stored. One `clientId` counts once. */
    readonly add: (write: Write, clientId?: string) => Promise<void>
    /** Keeps a round in view for as long as it is walked, even if the server stops listing it. */
    readonly keepRound: (round: Round) => Promise<void>
    /** Tries at once, and settles when nothing more can go for now. */
    readonly sendNow: () => Promise<void>
    /** Puts refused items back in their places. */
    readonly retry: (clientIds: readonly string[]) => Promise<void>
    /** Sends refused text again, with its first capture time. */
    readonly correct: (
        clientId: string,
        correction: Correction,
    ) => Promise<void>
    /** Throws refused text away. Anything else stays. */
    readonly discard: (clientId: string) => Promise<void>
    /** The patroller has seen why each refused item was refused. */
    readonly noteRefusals: () => Promise<void>
    readonly restored: () => Promise<void>
    /** Picks up what another tab of the same browser has queued or sent. */
    readonly reread: () => Promise<void>
}

interface OutboxDeps extends Core {
    readonly photos: Photos
    readonly stamps: Stamps
    /** Whether something more urgent has to go first. */
    readonly mustWait: () => boolean
}

export function createOutbox(deps: OutboxDeps): Outbox {
    const { devices, clock, errorLog, session, photos, stamps, mustWait } = deps
    const store = createOutboxStore()
    let active: { queue: Queue; sender: OutboxSender } | null = null

    function start(authorId: string): Dispose {
        const queue = createQueue(
            createOutboxStorage(devices.storage, authorId, errorLog),
            errorLog,
        )
        // A call carries whatever token is current, so this is asked again after every wait.
        const isCurrent = (): boolean =>
            active?.queue === queue &&
            getUser(session.store.getState())?.id === authorId
        const canSend = (): boolean =>
            isCurrent() && !session.store.getState().expired && !mustWait()
        const sender = createOutboxSender({
            queue,
            clock,
            errorLog,
            canSend,
            uploadPhotos: async (item) => {
                for (const photoId of getPhotoIds(item))
                    await photos.upload(photoId, getThreadId(item), canSend)
            },
            post: async (item) => {
                const reply = await post(deps, item)
                stamps.verifyClock()
                if (isCurrent()) updateQueries(deps, item, reply)
                if (!reply) return null
                const change = describeChange(item, reply)
                if (change && isCurrent()) deps.toast(change)
                const loss = describeLoss(item, reply)
                if (!loss) return reply
                await queue.keepRound(reply).catch(ignoreNotSaved)
                throw new NotCountedError(loss)
            },
        })
        const unsubscribe = queue.store.subscribe((state) => {
            store.setState(state)
        })
        active = { queue, sender }
        return () => {
            unsubscribe()
            active = null
            store.setState(EMPTY_OUTBOX)
        }
    }

    function requireQueue(): Queue {
        if (!active) throw new Error(formatProblem({ code: 'notYourRole' }))
        return active.queue
    }

    async function sendNow(): Promise<void> {
        await active?.sender.run()
    }

    async function sendAgain(
        clientIds: readonly string[],
        change = (item: OutboxItem) => item,
    ): Promise<void> {
        await requireQueue().update((item) =>
            clientIds.includes(item.clientId) && !isWaiting(item)
                ? { ...change(item), status: 'waiting' }
                : item,
        )
        void sendNow()
    }

    return {
        store,
        start,
        sendNow,
        add: async (write, clientId) => {
            await requireQueue().add({
                ...write,
                ...stamps.next(clientId),
                at: clock.now(),
            })
            // Points come every few seconds, and trying on each would undo the backoff.
            if (write.kind !== 'track' || !isStalled(store.getState()))
                void active?.sender.runOthers()
        },
        keepRound: async (round) => {
            const queue = requireQueue()
            await queue
                .removeOldRounds(clock.now() - DAY)
                .catch(errorLog.catchAs('outbox.remove'))
            await queue.keepRound(round)
        },
        retry: (clientIds) => sendAgain(clientIds),
        correct: (clientId, correction) =>
            sendAgain([clientId], (item) => applyCorrection(item, correction)),
        discard: async (clientId) => {
            const refused = store
                .getState()
                .items.filter((item) => !isWaiting(item))
            const draft = refused.find((item) => item.clientId === clientId)
            if (!draft || getEditableText(draft) === null) return
            // Edits and deletes of a record that never arrived were refused for its sake.
            for (const item of refused) {
                if (isAbout(item, clientId))
                    await requireQueue().remove(item.clientId)
            }
        },
        noteRefusals: async () => {
            await requireQueue().update((item) =>
                item.status === 'refused' ? { ...item, status: 'noted' } : item,
            )
        },
        // Storage that cannot be read just now is tried again by whatever needs it next.
        restored: async () => {
            await active?.queue.open().catch(errorLog.catchAs('outbox.read'))
        },
        reread: async () => {
            await active?.queue.reread().catch(errorLog.catchAs('outbox.read'))
        },
    }
}
