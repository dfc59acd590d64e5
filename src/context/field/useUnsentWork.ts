import { useStore } from 'zustand'
import type { FieldServices } from '../../services/field/fieldServices'
import { useServices } from '../ServicesContext'

export function useUnsentWork(): ReturnType<FieldServices['unsentWork']> {
    const { sos, outbox, unsentWork } = useServices()
    return {
        sos: useStore(sos.store, () => unsentWork().sos),
        items: useStore(outbox.store, () => unsentWork().items),
    }
}
