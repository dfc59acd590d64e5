import { jest } from '@jest/globals'
import { AppState, type AppStateStatus, Platform } from 'react-native'

export const isIos = Platform.OS === 'ios'

const freshSystem = () => ({
    permission: { status: 'granted', canAskAgain: true } as object,
    allowsExactAlarms: true,
    channels: new Map<string, object>(),
    /** Each has the time from which it shows. One that is shown can have the id of one that is scheduled. */
    notifications: [] as { at: number; identifier: string; content; trigger }[],
    lastTap: null as object | null,
    tapListeners: new Set<(response: object) => void>(),
    stateListeners: new Set<(state: AppStateStatus) => void>(),
    runsTask: false,
})

/** The phone's side of expo-notifications, expo-location, expo-audio and AppState, as their source describes it. */
const mockSystem = {
    ...freshSystem(),
    task: (_body: object) => Promise.resolve(),
    list: (isShown: boolean) =>
        mockSystem.notifications.filter(
            ({ at }) => at <= Date.now() === isShown,
        ),
    drop: (identifier: string, isShown: boolean) => {
        const dropped = mockSystem
            .list(isShown)
            .filter((one) => one.identifier === identifier)
        mockSystem.notifications = mockSystem.notifications.filter(
            (one) => !dropped.includes(one),
        )
    },
    startTask: () => {
        if (!isIos && AppState.currentState === 'background')
            throw new Error(
                'Foreground service cannot be started from the background',
            )
        mockSystem.runsTask = true
    },
}
export const nativeSystem = mockSystem

jest.mock('expo-notifications', () => ({
    AndroidAudioUsage: { ALARM: 4 },
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (id, channel) =>
        mockSystem.channels.set(id, { id, ...channel }),
    getNotificationChannelsAsync: async () => [...mockSystem.channels.values()],
    getPermissionsAsync: async () => mockSystem.permission,
    requestPermissionsAsync: async () =>
        (mockSystem.permission = { status: 'granted' }),
    getExactAlarmPermissionsAsync: async () => ({
        granted: mockSystem.allowsExactAlarms,
    }),
    requestExactAlarmPermissionsAsync: async () =>
        (mockSystem.allowsExactAlarms = true),
    scheduleNotificationAsync: async (request) => {
        const { seconds } = request.trigger
        if (seconds <= 0)
            throw new Error('time interval must be greater than 0')
        mockSystem.drop(request.identifier, !seconds)
        mockSystem.notifications.push({
            ...request,
            at: Date.now() + 1000 * (seconds ?? 0),
        })
    },
    cancelScheduledNotificationAsync: async (id) => mockSystem.drop(id, false),
    dismissNotificationAsync: async (id) => mockSystem.drop(id, true),
    getAllScheduledNotificationsAsync: async () => mockSystem.list(false),
    getPresentedNotificationsAsync: async () =>
        mockSystem.list(true).map((request) => ({ request })),
    getLastNotificationResponse: () => mockSystem.lastTap,
    clearLastNotificationResponse: () => (mockSystem.lastTap = null),
    addNotificationResponseReceivedListener: (listener) => {
        mockSystem.tapListeners.add(listener)
        return { remove: () => mockSystem.tapListeners.delete(listener) }
    },
}))
jest.mock('expo-task-manager', () => ({
    defineTask: (_name, task) => (mockSystem.task = task),
}))
jest.mock('expo-location', () => {
    const granted = async () => ({ granted: true, status: 'granted' })
    return {
        ...jest.requireActual<object>('expo-location'),
        getForegroundPermissionsAsync: granted,
        getBackgroundPermissionsAsync: granted,
        hasServicesEnabledAsync: async () => true,
        getLastKnownPositionAsync: async () => null,
        watchPositionAsync: async () => ({ remove: () => undefined }),
        startLocationUpdatesAsync: async () => mockSystem.startTask(),
        hasStartedLocationUpdatesAsync: async () => mockSystem.runsTask,
        stopLocationUpdatesAsync: async () => (mockSystem.runsTask = false),
    }
})
jest.mock('expo-audio', () => ({
    setAudioModeAsync: jest.fn(),
    createAudioPlayer: () =>
        Object.fromEntries(
            ['play', 'pause', 'seekTo', 'remove', 'release'].map((name) => [
                name,
                jest.fn(),
            ]),
        ),
}))

export function setAppState(state: AppStateStatus) {
    AppState.currentState = state
    for (const listener of [...mockSystem.stateListeners]) listener(state)
}

export function resetNativeSystem() {
    Object.assign(mockSystem, freshSystem())
    setAppState('active')
    jest.mocked(AppState.addEventListener).mockImplementation(
        (_event, listener) => {
            mockSystem.stateListeners.add(listener)
            return { remove: () => mockSystem.stateListeners.delete(listener) }
        },
    )
}

/** What the lock screen shows now. */
export function readLockScreen() {
    return mockSystem
        .list(true)
        .map(({ content: { title, body, data, sound }, trigger, at }) => ({
            title,
            body,
            sound,
            at,
            href: data.href,
            channel: trigger.channelId,
        }))
}

export function tapNotification() {
    const [request] = mockSystem.list(true)
    const response = { notification: { request } }
    mockSystem.lastTap = response
    for (const listener of mockSystem.tapListeners) listener(response)
}
