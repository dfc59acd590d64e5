import type { AlertStatus } from '@wardline/domain/alerts/schemas'
import { SECOND } from '@wardline/domain/time/units'
import type { SosState } from '../../../stores/sosStore'
import { isLive, shownAlert, unsentPress } from './sosRecord'

const PATIENCE = 30 * SECOND

export type SosStage = 'unsent' | AlertStatus

/** How far the latest press has got. Null where there is nothing to show. */
export function stageOf(state: SosState): SosStage | null {
    if (unsentPress(state)) return 'unsent'
    return shownAlert(state)?.status ?? (isLive(state) ? 'open' : null)
}

export type DialReason =
    'lapsed' | 'offline' | 'failing' | 'noDesk' | 'unanswered'

interface Circumstances {
    readonly online: boolean
    readonly lapsed: boolean
    readonly now: number
}

/** Why dialling should be the main action, if it should. */
export function reasonToDial(
    state: SosState,
    { online, lapsed, now }: Circumstances,
): DialReason | null {
    if (!isLive(state)) return null
    if (lapsed) return 'lapsed'
    const press = unsentPress(state)
    if (!online) return 'offline'
    if (press && state.trouble)
        return state.trouble.answered ? 'failing' : 'offline'
    if (!press && state.alert?.noDesk) return 'noDesk'
    if (stageOf(state) === 'acknowledged') return null
    const since = press?.at ?? state.alert?.waitingSince ?? now
    return now - since >= PATIENCE ? 'unanswered' : null
}

/** Whether the desk knows, or is about to, that the latest press was a mistake. */
export function mistakeOf(state: SosState): 'waiting' | 'told' | null {
    const last = state.unsent.at(-1)
    if (last) return last.kind === 'mistake' ? 'waiting' : null
    return state.alert?.sentByMistake ? 'told' : null
}
