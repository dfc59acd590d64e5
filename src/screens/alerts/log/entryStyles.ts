import type { TimelineEntry } from '@wardline/domain/alerts/schemas'
import type { StatusStyle } from '../../../components/statusStyles'

const PRESS: StatusStyle = { icon: 'alarm-light', tone: 'bad' }
const REMINDER: StatusStyle = { icon: 'bell-ring-outline', tone: 'warn' }
const RETRACTION: StatusStyle = { icon: 'undo-variant', tone: 'warn' }
const LEFT: StatusStyle = { icon: 'logout', tone: 'warn' }
const BACK: StatusStyle = { icon: 'cellphone', tone: 'good' }
const HELP_COMING: StatusStyle = { icon: 'run-fast', tone: 'good' }
const HELP_FAILED: StatusStyle = { icon: 'run-fast', tone: 'warn' }
const EDIT: StatusStyle = { icon: 'pencil-outline', tone: 'neutral' }
const OTHER: StatusStyle = { icon: 'circle-small', tone: 'neutral' }

const ENTRY_STYLES: Partial<Record<TimelineEntry['kind'], StatusStyle>> = {
    raised: PRESS,
    raised_for: PRESS,
    pressed_again: PRESS,
    renotified: REMINDER,
    reminded: REMINDER,
    mailed: { icon: 'email-outline', tone: 'warn' },
    mail_failed: { icon: 'email-outline', tone: 'bad' },
    sent_by_mistake: RETRACTION,
    said_ok: RETRACTION,
    occurrence_deleted: RETRACTION,
    occurrence_edited: EDIT,
    severity_changed: EDIT,
    category_changed: EDIT,
    photos_added: EDIT,
    photos_removed: EDIT,
    signed_out: LEFT,
    deactivated: LEFT,
    owner_left: LEFT,
    signed_in: BACK,
    contact_restored: BACK,
    acknowledged: { icon: 'check', tone: 'good' },
    taken_over: { icon: 'account-switch-outline', tone: 'primary' },
    dialled: { icon: 'phone', tone: 'neutral' },
    supervisor_requested: { icon: 'account-tie', tone: 'neutral' },
    supervisor_mailed: { icon: 'email-outline', tone: 'neutral' },
    help_asked: { icon: 'run-fast', tone: 'primary' },
    help_on_the_way: HELP_COMING,
    help_arrived: HELP_COMING,
    help_unanswered: HELP_FAILED,
    help_declined: HELP_FAILED,
    help_own_emergency: HELP_FAILED,
    help_other_emergency: HELP_FAILED,
    help_cut_off: HELP_FAILED,
    resolved: { icon: 'shield-check', tone: 'good' },
}

export function getEntryStyle(
    { kind }: TimelineEntry,
    isEmergency: boolean,
): StatusStyle {
    if (kind === 'raised' && !isEmergency)
        return { icon: 'bell-outline', tone: 'bad' }
    return ENTRY_STYLES[kind] ?? OTHER
}
