import { translator } from '../../../i18n/translator'
import { isStalled } from '../../../stores/outboxStore'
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
        const state = outbox.store.getState()
        isToastDue = state.items.some(
            (item) => isWaiting(item) && item.kind !== 'track',
        )
        if (!isToastDue || !isStalled(state)) return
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
