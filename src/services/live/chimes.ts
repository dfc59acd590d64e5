import type { Alert } from '@wardline/domain/alerts/schemas'
import type { LiveRecord } from '@wardline/domain/live/records'
import { listUnseen } from '@wardline/domain/messages/conversation'
import { SECOND } from '@wardline/domain/time/units'
import type { Push, PushGateway } from '../../device/push/pushGateway'
import {
    getEmergencies,
    isEmergency,
    type LiveState,
    type LiveStore,
} from '../../stores/liveStore'
import { getUser, hasDeskRole } from '../../stores/sessionStore'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import { isHelpNews } from './helpStatus'

const MIN_CHIME_INTERVAL = 10 * SECOND

export interface Chimes {
    readonly start: () => Dispose
    /** For news that no push carries. It follows the same rules as a message's chime. */
    readonly notify: () => void
    /** Keeps a patroller's phone silent while this holds, as for an SOS that the server has not received yet. */
    readonly muteWhile: (condition: () => boolean) => void
}

function isOpenRoutineAlert(alert: Alert): boolean {
    return alert.status === 'open' && !isEmergency(alert)
}

function getUnseenMessageId(
    record: LiveRecord | undefined,
): string | undefined {
    return record?.kind === 'conversation'
        ? listUnseen(record.messages, 'desk').at(-1)?.id
        : undefined
}

/** Chimes once for each burst of routine alerts and messages, and for each piece of news in an emergency. */
export function createChimes(
    { clock, devices, session }: Core,
    store: LiveStore,
    push: PushGateway,
): Chimes {
    const muteConditions = [
        () => getEmergencies(store.getState().alerts).length > 0,
    ]
    let lastChimeAt = -Infinity

    // A sound could give away a patroller who is hiding.
    function chime(): void {
        if (
            hasDeskRole(session.store.getState()) ||
            !muteConditions.some((condition) => condition())
        )
            devices.alarm.chime()
    }

    function chimeThrottled(): void {
        if (!getUser(session.store.getState())?.pushEnabled) return
        if (Math.abs(clock.now() - lastChimeAt) < MIN_CHIME_INTERVAL) return
        lastChimeAt = clock.now()
        chime()
    }

    function onPush(pushed: Push): void {
        if (pushed.type === 'push.test') chime()
        if (pushed.type === 'alert.created' && isOpenRoutineAlert(pushed.alert))
            chimeThrottled()
        if (
            pushed.type === 'thread.changed' &&
            pushed.newFrom !== null &&
            pushed.newFrom !== getUser(session.store.getState())?.id
        )
            chimeThrottled()
    }

    // What was raised while the socket was down is never pushed. It turns up in a poll or a snapshot.
    function onLiveChange(
        { alerts, syncedAt }: LiveState,
        before: LiveState,
    ): void {
        const caughtUp =
            before.syncedAt !== null &&
            syncedAt !== before.syncedAt &&
            alerts !== before.alerts
        if (
            caughtUp &&
            Object.values(alerts).some(
                (alert) =>
                    isOpenRoutineAlert(alert) && !(alert.id in before.alerts),
            )
        )
            chimeThrottled()
    }

    // Part of an emergency, so these sound even with notifications off.
    function onRecordsChange({ records }: LiveState, before: LiveState): void {
        if (records === before.records) return
        const hasNews = Object.values(records).some((record) => {
            const known = before.records[record.id]
            return known && isHelpNews(known, record)
        })
        const hasMessage = Object.values(records).some((record) => {
            const id = getUnseenMessageId(record)
            return id && id !== getUnseenMessageId(before.records[record.id])
        })
        // The push about the message's thread may have chimed just now.
        const isUnannounced =
            before.syncedAt !== null &&
            Math.abs(clock.now() - lastChimeAt) > SECOND
        if (
            hasNews ||
            (hasMessage &&
                isUnannounced &&
                hasDeskRole(session.store.getState()))
        )
            chime()
    }

    return {
        start: () =>
            combineDisposers(
                push.onReceive(onPush),
                store.subscribe(onLiveChange),
                store.subscribe(onRecordsChange),
            ),
        muteWhile: (condition) => {
            muteConditions.push(condition)
        },
        notify: chimeThrottled,
    }
}
