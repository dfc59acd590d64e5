import { useQuery } from '@tanstack/react-query'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Position } from '@wardline/domain/geo/position'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { SECOND } from '@wardline/domain/time/units'
import type { LivePosition } from '@wardline/domain/tracking/schemas'
import { useDeferredValue } from 'react'
import { useStore } from 'zustand'
import type { QueryResult } from '../queryResult'
import {
    type BoardRound,
    toBoardRounds,
} from '../../services/live/roundUrgency'
import type { PositionsByRound } from '../../stores/boardStore'
import { isActiveEmergency } from '../../stores/liveStore'
import { useServices } from '../ServicesContext'
import { useNow } from '../useNow'
import { useUnresolvedAlerts } from './useAlerts'

/** The time for what is worked out across every round, where a timer that ticks each second would be waste. */
export function useSlowNow(): number {
    return useDeferredValue(useNow(5 * SECOND))
}

export function useChosenSite(): string | undefined {
    return useStore(useServices().selection.store, ({ siteId }) => siteId)
}

/** The desk's rounds, the most urgent first. */
export function useBoard(): QueryResult<BoardRound[]> {
    const { board } = useServices()
    const rounds = useDeferredValue(
        useStore(board.store, (state) => state.rounds),
    )
    const error = useStore(board.store, (state) => state.error)
    const unresolved = useUnresolvedAlerts()
    const now = useSlowNow()
    return {
        data: rounds && toBoardRounds(rounds, unresolved, now),
        error,
        refetch: board.read,
    }
}

/** Deferred, so that drawing a thousand guards gives way to an emergency. */
export function usePositions(): PositionsByRound {
    return useDeferredValue(
        useStore(useServices().board.store, ({ positions }) => positions),
    )
}

export function usePosition(roundId: string): LivePosition | undefined {
    return useStore(useServices().board.store, ({ positions }) =>
        positions.get(roundId),
    )
}

export function useOptionalRound(roundId = ''): Round | undefined {
    const options = useServices().queries.getOptions(roundsApi.read, {
        params: { roundId },
    })
    return useQuery({ ...options, enabled: roundId !== '' }).data
}

/** An SOS that came with no position is placed by its round's last track point, until it has one. */
export function useAlertPosition(alert: Alert): Position | undefined {
    const tracked = usePosition(alert.round?.id ?? '')
    const isTheirs =
        isActiveEmergency(alert) && tracked?.userId === alert.patroller?.id
    return alert.position ?? (isTheirs ? tracked : undefined)
}
