import type {
    AlertStatus,
    ShownAlertType,
} from '@wardline/domain/alerts/schemas'
import type { Category, Severity } from '@wardline/domain/occurrences/schemas'
import type { VisitStatus } from '@wardline/domain/rounds/schemas'
import type { RoundDisplayStatus } from '@wardline/domain/rounds/status'
import type { Method } from '@wardline/domain/sites/schemas'
import type { HelpStatus } from '../services/live/helpStatus'
import type { Tone } from '../theme/tokens'
import type { IconName } from './Icon'

/** How a status is drawn, wherever it appears. */
export interface StatusStyle {
    readonly icon: IconName
    readonly tone: Tone
}

export const ROUND_STATUS_STYLES: Record<RoundDisplayStatus, StatusStyle> = {
    scheduled: { icon: 'clock-outline', tone: 'neutral' },
    in_progress: { icon: 'walk', tone: 'primary' },
    completed: { icon: 'check', tone: 'good' },
    completed_with_skips: { icon: 'debug-step-over', tone: 'warn' },
    incomplete: { icon: 'progress-alert', tone: 'warn' },
    missed: { icon: 'close', tone: 'bad' },
    cancelled: { icon: 'calendar-remove-outline', tone: 'neutral' },
}

export const EXTRA_ROUND_STYLE: StatusStyle = { icon: 'plus', tone: 'warn' }

export const SYNCED_LATE_STYLE: StatusStyle = {
    icon: 'cloud-clock-outline',
    tone: 'warn',
}

export const VISIT_STATUS_STYLES: Record<VisitStatus, StatusStyle> = {
    pending: { icon: 'circle-outline', tone: 'neutral' },
    verified: { icon: 'check', tone: 'good' },
    skipped: { icon: 'debug-step-over', tone: 'warn' },
    missed: { icon: 'map-marker-off-outline', tone: 'bad' },
}

export const SEVERITY_STYLES: Record<Severity, StatusStyle> = {
    low: { icon: 'chevron-down', tone: 'neutral' },
    medium: { icon: 'chevron-up', tone: 'warn' },
    high: { icon: 'chevron-double-up', tone: 'bad' },
}

export const ALERT_TYPE_STYLES: Record<ShownAlertType, StatusStyle> = {
    emergency: { icon: 'alarm-light', tone: 'bad' },
    late_checkpoint: { icon: 'clock-alert-outline', tone: 'warn' },
    missed_round: { icon: 'calendar-remove-outline', tone: 'bad' },
    high_occurrence: { icon: 'alert-outline', tone: 'bad' },
    nfc_mismatch: { icon: 'nfc-variant-off', tone: 'warn' },
    incomplete_round: { icon: 'progress-alert', tone: 'warn' },
    lost_contact: { icon: 'signal-off', tone: 'warn' },
    mostly_skipped: { icon: 'debug-step-over', tone: 'warn' },
    mocked_position: { icon: 'map-marker-off-outline', tone: 'warn' },
    general: { icon: 'bell-outline', tone: 'warn' },
}

export const ALERT_STATUS_STYLES: Record<AlertStatus, StatusStyle> = {
    open: { icon: 'bell-ring-outline', tone: 'warn' },
    acknowledged: { icon: 'account-check-outline', tone: 'primary' },
    resolved: { icon: 'check', tone: 'good' },
}

export const METHOD_ICONS: Record<Method, IconName> = {
    nfc: 'nfc',
    photo: 'camera-outline',
    geo: 'crosshairs-gps',
}

export const CATEGORY_ICONS: Record<Category, IconName> = {
    intrusion: 'door-open',
    damage: 'image-broken-variant',
    safety_hazard: 'fire-alert',
    maintenance: 'wrench',
    other: 'dots-horizontal',
}

export const HELP_STATUS_STYLES: Record<HelpStatus, StatusStyle> = {
    asked: { icon: 'clock-outline', tone: 'neutral' },
    shown: { icon: 'bell-ring-outline', tone: 'primary' },
    unanswered: { icon: 'alert-outline', tone: 'warn' },
    unreached: { icon: 'cloud-off-outline', tone: 'warn' },
    on_the_way: { icon: 'run-fast', tone: 'good' },
    arrived: { icon: 'account-check', tone: 'good' },
    declined: { icon: 'close', tone: 'bad' },
    stood_down: { icon: 'walk', tone: 'neutral' },
    resolved: { icon: 'walk', tone: 'neutral' },
    own_emergency: { icon: 'alarm-light', tone: 'bad' },
    other_emergency: { icon: 'run-fast', tone: 'warn' },
    cut_off: { icon: 'logout', tone: 'bad' },
}
