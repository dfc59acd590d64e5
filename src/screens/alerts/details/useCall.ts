import type { Callee } from '@wardline/domain/alerts/callee'
import { useServices } from '../../../context/ServicesContext'
import { useDial } from '../../../context/useDial'

/** Dials, and writes that in the alert's log. The log comes first, since a phone suspends the app for the call. */
export function useCall(alert: {
    readonly id: string
}): (callee: Callee) => void {
    const { callLog } = useServices()
    const dial = useDial()
    return (callee) => {
        callLog.add(alert.id, callee)
        dial(callee.number)
    }
}
