import { useQuery } from '@tanstack/react-query'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import { useDeferredValue } from 'react'
import { useStore } from 'zustand'
import type { QueryResult } from '../queryResult'
import { getUnresolvedAlerts } from '../../stores/liveStore'
import { useServices } from '../ServicesContext'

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

/** An empty id reads nothing. */
export function useAlert(alertId: string): OpenedAlert {
    const { live, queries } = useServices()
    const cached = useStore(live.store, ({ alerts }) => alerts[alertId])
    const details = useQuery({
        ...queries.getOptions(alertsApi.read, { params: { alertId } }),
        enabled: alertId !== '',
    })
    const read = details.data?.alert
    return {
        details,
        alert: read && read.version > (cached?.version ?? 0) ? read : cached,
    }
}
