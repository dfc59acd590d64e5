import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { Fix } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'
import type { SosStore } from '../../../stores/sosStore'
import type { LocationStore } from '../../../stores/locationStore'
import { getUser } from '../../../stores/sessionStore'
import { ApiError } from '../../apiError'
import type { Core } from '../../core'
import { type SosCall, withAlert } from './sosRecord'

export const SOS_RETRY_INTERVAL = 3 * SECOND
// Tries overlap, so a slow link gets its time and a dead request costs none. Android allows five at once to a host.
export const SOS_REQUEST_TIMEOUT = 3 * SOS_RETRY_INTERVAL

/** Returns a function that tries once to send what is unsent, or else the latest fix. It never rejects. */
export function createSosSender(
    { api, errorLog, session }: Core,
    store: SosStore,
    location: LocationStore,
    isFollowed: () => boolean,
): () => Promise<void> {
    const call = api.withTimeout(SOS_REQUEST_TIMEOUT)
    const getSenderId = (): string | undefined =>
        getUser(session.store.getState())?.id
    let sentFix: Fix | null = null

    function post(unsent: SosCall): Promise<Alert> {
        const { clientId } = unsent
        const capture = { ...unsent.capture, reckonedAt: unsent.at }
        if (unsent.kind === 'mistake')
            return call(sosApi.mistake, {
                params: { pressId: unsent.pressId },
                body: { clientId, capture },
            })
        const { roundId, note } = unsent
        const fix = unsent.fix ?? location.getState().fix
        sentFix = fix
        return call(sosApi.press, {
            body: { clientId, capture, roundId, note, fix },
        })
    }

    async function send(first: SosCall): Promise<void> {
        const senderId = getSenderId()
        const outcome = await post(first).catch(
            (error: unknown) => error as ApiError,
        )
        if (getSenderId() !== senderId) return
        const error = outcome instanceof ApiError ? outcome : null
        if (!error)
            store.setState((state) => withAlert(state, outcome as Alert))
        if (!store.getState().unsent.includes(first)) return

        // A press is retried for ever, whatever the reply. Only "Sent by mistake" is dropped when refused.
        if (
            error &&
            (first.kind === 'press' || error.retryable || error.status === 401)
        ) {
            store.setState({
                sendError: {
                    reason: error.message,
                    answered: error.status !== null,
                },
            })
            return
        }
        const rest = store.getState().unsent.filter((held) => held !== first)
        store.setState({ unsent: rest, sendError: null })
        await sendNext()
    }

    async function followUp(pressId: string): Promise<void> {
        const senderId = getSenderId()
        const { fix } = location.getState()
        if (!fix || fix === sentFix) return
        sentFix = fix
        try {
            const alert = await call(sosApi.locate, {
                params: { pressId },
                body: { fix },
            })
            if (getSenderId() === senderId)
                store.setState((state) => withAlert(state, alert))
        } catch (error) {
            errorLog.record('sos.send', error)
            sentFix = null
        }
    }

    async function sendNext(): Promise<void> {
        const state = store.getState()
        if (session.store.getState().expired) return
        if (state.unsent[0]) await send(state.unsent[0])
        else if (isFollowed() && state.pressId) await followUp(state.pressId)
    }

    return sendNext
}
