import type { Fix } from '@wardline/domain/geo/position'
import type { OccurrenceDraft } from '@wardline/domain/occurrences/schemas'
import { type Evidence, getCurrentFix } from '@wardline/domain/rounds/evidence'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { LocationStore } from '../../stores/locationStore'
import type { Core } from '../core'
import type { Outbox } from './outbox/outbox'
import { withQueuedToast } from './outbox/queuedToast'

interface AtCheckpoint {
    readonly checkpointId: string
}

type Saved = Promise<void>

/** All that a patroller can do. Each resolves once it is stored on the device, and rejects where it could not be. */
export interface Patrol {
    readonly start: (round: Round) => Saved
    readonly verify: (roundId: string, visit: AtCheckpoint & Evidence) => Saved
    readonly skip: (
        roundId: string,
        skip: AtCheckpoint & { readonly reason: string },
    ) => Saved
    readonly wrongTag: (
        roundId: string,
        read: AtCheckpoint & { readonly tagUid: string },
    ) => Saved
    readonly submit: (roundId: string) => Saved
    readonly reportOccurrence: (
        roundId: string,
        draft: OccurrenceDraft,
        clientId?: string,
    ) => Saved
    readonly editOccurrence: (
        roundId: string,
        occurrenceId: string,
        draft: OccurrenceDraft,
    ) => Saved
    readonly deleteOccurrence: (roundId: string, occurrenceId: string) => Saved
    readonly sendMessage: (
        threadId: string,
        message: { readonly body: string; readonly photoId: string | null },
        clientId?: string,
    ) => Saved
    readonly editMessage: (
        threadId: string,
        messageId: string,
        body: string,
    ) => Saved
    readonly deleteMessage: (threadId: string, messageId: string) => Saved
}

export function createPatrol(
    core: Core,
    outbox: Outbox,
    location: LocationStore,
): Patrol {
    const add = withQueuedToast(core, outbox)

    function readFix(): Fix | null {
        return getCurrentFix(location.getState().fix, core.devices.clock.now())
    }

    return {
        start: async (round) => {
            await outbox.keepRound(round)
            await add({
                kind: 'start',
                params: { roundId: round.id },
                payload: { itineraryId: round.itineraryId },
            })
        },
        verify: (roundId, payload) =>
            add({ kind: 'verify', params: { roundId }, payload }),
        skip: (roundId, skip) =>
            add({
                kind: 'skip',
                params: { roundId },
                payload: { ...skip, fix: readFix() },
            }),
        wrongTag: (roundId, read) =>
            add({
                kind: 'wrongTag',
                params: { roundId },
                payload: { ...read, fix: readFix() },
            }),
        submit: (roundId) =>
            add({ kind: 'submit', params: { roundId }, payload: {} }),
        reportOccurrence: (roundId, draft, clientId) =>
            add(
                {
                    kind: 'reportOccurrence',
                    params: { roundId },
                    payload: { ...draft, fix: readFix() },
                },
                clientId,
            ),
        editOccurrence: (roundId, occurrenceId, payload) =>
            add({
                kind: 'editOccurrence',
                params: { roundId, occurrenceId },
                payload,
            }),
        deleteOccurrence: (roundId, occurrenceId) =>
            add({
                kind: 'deleteOccurrence',
                params: { roundId, occurrenceId },
                payload: {},
            }),
        sendMessage: (threadId, payload, clientId) =>
            add(
                { kind: 'sendMessage', params: { threadId }, payload },
                clientId,
            ),
        editMessage: (threadId, messageId, body) =>
            add({
                kind: 'editMessage',
                params: { threadId, messageId },
                payload: { body },
            }),
        deleteMessage: (threadId, messageId) =>
            add({
                kind: 'deleteMessage',
                params: { threadId, messageId },
                payload: {},
            }),
    }
}
