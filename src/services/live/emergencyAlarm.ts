import { findCause } from '@wardline/domain/alerts/causes'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { shallow } from 'zustand/vanilla/shallow'
import type { AlarmNotification } from '../../device/alarm/alarm'
import {
    formatEmergencyHeadline,
    getPatrollerName,
    formatAlertLocation,
} from '../../i18n/formatAlert'
import { getFormats } from '../../i18n/formats'
import { translator } from '../../i18n/translator'
import {
    getEmergencies,
    type LiveState,
    type LiveStore,
} from '../../stores/liveStore'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'

export interface EmergencyAlarm {
    /** Sounds for emergencies. */
    readonly start: () => Dispose
    /** Says that the desk's session has expired. */
    readonly startExpired: (options: { ring: boolean }) => Dispose
    readonly isRinging: () => boolean
    /** Stops the alarm of an expired session. An emergency is silenced only by acknowledging it. */
    readonly silenceExpiry: () => void
}

interface AlarmState {
    /** The operator is alerted again whenever this changes. */
    readonly key: string
    readonly sound: 'ring' | 'chime' | null
    readonly notification: Omit<AlarmNotification, 'tag'> | null
}

const EXPIRED_KEY = 'expired'
const IDLE: AlarmState = { key: '', sound: null, notification: null }

function formatAlertLine(alert: Alert): string {
    const { t, language } = translator
    const ago = getFormats(language).ago(alert.notifiedAt - alert.raisedAt)
    const since =
        alert.notifiedAt > alert.receivedAt &&
        t(findCause(alert, 1) ? 'causes.since' : 'desk.banner.since', { ago })
    return [getPatrollerName(t, alert), formatAlertLocation(t, alert), since]
        .filter(Boolean)
        .join(' · ')
}

function toAlarmState(
    alerts: readonly Alert[],
    sound: 'ring' | 'chime',
): AlarmState | null {
    const [first] = alerts
    if (!first) return null
    const title =
        alerts.length > 1 && sound === 'ring'
            ? translator.t('desk.banner.several', { count: alerts.length })
            : formatEmergencyHeadline(translator.t, first)
    return {
        sound,
        key: alerts
            .map(
                ({ id, presses, notifiedAt }) =>
                    `${sound} ${id} ${presses} ${notifiedAt}`,
            )
            .join(),
        notification: { title, body: alerts.map(formatAlertLine).join('\n') },
    }
}

function getEmergencyState({ alerts }: LiveState): AlarmState {
    const emergencies = getEmergencies(alerts)
    const open = emergencies.filter(({ status }) => status === 'open')
    const reminded = emergencies.filter(({ reminding }) => reminding)
    return toAlarmState(open, 'ring') ?? toAlarmState(reminded, 'chime') ?? IDLE
}

function getExpiredState(ring: boolean): AlarmState {
    return {
        key: ring ? EXPIRED_KEY : `${EXPIRED_KEY} silenced`,
        sound: ring ? 'ring' : null,
        notification: {
            title: translator.t('desk.expired.title'),
            body: translator.t('desk.expired.hint'),
        },
    }
}

function getNotification(
    { key, notification }: AlarmState,
    { outage }: LiveState,
): AlarmNotification | null {
    const { t } = translator
    if (!outage) return notification && { ...notification, tag: key }
    if (notification)
        return {
            ...notification,
            tag: `offline ${key}`,
            title: `${t('desk.connection.offline')} · ${notification.title}`,
        }
    return {
        tag: outage,
        title: t('desk.connection.notices.offline'),
        body: t('desk.connection.offlineHint'),
        titleOnly: outage !== 'sounding',
    }
}

/** Alerts the operator, whatever screen is showing and whatever they chose for routine notifications. */
export function createEmergencyAlarm(
    { devices: { alarm, system } }: Core,
    store: LiveStore,
): EmergencyAlarm {
    let current = IDLE
    let shownNotification: AlarmNotification | null = null

    function play({ sound }: AlarmState): void {
        if (sound === 'ring') alarm.ring()
        else if (current.sound === 'ring') alarm.silence()
        if (sound === 'chime') alarm.chime()
    }

    function update(next: AlarmState): void {
        if (next.key !== current.key) play(next)
        current = next
        const notification = getNotification(next, store.getState())
        if (shallow(notification, shownNotification)) return
        shownNotification = notification
        alarm.setNotification(notification)
    }

    function reset(): void {
        update(IDLE)
    }

    return {
        start: () =>
            combineDisposers(
                reset,
                store.subscribe(({ alerts, outage }, before) => {
                    if (alerts !== before.alerts || outage !== before.outage)
                        update(getEmergencyState(store.getState()))
                }),
                system.keepAwake(),
                alarm.watchBlocked((soundBlocked) => {
                    store.setState({ soundBlocked })
                }),
            ),
        startExpired: ({ ring }) => {
            update(getExpiredState(ring))
            return reset
        },
        isRinging: () => current.sound === 'ring',
        silenceExpiry: () => {
            if (current.key === EXPIRED_KEY) update(getExpiredState(false))
        },
    }
}
