import type { Point } from '@wardline/domain/geo/position'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
    LocationPermission,
    TrackingNotice,
} from '../../../src/device/locator/locator'
import type {
    LocalNotification,
    NotificationPermission,
} from '../../../src/device/notifier/notifier'
import type { NfcState } from '../../../src/device/tagReader/tagReader'

/** What the stand-in devices read. The panel and the tests change it. */
export interface PhoneState {
    /** Null is a phone with no fix. */
    readonly point: Point | null
    readonly accuracyM: number | null
    readonly permission: LocationPermission
    readonly nfc: NfcState
    /** The UID of a tag held against the phone. Reading it takes it away. */
    readonly tag: string | null
    readonly airplane: boolean
    readonly locked: boolean
    readonly notifications: NotificationPermission
    /** How far the phone's clock is ahead of this computer's. */
    readonly clockAhead: number
    readonly panel: 'folded' | 'open' | 'hidden'
    /** Whose camera, location and tag reader the app gets. It is read once, as the page loads. */
    readonly sensors: 'simulated' | 'browser'
    /** Numbers dialled and links opened, oldest first. */
    readonly opened: readonly string[]
}

export interface TimedNotification extends LocalNotification {
    /** From when it shows, by the phone's clock. */
    readonly at: number
}

/** What the app has handed to the phone's system, and what that does with the app. */
export interface SystemState {
    readonly notifications: readonly TimedNotification[]
    /** The screen of a notification that was tapped, until the app takes it. */
    readonly tappedHref: string | null
    /** Set while the location task runs. */
    readonly tracking: TrackingNotice | null
    /** The time on the lock screen. */
    readonly now: number
    readonly suspended: boolean
}

export interface SimulatedPhone extends StoreApi<PhoneState> {
    readonly system: StoreApi<SystemState>
}

export function createSimulatedPhone(
    state: Partial<PhoneState> = {},
): SimulatedPhone {
    const system = createStore<SystemState>(() => ({
        notifications: [],
        tappedHref: null,
        tracking: null,
        now: 0,
        suspended: false,
    }))
    const phone = createStore<PhoneState>(() => ({
        point: null,
        accuracyM: 8,
        permission: 'always',
        nfc: 'ready',
        tag: null,
        airplane: false,
        locked: false,
        notifications: 'granted',
        clockAhead: 0,
        panel: 'folded',
        sensors: 'simulated',
        opened: [],
        ...state,
    }))
    return { ...phone, system }
}

export function getPhoneTime(phone: SimulatedPhone): number {
    return Date.now() + phone.getState().clockAhead
}

/** Those whose time has come, the newest first. */
export function listShown(
    notifications: readonly TimedNotification[],
    now: number,
): TimedNotification[] {
    return notifications
        .filter(({ at }) => at <= now)
        .sort((one, other) => other.at - one.at)
}
