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
import { isOnDuty, hasDeskRole } from './duty'

export interface EmergencyAlarm {
    readonly isRinging: () => boolean
    /** Stops the alarm of a desk that has lost its sign-in. An emergency is silenced only by acknowledging it. */
    readonly silenceExpiry: () => void
}

interface Call {
    /** The operator is called anew whenever this changes. */
    readonly occasion: string
    readonly sound: 'ring' | 'chime' | null
    readonly notification: Omit<AlarmNotification, 'tag'> | null
}

const NO_CALL: Call = { occasion: '', sound: null, notification: null }

function lineAbout(alert: Alert): string {
    const { t, language } = translator
    const ago = getFormats(language).ago(alert.notifiedAt - alert.raisedAt)
    const since =
        alert.notifiedAt > alert.receivedAt && t('desk.banner.since', { ago })
    return [getPatrollerName(t, alert), formatAlertLocation(t, alert), since]
        .filter(Boolean)
        .join(' · ')
}

function callAbout(
    alerts: readonly Alert[],
    sound: 'ring' | 'chime',
): Call | null {
    const [first] = alerts
    if (!first) return null
    const title =
        alerts.length > 1 && sound === 'ring'
            ? translator.t('desk.banner.several', { count: alerts.length })
            : formatEmergencyHeadline(translator.t, first)
    return {
        sound,
        occasion: alerts
            .map(
                ({ id, presses, notifiedAt }) =>
                    `${sound} ${id} ${presses} ${notifiedAt}`,
            )
            .join(),
        notification: { title, body: alerts.map(lineAbout).join('\n') },
    }
}

function headlineOf(
    { occasion, notification }: Call,
    { outage }: LiveState,
): AlarmNotification | null {
    const { t } = translator
    if (!outage) return notification && { ...notification, tag: occasion }
    if (notification)
        return {
            ...notification,
            tag: `offline ${occasion}`,
            title: `${t('desk.connection.offline')} · ${notification.title}`,
        }
    return {
        tag: outage,
        title: t('desk.connection.notices.offline'),
        body: t('desk.connection.offlineHint'),
        titleOnly: outage !== 'sounding',
    }
}

/** Calls the operator, whatever screen is showing and whatever they chose for routine notifications. */
export function createEmergencyAlarm(
    { devices: { alarm, system }, session }: Core,
    store: LiveStore,
): EmergencyAlarm {
    let current = NO_CALL
    let proclaimed: AlarmNotification | null = null
    let lapse: 'ringing' | 'hushed' | null = null
    let dutyStops: (() => void)[] = []

    function dueCall(): Call {
        if (lapse) {
            return {
                occasion: lapse,
                sound: lapse === 'ringing' ? 'ring' : null,
                notification: {
                    title: translator.t('desk.expired.title'),
                    body: translator.t('desk.expired.hint'),
                },
            }
        }
        if (!isOnDuty(session.store.getState())) return NO_CALL
        const emergencies = getEmergencies(store.getState().alerts)
        return (
            callAbout(
                emergencies.filter(({ status }) => status === 'open'),
                'ring',
            ) ??
            callAbout(
                emergencies.filter(({ reminding }) => reminding),
                'chime',
            ) ??
            NO_CALL
        )
    }

    function play({ sound }: Call): void {
        if (sound === 'ring') alarm.ring()
        else if (current.sound === 'ring') alarm.silence()
        if (sound === 'chime') alarm.chime()
    }

    function update(): void {
        const call = dueCall()
        if (call.occasion !== current.occasion) play(call)
        current = call
        const notification = headlineOf(call, store.getState())
        if (shallow(notification, proclaimed)) return
        proclaimed = notification
        alarm.setNotification(notification)
    }

    function takeUpDuty(): (() => void)[] {
        return [
            system.keepAwake(),
            alarm.watchBlocked((soundBlocked) => {
                store.setState({ soundBlocked })
            }),
        ]
    }

    store.subscribe(({ alerts, outage }, before) => {
        if (alerts !== before.alerts || outage !== before.outage) update()
    })
    session.store.subscribe((now, before) => {
        if (isOnDuty(now) !== isOnDuty(before)) {
            for (const stop of dutyStops) stop()
            dutyStops = isOnDuty(now) ? takeUpDuty() : []
        }
        if (!hasDeskRole(now) || !now.expired) lapse = null
        // Whoever has only just opened the app on an old sign-in is looking at it, and needs no siren.
        else lapse ??= store.getState().syncedAt === null ? 'hushed' : 'ringing'
        update()
    })

    return {
        isRinging: () => current.sound === 'ring',
        silenceExpiry: () => {
            lapse &&= 'hushed'
            update()
        },
    }
}
