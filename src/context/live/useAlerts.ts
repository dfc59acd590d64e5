import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import { useDeferredValue } from 'react'
import { useStore } from 'zustand'
import type { QueryResult } from '../queryResult'
import { getUnresolvedAlerts } from '../../stores/liveStore'
import { useServices } from '../ServicesContext'
import { useApiQuery } from '../useApiQuery'

/** Every unresolved alert, the most pressing first. It is deferred, so that the banner is painted before any list. */
export function useUnresolvedAlerts(): Alert[] {
    const alerts = useDeferredValue(
        useStore(useServices().live.store, (live) => live.alerts),
    )
    return getUnresolvedAlerts(alerts)
}

interface OpenedAlert {
    /** There at once where the desk already has it, whether or not its details load. */
    readonly alert: Alert | undefined
    readonly details: QueryResult<AlertDetails>
}

export function useAlert(alertId: string): OpenedAlert {
    const cached = useStore(
        useServices().live.store,
        ({ alerts }) => alerts[alertId],
    )
    const details = useApiQuery(alertsApi.read, { params: { alertId } })
    const read = details.data?.alert
    return {
        details,
        alert: read && read.version > (cached?.version ?? 0) ? read : cached,
    }
}
