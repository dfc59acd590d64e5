import {
    ALERT_EMBLEMS,
    type Emblem,
    STANDING_EMBLEMS,
} from '../../../components/emblems'
import type { Pulse } from '../../../services/live/roundPulse'

export const PULSE_EMBLEMS: Record<Pulse, Emblem> = {
    sos: ALERT_EMBLEMS.emergency,
    silent: ALERT_EMBLEMS.lost_contact,
    late: ALERT_EMBLEMS.late_checkpoint,
    closing: { icon: 'timer-sand', tone: 'warn' },
    notStarted: { icon: 'timer-sand', tone: 'warn' },
    onTime: STANDING_EMBLEMS.in_progress,
}
