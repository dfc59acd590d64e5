import { trackingApi } from '@wardline/domain/tracking/api'
import type { RoundTracks } from '@wardline/domain/tracking/schemas'
import { getDistanceWalked, cleanTrack } from '@wardline/domain/tracking/track'
import { useStore } from 'zustand'
import { getTrackPoints } from '../../services/patroller/outbox/writes'
import { useServices } from '../ServicesContext'
import { useApiQuery } from '../useApiQuery'

export interface WalkedPath extends RoundTracks {
    readonly distanceM: number
}

/** The route of a round so far: what the server has, and what is still on the phone. */
export function useWalkedPath(roundId: string): WalkedPath {
    const { store } = useServices().outbox
    const sent = useApiQuery(trackingApi.read, { params: { roundId } }).data
    const items = useStore(store, (state) => state.items)
    const sentM = useStore(store, ({ rounds }) => rounds[roundId]?.distanceM)
    const unsent = items.flatMap((item) =>
        item.kind === 'track' && item.params.roundId === roundId
            ? getTrackPoints(item)
            : [],
    )
    const path = cleanTrack([...(sent?.path ?? []), ...unsent])
    return {
        path,
        otherPaths: sent?.otherPaths ?? [],
        // After a restart with no connection, only the length of the part that was sent is known.
        distanceM: Math.max(
            getDistanceWalked(path),
            (sentM ?? 0) + getDistanceWalked(unsent),
        ),
    }
}
