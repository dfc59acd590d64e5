import type { Shortfall } from '@wardline/domain/rounds/schemas'
import type { StatusStyle } from '../../../components/statusStyles'

const POSITION_STYLES = {
    none: { icon: 'map-marker-check', tone: 'good' },
    out_of_range: { icon: 'walk', tone: 'primary' },
    no_fix: { icon: 'crosshairs-question', tone: 'neutral' },
    weak_fix: { icon: 'signal-cellular-1', tone: 'warn' },
    stale_fix: { icon: 'timer-sand', tone: 'warn' },
    mocked_fix: { icon: 'map-marker-alert', tone: 'bad' },
} as const satisfies Record<string, StatusStyle>

interface PositionStatus {
    readonly name: keyof typeof POSITION_STYLES
    readonly style: StatusStyle
}

/** Takes the shortfall of a `PositionResult`, which is never about a tag or a photo. */
export function getPositionStatus(shortfall: Shortfall | null): PositionStatus {
    const name = (shortfall ?? 'none') as PositionStatus['name']
    return { name, style: POSITION_STYLES[name] }
}
