import type { Round } from '@wardline/domain/rounds/schemas'
import { type Clock, MINUTE, SECOND } from '@wardline/domain/time/units'
import { translator } from '../../../i18n/translator'
import type { Stall } from '../../../stores/outboxStore'
import { ApiError } from '../../apiError'
import type { ErrorLog } from '../../errorLog/errorLog'
import { PhotoNotReadError } from '../../storage'
import { NotCountedError } from './differences'
import type { Queue } from './queue'
import { findNextToSend } from './sendOrder'
import type { OutboxItem } from './storedItem'

const MIN_RETRY_DELAY = 5 * SECOND
const MAX_RETRY_DELAY = 5 * MINUTE
/** An item that has had this many answers of 500 is set aside, so that others can pass it. */
const MAX_SERVER_FAULTS = 3

interface OutboxSenderDeps {
    readonly queue: Queue
    readonly clock: Clock
    readonly errorLog: ErrorLog
    readonly canSend: () => boolean
    readonly uploadPhotos: (item: OutboxItem) => Promise<void>
    /** Returns the round, where that is the reply. */
    readonly post: (item: OutboxItem) => Promise<Round | null>
}

export interface OutboxSender {
    /** Sends what is waiting, in order, and settles once nothing more can go for now. It never rejects. */
    readonly run: () => Promise<void>
    /** The same, but what is set aside waits for its own next try. */
    readonly runOthers: () => Promise<void>
}

function isRefusal(error: unknown): error is Error {
    if (error instanceof PhotoNotReadError || error instanceof NotCountedError)
        return true
    return error instanceof ApiError && !error.retryable && error.status !== 401
}

export function createOutboxSender({
    queue,
    clock,
    errorLog,
    canSend,
    uploadPhotos,
    post,
}: OutboxSenderDeps): OutboxSender {
    const faultCounts = new Map<string, number>()
    const setAsideIds = new Set<string>()
    let setAsideStall: Stall | null = null
    let isMoving = false
    let running: Promise<void> | null = null
    let runsRequested = 0
    let delay = MIN_RETRY_DELAY
    let retry: { at: number; timer: ReturnType<typeof setTimeout> } | null =
        null

    function resetRetry(next: number): void {
        clearTimeout(retry?.timer)
        retry = null
        delay = Math.min(next, MAX_RETRY_DELAY)
    }

    function scheduleRetry(): NonNullable<typeof retry> {
        const timer = setTimeout(() => {
            resetRetry(2 * delay)
            void run()
        }, delay)
        return { timer, at: clock.now() + delay }
    }

    function backOff(error: unknown, isSetAside = false): string {
        errorLog.record('outbox.send', error)
        const isApiError = error instanceof ApiError
        const reason = isApiError ? error.message : translator.t('sync.notRead')
        // Work that has been passing an item set aside does not inherit that item's long delay.
        if (isMoving && !isSetAside) resetRetry(MIN_RETRY_DELAY)
        isMoving &&= isSetAside
        // In the background the delay runs out with no timer firing.
        if (retry && clock.now() >= retry.at) resetRetry(2 * delay)
        // A try ahead of its time, such as "Send now", does not put the next one off.
        retry ??= scheduleRetry()
        const stall = {
            reason,
            answered: isApiError && error.status !== null,
            retryAt: retry.at,
            isSetAside,
        }
        if (isSetAside) setAsideStall = stall
        queue.store.setState({ stall })
        return reason
    }

    function setAsideIfFaulty(
        { clientId }: OutboxItem,
        error: unknown,
    ): boolean {
        if (!(error instanceof ApiError) || error.status !== 500) return false
        const count = (faultCounts.get(clientId) ?? 0) + 1
        faultCounts.set(clientId, count)
        if (count >= MAX_SERVER_FAULTS) setAsideIds.add(clientId)
        return setAsideIds.has(clientId)
    }

    /** Whether the queue can move on. */
    async function deliver(item: OutboxItem): Promise<boolean> {
        const tried = { ...item, attempts: item.attempts + 1 }
        try {
            await uploadPhotos(item)
            if (!canSend()) return false
            await queue.markDelivered(item, await post(item))
        } catch (error) {
            if (!isRefusal(error)) {
                const isSetAside = setAsideIfFaulty(item, error)
                const lastError = backOff(error, isSetAside)
                await queue.markFailed({ ...tried, lastError })
                return isSetAside
            }
            await queue.markFailed({
                ...tried,
                lastError: error.message,
                status: 'refused',
            })
        }
        isMoving = true
        const stall = setAsideIds.size > 0 ? setAsideStall : null
        if (!stall) resetRetry(MIN_RETRY_DELAY)
        queue.store.setState({ stall })
        return true
    }

    async function drain(): Promise<void> {
        while (canSend()) {
            const item = await queue.takeNext((state) =>
                findNextToSend(state, setAsideIds, clock.now()),
            )
            if (!item) return
            queue.store.setState({ sending: true })
            if (!(await deliver(item))) return
        }
    }

    // The connection may come back while a request is still hanging on the old one, so each call of `run` gets a try of its own.
    async function drainForEachRequest(): Promise<void> {
        let answered = 0
        while (answered !== runsRequested) {
            answered = runsRequested
            await drain().catch(backOff)
        }
        running = null
        queue.store.setState({ sending: false })
    }

    function runOthers(): Promise<void> {
        runsRequested += 1
        running ??= drainForEachRequest()
        return running
    }

    function run(): Promise<void> {
        setAsideIds.clear()
        return runOthers()
    }

    return { run, runOthers }
}
