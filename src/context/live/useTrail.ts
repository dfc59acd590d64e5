import { useQuery } from '@tanstack/react-query'
import { alertsApi } from '@wardline/domain/alerts/api'
import { buildTrail } from '@wardline/domain/geo/positionFilter'
import type { Position } from '@wardline/domain/geo/position'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { RoundTracks } from '@wardline/domain/tracking/schemas'
import { useState } from 'react'
import { isActiveEmergency } from '../../stores/liveStore'
import { useServices } from '../ServicesContext'

const MAX_TAIL_LENGTH = 500

/** Every patroller's track on a round. The id may be empty. */
export function useRoundTracks(roundId: string): RoundTracks | undefined {
    return useQuery({
        ...useServices().queries.getOptions(trackingApi.read, {
            params: { roundId },
        }),
        enabled: roundId !== '',
    }).data
}

/** Where a patroller has been: the round's track, an emergency's own positions, and each live one since. Either id may be empty. */
export function useTrail(
    roundId: string,
    alertId: string,
    latest: Position | undefined,
): Position[] {
    const { queries } = useServices()
    const tracks = useRoundTracks(roundId)
    const file = useQuery({
        ...queries.getOptions(alertsApi.read, { params: { alertId } }),
        enabled: alertId !== '',
    })
    const [seen, setSeen] = useState<{ roundId: string; tail: Position[] }>({
        roundId,
        tail: [],
    })
    const tail = seen.roundId === roundId ? seen.tail : []
    if (latest && latest.at > (tail.at(-1)?.at ?? -1))
        setSeen({ roundId, tail: [...tail.slice(-MAX_TAIL_LENGTH), latest] })

    const path = tracks?.path ?? []
    const trackedUntil = path.at(-1)?.at ?? 0
    const positions = [
        ...path,
        ...tail.filter(({ at }) => at > trackedUntil),
        ...(file.data?.trail ?? []),
    ].sort((one, other) => one.at - other.at)
    const alert = file.data?.alert
    const end =
        (alert && isActiveEmergency(alert) ? alert.position : null) ?? latest
    // Joined, they may still hold a position that has since been corrected.
    return end ? buildTrail(end, positions) : positions
}
