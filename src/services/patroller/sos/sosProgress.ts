import { type Cause, findCause } from '@wardline/domain/alerts/causes'
import { getUnansweredSince } from '@wardline/domain/alerts/handover'
import type { Alert, AlertStatus } from '@wardline/domain/alerts/schemas'
import { HEARTBEAT_TIMEOUT } from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import type { SosState } from '../../../stores/sosStore'
import { STALE_AFTER } from '../../live/roundUrgency'
import { isSosActive, getShownAlert, findUnsentPress } from './sosRecord'

const ANSWER_TIMEOUT = 30 * SECOND

export type SosStage = 'unsent' | AlertStatus

/** How far the latest press has got. Null where there is nothing to show. */
export function getSosStage(state: SosState): SosStage | null {
    if (findUnsentPress(state)) return 'unsent'
    return getShownAlert(state)?.status ?? (isSosActive(state) ? 'open' : null)
}

export interface PhoneConditions {
    readonly now: number
    readonly online: boolean
    readonly expired: boolean
    /** When the server last confirmed that this phone has missed nothing. */
    readonly syncedAt: number | null
    readonly locationOff: boolean
    readonly hasFix: boolean
    /** Fixes and retries stop when the app is left. */
    readonly foregroundOnly: boolean
}

/** Whether the phone's copy of the alert can be taken for the present. */
export function isUpToDate({
    now,
    online,
    expired,
    syncedAt,
}: PhoneConditions): boolean {
    return (
        online &&
        !expired &&
        syncedAt !== null &&
        now - syncedAt <= HEARTBEAT_TIMEOUT
    )
}

type DialReason =
    'expired' | 'offline' | 'failing' | 'noDesk' | 'deskLeft' | 'unanswered'

function getReasonWhileUnsent(
    { sendError }: SosState,
    waited: number,
): DialReason | null {
    if (sendError) return sendError.answered ? 'failing' : 'offline'
    return waited >= ANSWER_TIMEOUT ? 'unanswered' : null
}

function getReasonOnceSent(alert: Alert, now: number): DialReason | null {
    if (alert.status !== 'open') return alert.noDesk ? 'deskLeft' : null
    if (alert.noDesk) return 'noDesk'
    return now - getUnansweredSince(alert) >= ANSWER_TIMEOUT
        ? 'unanswered'
        : null
}

/** Why dialling should be the main action, if it should. */
export function getDialReason(
    state: SosState,
    phone: PhoneConditions,
): DialReason | null {
    if (!isSosActive(state)) return null
    if (phone.expired) return 'expired'
    if (!phone.online) return 'offline'
    const press = findUnsentPress(state)
    if (press) return getReasonWhileUnsent(state, phone.now - press.at)
    return state.alert && isUpToDate(phone)
        ? getReasonOnceSent(state.alert, phone.now)
        : null
}

export type PositionSharing =
    'willShare' | 'shared' | 'unwatched' | 'lastOnly' | 'none' | 'ended'

/** What the desk has of the patroller's position. It is current for as long as the desk's map draws it so. */
export function getPositionSharing(
    state: SosState,
    phone: PhoneConditions,
): PositionSharing {
    if (!isSosActive(state)) return 'ended'
    const position = getShownAlert(state)?.position
    if (!position)
        return findUnsentPress(state) && phone.hasFix ? 'willShare' : 'none'
    const isCurrent =
        isUpToDate(phone) &&
        !phone.locationOff &&
        phone.now - position.at <= STALE_AFTER
    if (!isCurrent) return 'lastOnly'
    return state.alert?.noDesk ? 'unwatched' : 'shared'
}

export type SosWarning =
    DialReason | 'unsaved' | 'locationOff' | 'noPosition' | 'keepOpen'

/** What is wrong now, the most serious first. */
export function getSosWarnings(
    state: SosState,
    phone: PhoneConditions,
): SosWarning[] {
    if (!isSosActive(state)) return []
    const lacksPosition =
        isUpToDate(phone) &&
        !findUnsentPress(state) &&
        ['lastOnly', 'none'].includes(getPositionSharing(state, phone))
    const isUnsaved = state.unsaved && state.unsent.length > 0
    const warnings: (SosWarning | null | false)[] = [
        getDialReason(state, phone),
        phone.locationOff ? 'locationOff' : lacksPosition && 'noPosition',
        isUnsaved ? 'unsaved' : phone.foregroundOnly && 'keepOpen',
    ]
    return warnings.filter((warning) => typeof warning === 'string')
}

/** Whether the desk knows, or is about to, that the latest press was a mistake. */
export function getMistakeStatus(state: SosState): 'waiting' | 'told' | null {
    const last = state.unsent.at(-1)
    if (last) return last.kind === 'mistake' ? 'waiting' : null
    return state.alert?.sentByMistake ? 'told' : null
}

/** Why the latest press was made for the patroller, unless they have pressed SOS themselves since. */
export function getShownCause(state: SosState): Cause | undefined {
    const alert = getShownAlert(state)
    return alert && !findUnsentPress(state) ? findCause(alert) : undefined
}
