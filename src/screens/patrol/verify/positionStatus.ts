import type { Shortfall } from '@wardline/domain/rounds/schemas'
import type { StatusStyle } from '../../../components/statusStyles'

const EMBLEMS = {
    none: { icon: 'map-marker-check', tone: 'good' },
    out_of_range: { icon: 'walk', tone: 'primary' },
    no_fix: { icon: 'crosshairs-question', tone: 'neutral' },
    weak_fix: { icon: 'signal-cellular-1', tone: 'warn' },
    stale_fix: { icon: 'timer-sand', tone: 'warn' },
    mocked_fix: { icon: 'map-marker-alert', tone: 'bad' },
} as const satisfies Record<string, StatusStyle>

interface PositionFault {
    readonly name: keyof typeof EMBLEMS
    readonly emblem: StatusStyle
}

/** Takes the shortfall of a `PositionVerdict`, which is never about a tag or a photo. */
export function getPositionStatus(shortfall: Shortfall | null): PositionFault {
    const name = (shortfall ?? 'none') as PositionFault['name']
    return { name, emblem: EMBLEMS[name] }
}
