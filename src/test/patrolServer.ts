import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { OK_REPLY } from '@wardline/domain/api/fields'
import type {
    Conversation,
    ConversationMessage,
} from '@wardline/domain/messages/conversation'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { photosApi } from '@wardline/domain/photos/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { evaluateAttempt } from '@wardline/domain/rounds/attempts'
import type { Round } from '@wardline/domain/rounds/schemas'
import {
    applyAttempt,
    applyStart,
    applySubmit,
} from '@wardline/domain/rounds/transitions'
import { openMemoryServer } from '../../testing/memoryServer'
import { ENDPOINTS } from '../services/patroller/outbox/writes'
import {
    sampleConversation,
    sampleConversationMessage,
} from './conversationSamples'
import { PEOPLE, sampleAlert } from './samples'
import { TINY_JPEG } from './testDevices'

function afterStep(round: Round, kind: string, body): Round {
    const by = PEOPLE.patroller
    if (kind === 'start') return applyStart(round, by, body.capture.at)
    if (kind === 'submit') return applySubmit(round, body.capture.at)
    if (kind !== 'verify' && kind !== 'skip') return round
    const arrival = { receivedAt: Date.now(), phoneTime: null }
    return applyAttempt(
        round,
        evaluateAttempt(round, { kind, ...body }, by, arrival)!,
    )
}

/** The in-memory server, with the replies that a phone needs about one round and one emergency. */
export async function startPatrolServer(round: Round) {
    const server = await openMemoryServer({ now: () => Date.now() })
    const state = { round, listed: true, alert: null as Alert | null }
    const changeAlert = (changes: Partial<Alert>) =>
        (state.alert = {
            ...state.alert!,
            ...changes,
            version: state.alert!.version + 1,
        })
    let conversation: Conversation | undefined
    const changeConversation = (added: ConversationMessage[]) =>
        (conversation = sampleConversation(
            state.alert!.id,
            [...(conversation?.messages ?? []), ...added],
            (conversation?.version ?? 0) + 1,
        ))

    for (const [kind, endpoint] of Object.entries(ENDPOINTS)) {
        server.on(endpoint, ({ body, params }, isNew) => {
            if (kind === 'track' || params.threadId) return OK_REPLY
            if (isNew)
                state.round = {
                    ...afterStep(state.round, kind, body),
                    version: state.round.version + 1,
                }
            return state.round
        })
    }
    server.on(roundsApi.today, () => ({
        rounds: state.listed ? [state.round] : [],
    }))
    server.on(photosApi.upload, () => OK_REPLY)
    server.on(photosApi.read, () => TINY_JPEG)
    server.on(alertsApi.current, () => ({
        alerts: state.alert ? [state.alert] : [],
    }))
    server.on(sosApi.press, ({ at }, isNew) => {
        if (!isNew) return state.alert
        if (state.alert && state.alert.status !== 'resolved')
            return changeAlert({
                status: 'open',
                presses: state.alert.presses + 1,
                sentByMistake: false,
            })
        state.alert = sampleAlert({ receivedAt: at, waitingSince: at })
        return state.alert
    })
    server.on(sosApi.locate, ({ body }) => changeAlert({ position: body.fix }))
    server.on(sosApi.mistake, () => changeAlert({ sentByMistake: true }))
    server.on(conversationApi.send, ({ body }, isNew) =>
        changeConversation(
            isNew
                ? [
                      sampleConversationMessage({
                          id: body.clientId,
                          body: body.body,
                      }),
                  ]
                : [],
        ),
    )
    server.on(conversationApi.markSeen, () => changeConversation([]))

    return { ...server, state, changeAlert }
}
