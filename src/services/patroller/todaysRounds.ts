import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Queries } from '../queries'

/** Today's rounds as they were last read, for services that run with no screen mounted. */
export interface TodaysRounds {
    readonly rounds: () => readonly Round[]
    readonly onRead: (handler: () => void) => void
}

export function createTodaysRounds({
    client,
    getOptions,
}: Queries): TodaysRounds {
    const { queryKey } = getOptions(roundsApi.today)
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
