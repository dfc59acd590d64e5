import type { OutboxState } from '../../../stores/outboxStore'
import type { OutboxItem } from './storedItem'
import { getThreadId, isWaiting } from './writes'

type Kinds = readonly OutboxItem['kind'][]

const AFTER_START: Kinds = ['verify', 'skip', 'wrongTag', 'submit']
/** The server takes these whatever the state of their round. */
const ACCEPTED_AFTER_SUBMIT: Kinds = [
    'track',
    'wrongTag',
    'reportOccurrence',
    'sendMessage',
]

/** The id of the occurrence or message that an item changes, and otherwise its own. */
function getRecordId({ params, clientId }: OutboxItem): string {
    if ('occurrenceId' in params) return params.occurrenceId
    return 'messageId' in params ? params.messageId : clientId
}

/** Whether an item could be refused, or have the earlier one refused, if it arrived first. */
function dependsOn(
    item: OutboxItem,
    earlier: OutboxItem,
    isOpen: (roundId: string) => boolean,
): boolean {
    // A patroller has one round in progress at a time.
    if (item.kind === 'start')
        return earlier.kind === 'submit' && isOpen(earlier.params.roundId)
    if (getThreadId(item) !== getThreadId(earlier)) return false
    if (earlier.kind === 'start') return AFTER_START.includes(item.kind)
    if (item.kind === 'submit')
        return !ACCEPTED_AFTER_SUBMIT.includes(earlier.kind)
    return getRecordId(item) === getRecordId(earlier)
}

/** The oldest waiting item, other than those that are set aside and whatever depends on them. */
export function findNextToSend(
    { items, rounds }: Pick<OutboxState, 'items' | 'rounds'>,
    setAsideIds: ReadonlySet<string>,
    now: number,
): OutboxItem | undefined {
    const isOpen = (roundId: string): boolean =>
        now < (rounds[roundId]?.windowEnd ?? 0)
    const held: OutboxItem[] = []
    for (const item of items.filter(isWaiting)) {
        if (
            !setAsideIds.has(item.clientId) &&
            !held.some((earlier) => dependsOn(item, earlier, isOpen))
        )
            return item
        held.push(item)
    }
    return undefined
}
