import type { Alert, AlertStatus } from '@wardline/domain/alerts/schemas'
import { SILENCE_LIMIT } from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import type { SosState } from '../../../stores/sosStore'
import { STALE_AFTER } from '../../live/roundPulse'
import { isLive, shownAlert, unsentPress } from './sosRecord'

const PATIENCE = 30 * SECOND

export type SosStage = 'unsent' | AlertStatus

/** How far the latest press has got. Null where there is nothing to show. */
export function stageOf(state: SosState): SosStage | null {
    if (unsentPress(state)) return 'unsent'
    return shownAlert(state)?.status ?? (isLive(state) ? 'open' : null)
}

export interface PhoneConditions {
    readonly now: number
    readonly online: boolean
    readonly lapsed: boolean
    /** When the server last confirmed that this phone has missed nothing. */
    readonly heardAt: number | null
    readonly locationOff: boolean
    readonly hasFix: boolean
    /** Fixes and retries stop when the app is left. */
    readonly foregroundOnly: boolean
}

/** Whether the phone's copy of the alert can be taken for the present. */
export function isInTouch({
    now,
    online,
    lapsed,
    heardAt,
}: PhoneConditions): boolean {
    return (
        online && !lapsed && heardAt !== null && now - heardAt <= SILENCE_LIMIT
    )
}

type DialReason =
    'lapsed' | 'offline' | 'failing' | 'noDesk' | 'deskLeft' | 'unanswered'

function reasonWhileUnsent(
    { trouble }: SosState,
    waited: number,
): DialReason | null {
    if (trouble) return trouble.answered ? 'failing' : 'offline'
    return waited >= PATIENCE ? 'unanswered' : null
}

function reasonOnceSent(alert: Alert, now: number): DialReason | null {
    if (alert.status !== 'open') return alert.noDesk ? 'deskLeft' : null
    if (alert.noDesk) return 'noDesk'
    return now - alert.waitingSince >= PATIENCE ? 'unanswered' : null
}

/** Why dialling should be the main action, if it should. */
export function reasonToDial(
    state: SosState,
    phone: PhoneConditions,
): DialReason | null {
    if (!isLive(state)) return null
    if (phone.lapsed) return 'lapsed'
    if (!phone.online) return 'offline'
    const press = unsentPress(state)
    if (press) return reasonWhileUnsent(state, phone.now - press.at)
    return state.alert && isInTouch(phone)
        ? reasonOnceSent(state.alert, phone.now)
        : null
}

export type Sharing =
    'willShare' | 'shared' | 'unwatched' | 'lastOnly' | 'none' | 'ended'

/** What the desk has of the patroller's position. It is current for as long as the desk's map draws it so. */
export function sharingOf(state: SosState, phone: PhoneConditions): Sharing {
    if (!isLive(state)) return 'ended'
    const position = shownAlert(state)?.position
    if (!position)
        return unsentPress(state) && phone.hasFix ? 'willShare' : 'none'
    const isCurrent =
        isInTouch(phone) &&
        !phone.locationOff &&
        phone.now - position.at <= STALE_AFTER
    if (!isCurrent) return 'lastOnly'
    return state.alert?.noDesk ? 'unwatched' : 'shared'
}

export type SosWarning =
    DialReason | 'unsaved' | 'locationOff' | 'noPosition' | 'keepOpen'

/** What is wrong now, the gravest first. */
export function warningsOf(
    state: SosState,
    phone: PhoneConditions,
): SosWarning[] {
    if (!isLive(state)) return []
    const lacksPosition =
        isInTouch(phone) &&
        !unsentPress(state) &&
        ['lastOnly', 'none'].includes(sharingOf(state, phone))
    const isUnsaved = state.unsaved && state.unsent.length > 0
    const warnings: (SosWarning | null | false)[] = [
        reasonToDial(state, phone),
        phone.locationOff ? 'locationOff' : lacksPosition && 'noPosition',
        isUnsaved ? 'unsaved' : phone.foregroundOnly && 'keepOpen',
    ]
    return warnings.filter((warning) => typeof warning === 'string')
}

/** Whether the desk knows, or is about to, that the latest press was a mistake. */
export function mistakeOf(state: SosState): 'waiting' | 'told' | null {
    const last = state.unsent.at(-1)
    if (last) return last.kind === 'mistake' ? 'waiting' : null
    return state.alert?.sentByMistake ? 'told' : null
}
