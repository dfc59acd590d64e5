import type { Alert } from '@wardline/domain/alerts/schemas'
import { useDeferredValue } from 'react'
import { useStore } from 'zustand'
import type { QueryResult } from '../queryResult'
import { ApiFailure } from '../../services/apiFailure'
import type { WatchedRound } from '../../services/live/roundPulse'
import { isEmergency } from '../../stores/liveStore'
import { useServices } from '../ServicesContext'
import { useUnresolved } from './useAlerts'
import { useBoard, useChosenSite } from './useBoard'
import { useIsStale } from './useIsStale'

/** A list as the desk's site filter leaves it. */
export interface SiteReading<Item> extends QueryResult<Item[]> {
    /** What the filter hides. */
    readonly elsewhere: Item[]
}

function narrowed<Item>(
    reading: QueryResult<Item[]>,
    isShown: (item: Item) => boolean,
): SiteReading<Item> {
    return {
        ...reading,
        data: reading.data?.filter(isShown),
        elsewhere: reading.data?.filter((item) => !isShown(item)) ?? [],
    }
}

/** The unresolved alerts of the chosen site, and the emergencies of every site. */
export function useWaitingAlerts(): SiteReading<Alert> {
    const { live } = useServices()
    const siteId = useChosenSite()
    const isKnown = useDeferredValue(
        useStore(live.store, ({ heardAt }) => heardAt !== null),
    )
    const isStale = useIsStale()
    const unresolved = useUnresolved()
    return narrowed(
        {
            data: isKnown ? unresolved : undefined,
            error: isStale ? new ApiFailure(null) : null,
            refetch: live.poll,
        },
        (alert) => !siteId || alert.site?.id === siteId || isEmergency(alert),
    )
}

export function useSiteBoard(): SiteReading<WatchedRound> {
    const siteId = useChosenSite()
    return narrowed(
        useBoard(),
        ({ round }) => !siteId || round.site.id === siteId,
    )
}
