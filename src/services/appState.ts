import type { Clock } from '@wardline/domain/time/units'
import type { Devices } from '../device/devices'
import { translator } from '../i18n/translator'
import {
    type AppStateStore,
    createAppStateStore,
    isInBackground,
} from '../stores/appStateStore'

/** Follows whether the app is open, and whether it may notify when it is not. */
export function watchAppState(
    { notifier, system }: Devices,
    clock: Clock,
): AppStateStore {
    const store = createAppStateStore()

    system.watchStatus((status) => {
        store.setState((before) => ({
            status,
            leftAt:
                status === 'background' && !isInBackground(before)
                    ? clock.now()
                    : before.leftAt,
        }))
    })

    if (notifier) {
        const nameChannels = (): void => {
            notifier.nameChannels(
                translator.t('notifications.channels', { returnObjects: true }),
            )
        }
        nameChannels()
        translator.on('languageChanged', nameChannels)
        notifier.watchPermission((notifications) => {
            store.setState({ notifications })
        })
    }

    return store
}
