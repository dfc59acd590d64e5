import { translator } from '../../../i18n/translator'
import type { Core } from '../../core'
import type { Outbox } from './outbox'
import { isWaiting } from './writes'

/** Adds what a person did, and tells them once if it has to wait. */
export function withQueuedToast(
    { toast }: Pick<Core, 'toast'>,
    outbox: Outbox,
): Outbox['add'] {
    let isToastDue = false

    function toastIfStalled(): void {
        if (!isToastDue) return
        const { items, stall } = outbox.store.getState()
        isToastDue = items.some(
            (item) => isWaiting(item) && item.kind !== 'track',
        )
        if (!isToastDue || !stall) return
        isToastDue = false
        toast(translator.t('sync.willSync'))
    }

    outbox.store.subscribe(toastIfStalled)

    return async (write, clientId) => {
        await outbox.add(write, clientId)
        isToastDue = true
        toastIfStalled()
    }
}
