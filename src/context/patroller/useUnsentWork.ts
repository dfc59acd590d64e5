import { useStore } from 'zustand'
import type { PatrollerServices } from '../../services/patroller/patrollerServices'
import { useServices } from '../ServicesContext'

export function useUnsentWork(): ReturnType<PatrollerServices['unsentWork']> {
    const { sos, outbox, unsentWork } = useServices()
    return {
        sos: useStore(sos.store, () => unsentWork().sos),
        items: useStore(outbox.store, () => unsentWork().items),
    }
}
