import { translator } from '../../../i18n/translator'
import type { Core } from '../../core'
import type { Outbox } from './outbox'
import { isWaiting } from './writes'

/** Adds what a person did, and tells them once if it has to wait. */
export function addingWithToast(
    { toast }: Pick<Core, 'toast'>,
    outbox: Outbox,
): Outbox['add'] {
    let isUntold = false

    function tellIfStalled(): void {
        if (!isUntold) return
        const { items, stall } = outbox.store.getState()
        isUntold = items.some(
            (item) => isWaiting(item) && item.kind !== 'track',
        )
        if (!isUntold || !stall) return
        isUntold = false
        toast(translator.t('sync.willSync'))
    }

    outbox.store.subscribe(tellIfStalled)

    return async (write, clientId) => {
        await outbox.add(write, clientId)
        isUntold = true
        tellIfStalled()
    }
}
