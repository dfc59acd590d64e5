import type { LiveRecord, RecordOf } from '@wardline/domain/live/records'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { getRecords } from '../../stores/liveStore'
import { useServices } from '../ServicesContext'

/** Those lately seen to end are among them. */
export function useLiveRecords<Kind extends LiveRecord['kind']>(
    kind: Kind,
): RecordOf<Kind>[] {
    return useStore(
        useServices().live.store,
        useShallow(({ records }) => getRecords(records, kind)),
    )
}
