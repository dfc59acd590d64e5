import { useStore } from 'zustand'
import {
    isTimer,
    type PhoneCheck,
} from '../../services/patroller/welfare/phoneChecks'
import { useServices } from '../ServicesContext'

/** It lasts until the server has its end. */
export function useSafetyTimer(): PhoneCheck | undefined {
    return useStore(useServices().welfare.store, ({ checks }) =>
        checks.find(isTimer),
    )
}
