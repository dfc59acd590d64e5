import type { Point } from '@wardline/domain/geo/position'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { LocationPermission } from '../../../src/device/locator/locator'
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
    /** How far the phone's clock is ahead of this computer's. */
    readonly clockAhead: number
    readonly panel: 'folded' | 'open' | 'hidden'
    /** Whose camera, location and tag reader the app gets. It is read once, as the page loads. */
    readonly sensors: 'simulated' | 'browser'
    /** Numbers dialled and links opened, oldest first. */
    readonly opened: readonly string[]
}

export type SimulatedPhone = StoreApi<PhoneState>

export function createSimulatedPhone(
    state: Partial<PhoneState> = {},
): SimulatedPhone {
    return createStore<PhoneState>(() => ({
        point: null,
        accuracyM: 8,
        permission: 'always',
        nfc: 'ready',
        tag: null,
        airplane: false,
        clockAhead: 0,
        panel: 'folded',
        sensors: 'simulated',
        opened: [],
        ...state,
    }))
}

export function getPhoneTime(phone: SimulatedPhone): number {
    return Date.now() + phone.getState().clockAhead
}
