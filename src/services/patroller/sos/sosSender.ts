import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { Fix } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'
import type { SosStore } from '../../../stores/sosStore'
import type { LocationStore } from '../../../stores/locationStore'
import { ApiError } from '../../apiError'
import type { Core } from '../../core'
import { getPatroller } from '../patroller'
import { isSosActive, type SosCall, withAlert } from './sosRecord'

export const SOS_RETRY_EVERY = 3 * SECOND
// Tries overlap, so a slow link gets its time and a dead request costs none. Android allows five at once to a host.
const PATIENCE = 3 * SOS_RETRY_EVERY

/** Gives a function that tries once to tell the server what it has yet to hear. It never rejects. */
export function sosLane(
    { api, session }: Core,
    store: SosStore,
    tracked: LocationStore,
): () => Promise<void> {
    const call = api.withTimeout(PATIENCE)
    const holder = (): string | undefined =>
        getPatroller(session.store.getState())?.id
    let fixTold: Fix | null = null

    function post(unsent: SosCall): Promise<Alert> {
        const { clientId, capture } = unsent
        if (unsent.kind === 'mistake')
            return call(sosApi.mistake, {
                params: { pressId: unsent.pressId },
                body: { clientId, capture },
            })
        const { roundId, note } = unsent
        const fix = unsent.fix ?? tracked.getState().fix
        fixTold = fix
        return call(sosApi.press, {
            body: { clientId, capture, roundId, note, fix },
        })
    }

    async function send(first: SosCall): Promise<void> {
        const sender = holder()
        const outcome = await post(first).catch(
            (error: unknown) => error as ApiError,
        )
        if (holder() !== sender) return
        const failure = outcome instanceof ApiError ? outcome : null
        if (!failure)
            store.setState((state) => withAlert(state, outcome as Alert))
        if (!store.getState().unsent.includes(first)) return

        // A press is tried for ever, whatever the answer. Only "Sent by mistake" takes no for one.
        if (
            failure &&
            (first.kind === 'press' ||
                failure.retryable ||
                failure.status === 401)
        ) {
            store.setState({
                sendError: {
                    reason: failure.message,
                    answered: failure.status !== null,
                },
            })
            return
        }
        const rest = store.getState().unsent.filter((held) => held !== first)
        store.setState({ unsent: rest, sendError: null })
        await sendNext()
    }

    async function followUp(pressId: string): Promise<void> {
        const sender = holder()
        const { fix } = tracked.getState()
        if (!fix || fix === fixTold) return
        fixTold = fix
        try {
            const alert = await call(sosApi.locate, {
                params: { pressId },
                body: { fix },
            })
            if (holder() === sender)
                store.setState((state) => withAlert(state, alert))
        } catch {
            fixTold = null
        }
    }

    async function sendNext(): Promise<void> {
        const state = store.getState()
        if (session.store.getState().expired) return
        if (state.unsent[0]) await send(state.unsent[0])
        else if (isSosActive(state) && state.pressId)
            await followUp(state.pressId)
    }

    return sendNext
}
