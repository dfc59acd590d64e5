import type { Fix } from '@wardline/domain/geo/position'
import {
    evaluatePosition,
    type PositionResult,
} from '@wardline/domain/rounds/evidence'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { useEffect } from 'react'
import { useServices } from '../../../context/ServicesContext'
import { useEverySecond } from '../../../context/useEverySecond'

/** Uses the phone's own clock, as the fix does. Re-evaluated every second, since no event marks a fix as stale. */
export function usePositionResult(
    checkpoint: Checkpoint,
    fix: Fix | null,
): PositionResult {
    const { clock, system } = useServices().devices
    const evaluate = (): PositionResult =>
        evaluatePosition(checkpoint, fix, clock.now())
    const shortfall = useEverySecond(() => evaluate().shortfall)
    const distanceM = useEverySecond(() => evaluate().distanceM)
    const hasArrived = shortfall === null && checkpoint.methods.includes('geo')

    // A haptic on arrival, so that the patroller need not watch the screen while walking.
    useEffect(() => {
        if (hasArrived) system.haptic('tick')
    }, [system, hasArrived])

    return { shortfall, distanceM }
}
