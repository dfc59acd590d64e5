import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert, AlertFile } from '@wardline/domain/alerts/schemas'
import { useDeferredValue } from 'react'
import { useStore } from 'zustand'
import type { Reading } from '../../components/Loaded'
import { ApiFailure } from '../../services/apiFailure'
import { isEmergency, unresolvedIn } from '../../stores/liveStore'
import { useServices } from '../ServicesContext'
import { useRead } from '../useRead'

/** Every unresolved alert, the most pressing first. It is deferred, so that the banner is painted before any list. */
export function useUnresolved(): Alert[] {
    const alerts = useDeferredValue(
        useStore(useServices().live.store, (live) => live.alerts),
    )
    return unresolvedIn(alerts)
}

/** The unresolved alerts of the chosen site, and the emergencies of every site. */
export function useWaitingAlerts(): Reading<Alert[]> {
    const { live, focus } = useServices()
    const siteId = useStore(focus.store, (state) => state.siteId)
    const isKnown = useDeferredValue(
        useStore(live.store, ({ heardAt }) => heardAt !== null),
    )
    const isOffline = useStore(live.store, ({ link }) => link === 'offline')
    const waiting = useUnresolved().filter(
        (alert) => !siteId || alert.site?.id === siteId || isEmergency(alert),
    )
    return {
        data: isKnown ? waiting : undefined,
        error: isOffline ? new ApiFailure(null) : null,
        refetch: live.poll,
    }
}

interface OpenedAlert {
    /** There at once where the desk already has it, whether or not its file can be read. */
    readonly alert: Alert | undefined
    readonly file: Reading<AlertFile>
}

export function useAlert(alertId: string): OpenedAlert {
    const heard = useStore(
        useServices().live.store,
        ({ alerts }) => alerts[alertId],
    )
    const file = useRead(alertsApi.read, { params: { alertId } })
    const read = file.data?.alert
    return {
        file,
        alert: read && read.version > (heard?.version ?? 0) ? read : heard,
    }
}
