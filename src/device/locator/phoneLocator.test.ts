import { beforeEach, expect, jest, test } from '@jest/globals'
import { fix } from '@wardline/domain/geo/position'
import * as Location from 'expo-location'
import { Platform } from 'react-native'
import { phoneLocator } from './phoneLocator'

jest.mock('expo-location')
jest.mock('expo-task-manager', () => ({ defineTask: () => undefined }))

const system = jest.mocked(Location)
const isIos = Platform.OS === 'ios'
const NOTICE = { title: 'On patrol', body: 'Your desk can see where you are.' }
const READING = {
    coords: { latitude: 51.5, longitude: -0.02, accuracy: 6 },
    timestamp: 1_799_888_400_000.62,
} as Location.LocationObject

const answer = (status: string, details = {}) =>
    ({
        status,
        granted: status === 'granted',
        ...details,
    }) as Location.LocationPermissionResponse

function allow(
    foreground: Location.LocationPermissionResponse,
    background = answer('denied'),
) {
    system.getForegroundPermissionsAsync.mockResolvedValue(foreground)
    system.requestForegroundPermissionsAsync.mockResolvedValue(foreground)
    system.getBackgroundPermissionsAsync.mockResolvedValue(background)
}

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllMocks()
    system.hasServicesEnabledAsync.mockResolvedValue(true)
})

const rough = isIos
    ? { ios: { accuracy: 'reduced' } }
    : { android: { accuracy: 'coarse' } }

test.each([
    ['undetermined', answer('undetermined'), answer('undetermined')],
    ['denied', answer('denied'), answer('denied')],
    ['approximate', answer('granted', rough), answer('granted')],
    ['foreground', answer('granted'), answer('denied')],
    ['always', answer('granted'), answer('granted')],
])(
    'reports a permission that is %s',
    async (expected, foreground, background) => {
        allow(foreground, background)
        expect(await phoneLocator.permission()).toBe(expected)
    },
)

test('asks for the background only when it is wanted and the foreground is granted', async () => {
    allow(answer('denied'))
    expect(await phoneLocator.askPermission('always')).toBe('denied')
    allow(answer('granted'))
    expect(await phoneLocator.askPermission('foreground')).toBe('foreground')
    expect(system.requestBackgroundPermissionsAsync).not.toHaveBeenCalled()

    await phoneLocator.askPermission('always')
    expect(system.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1)
})

test('location left switched off counts as denied, after Android has offered to switch it on', async () => {
    allow(answer('granted'))
    system.hasServicesEnabledAsync.mockResolvedValue(false)
    system.enableNetworkProviderAsync.mockRejectedValue(
        new Error('Unsatisfied device settings'),
    )
    expect(await phoneLocator.askPermission('foreground')).toBe('denied')
    expect(system.enableNetworkProviderAsync).toHaveBeenCalledTimes(
        isIos ? 0 : 1,
    )
})

test('a watch begun without permission gives fixes once it is granted, in a form that the API takes', async () => {
    const remove = jest.fn()
    const fixes: unknown[] = []
    system.watchPositionAsync
        .mockRejectedValueOnce(new Error('Not authorized'))
        .mockResolvedValueOnce({ remove })
    const stop = phoneLocator.watch((found) => fixes.push(fix.parse(found)))
    await jest.advanceTimersByTimeAsync(5000)

    const [options, report] = system.watchPositionAsync.mock.calls[1]!
    expect(options).toMatchObject({ timeInterval: 5000, distanceInterval: 0 })
    report(READING)
    report({
        ...READING,
        coords: { ...READING.coords, accuracy: -1 },
        mocked: true,
    })
    expect(fixes).toMatchObject([
        {
            lat: 51.5,
            lng: -0.02,
            accuracyM: 6,
            at: 1_799_888_400_001,
            mocked: false,
        },
        { accuracyM: null, mocked: true },
    ])
    stop()
    expect(remove).toHaveBeenCalledTimes(1)
})

test('a watch that is stopped while it starts leaves the GPS off', async () => {
    const remove = jest.fn()
    system.watchPositionAsync
        .mockResolvedValueOnce({ remove })
        .mockRejectedValueOnce(new Error('Not authorized'))
    phoneLocator.watch(jest.fn())()
    phoneLocator.watch(jest.fn())()
    await jest.advanceTimersByTimeAsync(20_000)
    expect(remove).toHaveBeenCalledTimes(1)
    expect(system.watchPositionAsync).toHaveBeenCalledTimes(2)
})

test('without permission an SOS gets no position, rather than an error', async () => {
    system.getLastKnownPositionAsync
        .mockRejectedValueOnce(new Error('Not authorized'))
        .mockResolvedValueOnce(READING)
    expect(await phoneLocator.lastKnown()).toBeNull()
    expect(await phoneLocator.lastKnown()).toMatchObject({ lat: 51.5 })
})

test('promises background fixes only where the task started with the permission for it', async () => {
    allow(answer('granted'), answer('granted'))
    expect(await phoneLocator.startBackground(NOTICE)).toBe(true)
    expect(system.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
        'wardline.tracking',
        {
            distanceInterval: 0,
            foregroundService: {
                notificationTitle: NOTICE.title,
                notificationBody: NOTICE.body,
            },
        },
    ])

    system.startLocationUpdatesAsync.mockRejectedValueOnce(
        new Error('The app is in the background'),
    )
    expect(await phoneLocator.startBackground(NOTICE)).toBe(false)
    allow(answer('granted'))
    expect(await phoneLocator.startBackground(NOTICE)).toBe(false)
})

test('stops the task only where it runs, since the library throws otherwise', async () => {
    system.hasStartedLocationUpdatesAsync
        .mockResolvedValueOnce(false)
        .mockResolvedValueOnce(true)
    await phoneLocator.stopBackground()
    expect(system.stopLocationUpdatesAsync).not.toHaveBeenCalled()
    await phoneLocator.stopBackground()
    expect(system.stopLocationUpdatesAsync).toHaveBeenCalledWith(
        'wardline.tracking',
    )
})

test.each([
    [true, answer('undetermined', { canAskAgain: true })],
    [false, answer('denied', { canAskAgain: false })],
    [false, answer('granted', { canAskAgain: true })],
])(
    'says whether there is a question about the background to explain: %s',
    async (expected, background) => {
        allow(answer('granted'), background)

        expect(await phoneLocator.canAskForAlways()).toBe(expected)
        expect(system.requestBackgroundPermissionsAsync).not.toHaveBeenCalled()
    },
)
