import {
    ALERT_TYPE_STYLES,
    type StatusStyle,
    ROUND_STATUS_STYLES,
} from '../statusStyles'
import type { RoundUrgency } from '../../services/live/roundUrgency'

export const URGENCY_STYLES: Record<RoundUrgency, StatusStyle> = {
    sos: ALERT_TYPE_STYLES.emergency,
    silent: ALERT_TYPE_STYLES.lost_contact,
    late: ALERT_TYPE_STYLES.late_checkpoint,
    closing: { icon: 'timer-sand', tone: 'warn' },
    unstaffed: { icon: 'account-off-outline', tone: 'warn' },
    notStarted: { icon: 'timer-sand', tone: 'warn' },
    paused: { icon: 'run-fast', tone: 'good' },
    onTime: ROUND_STATUS_STYLES.in_progress,
}
