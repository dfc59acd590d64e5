import type { Fix } from '@wardline/domain/geo/position'
import {
    evaluatePosition,
    type PositionResult,
} from '@wardline/domain/rounds/evidence'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { useEffect, useSyncExternalStore } from 'react'
import { useServices } from '../../../context/ServicesContext'

function everySecond(onTick: () => void): () => void {
    const ticker = setInterval(onTick, SECOND)
    return () => {
        clearInterval(ticker)
    }
}

/** Judged by the phone's own clock, as the fix is timed, and again each second, since a fix goes stale unannounced. */
export function usePositionResult(
    checkpoint: Checkpoint,
    fix: Fix | null,
): PositionResult {
    const { clock, system } = useServices().devices
    const judge = (): PositionResult =>
        evaluatePosition(checkpoint, fix, clock.now())
    const shortfall = useSyncExternalStore(everySecond, () => judge().shortfall)
    const distanceM = useSyncExternalStore(everySecond, () => judge().distanceM)
    const hasArrived = shortfall === null && checkpoint.methods.includes('geo')

    // So that a patroller can watch their step, and not the distance.
    useEffect(() => {
        if (hasArrived) system.haptic('tick')
    }, [system, hasArrived])

    return { shortfall, distanceM }
}
