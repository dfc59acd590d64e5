import { jest } from '@jest/globals'
import { useEffect, useImperativeHandle } from 'react'
import {
    type SimulatedPhone,
    getPhoneTime,
} from '../../dev/app/phone/simulatedPhone'
import { simulatedLocator } from '../../dev/app/standIns/simulatedLocator'
import { simulatedNotifier } from '../../dev/app/standIns/simulatedNotifier'
import { withLock } from '../../dev/app/standIns/withLock'
import { simulatedTagReader } from '../../dev/app/standIns/simulatedTagReader'
import { withAirplaneMode } from '../../dev/app/standIns/withAirplaneMode'
import type { ViewfinderProps } from '../device/camera/camera'
import type { Devices } from '../device/devices'
import type { Network } from '../device/network/network'
import { createSocketPushGateway } from '../device/push/socketPushGateway'
import { createErrorLog } from '../services/errorLog/errorLog'

export const TINY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)

function Viewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ capture: async () => TINY_JPEG }))
    useEffect(() => {
        onReady()
    }, [onReady])
    return null
}

export function createMemoryStorage(
    rows = new Map<string, string>(),
): Devices['storage'] {
    return {
        getItem: async (key) => rows.get(key) ?? null,
        setItem: async (key, value) => {
            rows.set(key, value)
        },
        removeItem: async (key) => {
            rows.delete(key)
        },
        getAllKeys: async () => [...rows.keys()],
        multiGet: async (keys) =>
            keys.map((key) => [key, rows.get(key) ?? null]),
    }
}

function createTestDiagnostics(): Devices['diagnostics'] {
    return { appVersion: '1.2.3', platform: 'Test phone', onError: jest.fn() }
}

/** Devices that keep everything in memory. Handing the same ones to new services is an app restart. */
export function createTestDevices(
    network: Network,
    phone: SimulatedPhone,
): Devices {
    const files = new Map<string, Uint8Array>()
    let token: string | null = null
    const done = () => jest.fn(async () => undefined)
    const stoppable = () => jest.fn(() => () => undefined)
    const system = withLock(
        {
            haptic: jest.fn(),
            dial: done(),
            openLink: done(),
            copy: done(),
            openSettings: jest.fn(async () => true),
            keepAwake: stoppable(),
            onForeground: stoppable(),
            watchStatus: (onChange) => onChange('active'),
        },
        phone,
    )

    return {
        alarm: {
            ring: jest.fn(),
            vibrate: jest.fn(),
            silence: jest.fn(),
            chime: jest.fn(),
            warn: jest.fn(),
            setNotification: jest.fn(),
            unblock: done(),
            watchBlocked: (onChange) => {
                onChange(false)
                return () => undefined
            },
        },
        camera: { askPermission: async () => 'granted', Viewfinder },
        clock: { now: () => getPhoneTime(phone) },
        diagnostics: createTestDiagnostics(),
        notifier: simulatedNotifier(phone),
        system: { ...system, onForeground: jest.fn(system.onForeground) },
        locator: simulatedLocator(phone),
        network: withAirplaneMode(network, phone),
        passkeys: {
            supported: () => true,
            create: async () => null,
            authenticate: async () => null,
        },
        photoFiles: {
            save: async (name, jpeg) => {
                files.set(name, jpeg)
            },
            read: async (name) => files.get(name) ?? null,
            getUri: async (name) =>
                files.has(name) ? `file:///photos/${name}` : null,
            remove: async (name) => {
                files.delete(name)
            },
            names: async () => [...files.keys()],
        },
        fileSharer: { sharePdf: done(), shareCsv: done(), shareText: done() },
        createPushGateway: createSocketPushGateway,
        storage: createMemoryStorage(),
        tagReader: simulatedTagReader(phone),
        tokenStore: {
            read: async () => token,
            write: async (next) => {
                token = next
            },
            clear: async () => {
                token = null
            },
        },
    }
}

export function createTestErrorLog(storage = createMemoryStorage()) {
    return createErrorLog({
        storage,
        clock: Date,
        diagnostics: createTestDiagnostics(),
    })
}
