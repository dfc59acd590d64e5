import type { Alert } from '@wardline/domain/alerts/schemas'
import { useDeferredValue } from 'react'
import { useStore } from 'zustand'
import type { QueryResult } from '../queryResult'
import { ApiError } from '../../services/apiError'
import type { BoardRound } from '../../services/live/roundUrgency'
import { isEmergency } from '../../stores/liveStore'
import { useServices } from '../ServicesContext'
import { useUnresolvedAlerts } from './useAlerts'
import { useBoard, useChosenSite } from './useBoard'
import { useIsStale } from './useIsStale'

/** A list as the desk's site filter leaves it. */
export interface SiteList<Item> extends QueryResult<Item[]> {
    /** What the filter hides. */
    readonly elsewhere: Item[]
}

function filterList<Item>(
    result: QueryResult<Item[]>,
    isShown: (item: Item) => boolean,
): SiteList<Item> {
    return {
        ...result,
        data: result.data?.filter(isShown),
        elsewhere: result.data?.filter((item) => !isShown(item)) ?? [],
    }
}

/** The unresolved alerts of the chosen site, and the emergencies of every site. */
export function useWaitingAlerts(): SiteList<Alert> {
    const { live } = useServices()
    const siteId = useChosenSite()
    const isKnown = useDeferredValue(
        useStore(live.store, ({ syncedAt }) => syncedAt !== null),
    )
    const isStale = useIsStale()
    const unresolved = useUnresolvedAlerts()
    return filterList(
        {
            data: isKnown ? unresolved : undefined,
            error: isStale ? new ApiError(null) : null,
            refetch: live.poll,
        },
        (alert) => !siteId || alert.site?.id === siteId || isEmergency(alert),
    )
}

export function useSiteBoard(): SiteList<BoardRound> {
    const siteId = useChosenSite()
    return filterList(
        useBoard(),
        ({ round }) => !siteId || round.site.id === siteId,
    )
}
