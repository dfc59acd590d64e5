import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Reads } from '../reads'

/** Today's rounds as they were last read, for services that run with no screen mounted. */
export interface TodaysList {
    readonly rounds: () => readonly Round[]
    readonly onRead: (handler: () => void) => void
}

export function todaysList({ client, optionsFor }: Reads): TodaysList {
    const { queryKey } = optionsFor(roundsApi.today)
    const cache = client.getQueryCache()
    return {
        rounds: () =>
            client.getQueryData<{ rounds: Round[] }>(queryKey)?.rounds ?? [],
        onRead: (handler) => {
            cache.subscribe((event) => {
                if (
                    event.type === 'updated' &&
                    event.action.type === 'success' &&
                    event.query === cache.find({ queryKey })
                )
                    handler()
            })
        },
    }
}
