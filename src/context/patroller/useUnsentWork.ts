import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { combineDisposers } from '../../services/dispose'
import type { PatrollerServices } from '../../services/patroller/patrollerServices'
import { useServices } from '../ServicesContext'

export function useUnsentWork(): ReturnType<PatrollerServices['unsentWork']> {
    const { sos, urgent, outbox, unsentWork } = useServices()
    return {
        sos: useStore(sos.store, () => unsentWork().sos),
        items: useSyncExternalStore(
            (onChange) =>
                combineDisposers(
                    outbox.store.subscribe(onChange),
                    urgent.store.subscribe(onChange),
                ),
            () => unsentWork().items,
        ),
    }
}
