import type { Round } from '@wardline/domain/rounds/schemas'
import { type Clock, MINUTE, SECOND } from '@wardline/domain/time/units'
import { translator } from '../../../i18n/translator'
import { ApiError } from '../../apiError'
import { PhotoNotReadError } from '../../storage'
import type { Queue } from './queue'
import type { OutboxItem } from './storedItem'

const FIRST_WAIT = 5 * SECOND
const LONGEST_WAIT = 5 * MINUTE

interface OutboxSenderDeps {
    readonly queue: Queue
    readonly clock: Clock
    readonly mayGo: () => boolean
    readonly uploadPhotos: (item: OutboxItem) => Promise<void>
    /** Gives the round, where that is the reply. */
    readonly post: (item: OutboxItem) => Promise<Round | null>
}

export interface OutboxSender {
    /** Sends what is waiting, in order, and settles once nothing more can go for now. It never rejects. */
    readonly run: () => Promise<void>
}

function isRefusal(error: unknown): error is Error {
    if (error instanceof PhotoNotReadError) return true
    return error instanceof ApiError && !error.retryable && error.status !== 401
}

export function createOutboxSender({
    queue,
    clock,
    mayGo,
    uploadPhotos,
    post,
}: OutboxSenderDeps): OutboxSender {
    let running: Promise<void> | null = null
    let asked = 0
    let wait = FIRST_WAIT
    let retry: { at: number; timer: ReturnType<typeof setTimeout> } | null =
        null

    function endWait(next: number): void {
        clearTimeout(retry?.timer)
        retry = null
        wait = Math.min(next, LONGEST_WAIT)
    }

    function planRetry(): NonNullable<typeof retry> {
        const timer = setTimeout(() => {
            endWait(2 * wait)
            void run()
        }, wait)
        return { timer, at: clock.now() + wait }
    }

    function backOff(error: unknown): string {
        const isCall = error instanceof ApiError
        const reason = isCall ? error.message : translator.t('sync.notRead')
        // In the background the wait runs out with no timer firing.
        if (retry && clock.now() >= retry.at) endWait(2 * wait)
        // A try ahead of its time, such as "Send now", does not put the next one off.
        retry ??= planRetry()
        queue.store.setState({
            stall: {
                reason,
                answered: isCall && error.status !== null,
                retryAt: retry.at,
            },
        })
        return reason
    }

    /** Whether the queue can move on. */
    async function deliver(item: OutboxItem): Promise<boolean> {
        const tried = { ...item, attempts: item.attempts + 1 }
        try {
            await uploadPhotos(item)
            if (!mayGo()) return false
            await queue.delivered(item, await post(item))
        } catch (error) {
            if (!isRefusal(error)) {
                await queue.failed({ ...tried, lastError: backOff(error) })
                return false
            }
            await queue.failed({
                ...tried,
                lastError: error.message,
                status: 'refused',
            })
        }
        endWait(FIRST_WAIT)
        queue.store.setState({ stall: null })
        return true
    }

    async function drain(): Promise<void> {
        while (mayGo()) {
            const item = await queue.take()
            if (!item) return
            queue.store.setState({ sending: true })
            if (!(await deliver(item))) return
        }
    }

    // The connection may come back while a request is still hanging on the old one, so each ask gets a try of its own.
    async function answerEveryAsk(): Promise<void> {
        let answered = 0
        while (answered !== asked) {
            answered = asked
            await drain().catch(backOff)
        }
        running = null
        queue.store.setState({ sending: false })
    }

    function run(): Promise<void> {
        asked += 1
        running ??= answerEveryAsk()
        return running
    }

    return { run }
}
