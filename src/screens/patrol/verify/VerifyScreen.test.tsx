import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Method } from '@wardline/domain/sites/schemas'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import type { TagReader } from '../../../device/tagReader/tagReader'
import { openPatrolApp, startedRound } from '../../../test/openPatrolApp'

const UNKNOWN_TAG = '04DEADBEEF0001'
const TAGS: Record<string, Method[]> = {
    'Main gate': ['nfc'],
    Reception: ['nfc'],
    'Car park': ['nfc'],
}

async function openVerifyScreen(
    methodsByCheckpoint: Record<string, Method[]>,
    options?: Parameters<typeof openPatrolApp>[2],
) {
    const round = startedRound(methodsByCheckpoint)
    const app = await openPatrolApp(
        `/patrol/round/${round.id}`,
        [round],
        options,
    )
    await app.press(/^Verify /)
    await screen.findByRole('heading', { name: /^Checkpoint 1 of/ })
    return {
        ...app,
        round,
        checkpoints: round.visits.map(({ checkpoint }) => checkpoint),
    }
}

const heading = (name: string) => screen.findByRole('heading', { name })
const confirm = () => screen.getByRole('button', { name: 'Confirm' })

test('a tag read three times while the screen advances is one visit and no alert', async () => {
    const {
        change,
        wait,
        queued,
        devices,
        checkpoints: [gate],
    } = await openVerifyScreen(TAGS)

    for (let reads = 0; reads < 3; reads += 1)
        await change({ tag: gate.nfcUid })

    expect(await heading('Reception')).toBeOnTheScreen()
    expect(screen.getByText('Hold phone to tag')).toBeOnTheScreen()
    expect(queued('verify')).toMatchObject([
        { checkpointId: gate.id, tagUid: gate.nfcUid },
    ])
    expect(queued('wrongTag')).toEqual([])
    expect(jest.mocked(devices.system.haptic).mock.calls).toEqual([['success']])

    await wait(6 * SECOND)
    await change({ tag: gate.nfcUid })
    expect(screen.getByText('This tag belongs to Main gate')).toBeOnTheScreen()
    expect(
        screen.queryByRole('button', { name: /instead/ }),
    ).not.toBeOnTheScreen()
})

test('a skip that is being written closes when a colleague verifies its checkpoint', async () => {
    const { press, wait, server, round } = await openVerifyScreen(TAGS)
    await press('Skip with a reason')
    expect(await screen.findByText(/^Skip Main gate/)).toBeOnTheScreen()

    const [gate, ...rest] = round.visits
    const updated = {
        ...round,
        version: round.version + 1,
        visits: [{ ...gate, status: 'verified' }, ...rest],
    }
    server.on(roundsApi.today, { rounds: [updated] })
    await act(() => server.emit({ type: 'round.updated', round: updated }))
    await wait(SECOND)

    expect(await heading('Reception')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen()
})

test('a wrong tag is reported once for each checkpoint, however often it is read', async () => {
    const {
        change,
        press,
        queued,
        devices,
        checkpoints: [gate, reception],
    } = await openVerifyScreen(TAGS)

    for (let reads = 0; reads < 2; reads += 1) {
        await change({ tag: UNKNOWN_TAG })
        expect(devices.system.haptic).toHaveBeenLastCalledWith('failure')
        await press('Retry')
    }
    await change({ tag: gate.nfcUid })
    await change({ tag: UNKNOWN_TAG })

    expect(queued('wrongTag')).toMatchObject([
        { checkpointId: gate.id, tagUid: UNKNOWN_TAG },
        { checkpointId: reception.id, tagUid: UNKNOWN_TAG },
    ])
})

test.each([
    { pause: 0, lands: 'Car park', visits: 1 },
    { pause: 31 * SECOND, lands: 'Reception', visits: 0 },
])(
    "another checkpoint's tag, followed after $pause ms, makes $visits visits",
    async ({ pause, lands, visits }) => {
        const { change, press, queued, checkpoints } =
            await openVerifyScreen(TAGS)
        await change({ tag: checkpoints[1].nfcUid })
        await change({ clockAhead: pause })

        await press('Verify Reception instead')

        expect(await heading(lands)).toBeOnTheScreen()
        expect(queued('verify')).toHaveLength(visits)
    },
)

test('after a wrong tag, the right one is read with no press', async () => {
    const { change, checkpoints } = await openVerifyScreen(TAGS)
    await change({ tag: UNKNOWN_TAG })
    expect(screen.getByText('Wrong tag')).toBeOnTheScreen()

    await change({ tag: checkpoints[0].nfcUid })

    expect(await heading('Reception')).toBeOnTheScreen()
})

test('a tag or a photo from out of range, or over 3 minutes before Confirm, is asked for again', async () => {
    const {
        change,
        press,
        wait,
        queued,
        checkpoints: [dock],
    } = await openVerifyScreen({ 'Loading dock': ['nfc', 'photo', 'geo'] })
    await change({ airplane: true, point: offsetPoint(dock, 1100, 0) })
    await press(/Photo ?Not taken/)
    await press('Take photo')
    await change({ tag: dock.nfcUid })
    await change({ point: dock })
    expect(screen.getByText('Read the tag again')).toBeOnTheScreen()
    expect(screen.getByText(/^You were out of range/)).toBeOnTheScreen()

    await change({ tag: dock.nfcUid })
    await press('Close the camera')
    expect(screen.getByText('Take the photo again')).toBeOnTheScreen()
    await press('Open camera')
    await press('Take photo')
    expect(confirm()).toBeEnabled()

    await change({ clockAhead: 3 * MINUTE })
    await wait(SECOND)
    expect(screen.getByText(/confirmed within 3 min/)).toBeOnTheScreen()
    expect(queued('verify')).toEqual([])

    await change({ tag: dock.nfcUid })
    await press('Take photo')
    await press('Confirm')
    expect(queued('verify')).toHaveLength(1)
})

test('reading stops when the screen is left', async () => {
    const { change, press, queued, phone } = await openVerifyScreen(TAGS)

    await press('Back')
    await change({ tag: UNKNOWN_TAG })

    expect(phone.getState().tag).toBe(UNKNOWN_TAG)
    expect(queued('wrongTag')).toEqual([])
})

test('NFC that is off is asked for, and reading begins by itself once it is on', async () => {
    const { change, wait } = await openVerifyScreen(TAGS, {
        phone: { nfc: 'off' },
    })
    expect(
        await screen.findByRole('button', { name: 'Turn on NFC' }),
    ).toBeOnTheScreen()

    await change({ nfc: 'ready' })
    await wait(2 * SECOND)

    expect(await screen.findByText('Hold phone to tag')).toBeOnTheScreen()
})

test('with no NFC, the checkpoint must be skipped with a reason of ten characters', async () => {
    const { press, user, queued } = await openVerifyScreen(TAGS, {
        phone: { nfc: 'absent' },
    })
    expect(
        await screen.findByText('This device cannot read tags'),
    ).toBeOnTheScreen()

    await press('Skip with a reason')
    await user.paste(await screen.findByLabelText('Reason'), 'Old phone')
    await press('Skip')
    expect(
        await screen.findByText('Use at least 10 characters.'),
    ).toBeOnTheScreen()
    await press('Tag unreadable', 'radio')
    await press('Skip')

    expect(await heading('Reception')).toBeOnTheScreen()
    expect(queued('skip')).toMatchObject([
        { reason: 'Tag unreadable. Old phone' },
    ])
})

const finding =
    (uid: string): TagReader['read'] =>
    async (_prompt, _signal, check) =>
        check(uid) ? null : uid

test('a read that was cancelled, or that failed, can be started again', async () => {
    const read = jest
        .fn<TagReader['read']>()
        .mockResolvedValueOnce(null)
        .mockRejectedValueOnce(new Error('Tag connection lost'))
    const { press, checkpoints } = await openVerifyScreen(
        { 'Main gate': ['nfc'] },
        {
            devices: {
                tagReader: {
                    read,
                    coversScreen: false,
                    state: async () => 'ready',
                    openSettings: async () => undefined,
                },
            },
        },
    )
    read.mockImplementationOnce(finding(checkpoints[0].nfcUid))

    await press('Scan the tag')
    expect(
        await screen.findByText('The tag could not be read'),
    ).toBeOnTheScreen()
    await press('Retry')

    expect(await heading('Ready to submit')).toBeOnTheScreen()
})

test('a reader that covers the screen opens only when Scan is pressed, at each checkpoint', async () => {
    const read = jest.fn<TagReader['read']>()
    const tagReader: TagReader = {
        read,
        coversScreen: true,
        state: async () => 'ready',
        openSettings: async () => undefined,
    }
    const { press, wait, checkpoints } = await openVerifyScreen(TAGS, {
        devices: { tagReader },
    })
    read.mockImplementationOnce(finding(checkpoints[0].nfcUid))

    await press('Scan the tag')
    expect(await heading('Reception')).toBeOnTheScreen()
    await wait(SECOND)

    expect(screen.getByText('Go to the tag')).toBeOnTheScreen()
    expect(read).toHaveBeenCalledTimes(1)
})

test('a wrong tag is refused within one read, and the radio is held for as long as the screen is open', async () => {
    const release = jest.fn()
    const hold = jest.fn(() => release)
    const read = jest.fn<TagReader['read']>(() => new Promise(() => undefined))
    const { checkpoints } = await openVerifyScreen(
        { 'Main gate': ['nfc'], Reception: ['nfc'] },
        {
            devices: {
                tagReader: {
                    read,
                    hold,
                    coversScreen: false,
                    state: async () => 'ready',
                    openSettings: async () => undefined,
                },
            },
        },
    )
    const touch = (uid: string) => act(async () => read.mock.lastCall[2](uid))

    expect(await touch(UNKNOWN_TAG)).toBe(
        'Wrong tag. Hold phone to the tag at Main gate',
    )
    expect(read).toHaveBeenCalledTimes(1)
    expect(await touch(checkpoints[0].nfcUid)).toBeNull()
    expect(await heading('Reception')).toBeOnTheScreen()
    expect(release).not.toHaveBeenCalled()

    await touch(checkpoints[1].nfcUid)
    expect(await heading('Ready to submit')).toBeOnTheScreen()
    expect(hold).toHaveBeenCalledTimes(1)
    expect(release).toHaveBeenCalledTimes(1)
})

test('a hold of SOS continues when the page under it changes', async () => {
    const { change, wait, services, checkpoints } = await openVerifyScreen({
        'Main gate': ['nfc'],
    })

    // eslint-disable-next-line testing-library/no-await-sync-events -- it is async in React Native Testing Library
    await fireEvent(screen.getByRole('button', { name: 'SOS' }), 'pressIn')
    await change({ tag: checkpoints[0].nfcUid })
    expect(await heading('Ready to submit')).toBeOnTheScreen()
    await wait(3 * SECOND)

    expect(services.unsentWork().sos).toBe(true)
})

test('Confirm waits for a position that passes, and says what is wrong with each other', async () => {
    const {
        change,
        wait,
        services,
        checkpoints: [fence],
    } = await openVerifyScreen({ 'East fence': ['geo'] })
    expect(screen.getByText('Finding your position')).toBeOnTheScreen()
    expect(confirm()).toBeDisabled()

    await change({ point: fence, accuracyM: 51 })
    expect(
        screen.getByText('Weak GPS signal, move to open sky'),
    ).toBeOnTheScreen()
    expect(confirm()).toBeDisabled()

    await change({ point: offsetPoint(fence, 55, 0), accuracyM: 50 })
    expect(confirm()).toBeEnabled()

    await change({ point: null, clockAhead: 30 * SECOND })
    await wait(SECOND)
    expect(screen.getByText(/position is out of date/)).toBeOnTheScreen()
    expect(confirm()).toBeDisabled()

    await change({ point: fence })
    await act(async () =>
        services.locationWatcher.store.setState(({ fix }) => ({
            fix: { ...fix!, mocked: true },
        })),
    )
    expect(screen.getByText(/mock location app/)).toBeOnTheScreen()
    expect(confirm()).toBeDisabled()
})

test('methods can be given in any order, a photo can be retaken, and the last one needs no tap', async () => {
    const {
        change,
        press,
        queued,
        devices,
        checkpoints: [dock],
    } = await openVerifyScreen({ 'Loading dock': ['nfc', 'photo', 'geo'] })
    for (let takes = 0; takes < 2; takes += 1) {
        await press(/Photo ?(Not taken|Taken)/)
        await press('Take photo')
    }
    await change({ point: dock })
    expect(queued('verify')).toEqual([])

    await change({ tag: dock.nfcUid })

    expect(await heading('Ready to submit')).toBeOnTheScreen()
    const [visit] = queued('verify')
    expect(visit).toMatchObject({ tagUid: dock.nfcUid, fix: { lat: dock.lat } })
    expect((await devices.photoFiles.names()).at(-1)).toContain(visit.photoId)
})

test('a failed save is shown, and Retry saves the same evidence', async () => {
    const {
        change,
        press,
        queued,
        fillDisk,
        checkpoints: [gate],
    } = await openVerifyScreen(TAGS)
    const freeDisk = fillDisk()

    await change({ tag: gate.nfcUid })
    expect(
        screen.getByText(/^Not saved: this phone’s storage is full/),
    ).toBeOnTheScreen()
    expect(queued('verify')).toEqual([])

    freeDisk()
    await press('Retry')
    expect(await heading('Reception')).toBeOnTheScreen()
    expect(queued('verify')).toMatchObject([{ tagUid: gate.nfcUid }])
})

test('a skipped checkpoint can still be verified', async () => {
    const {
        change,
        press,
        checkpoints: [gate],
    } = await openVerifyScreen(TAGS)
    await press('Skip with a reason')
    await press('Way blocked', 'radio')
    await press('Skip')
    await press('Back')

    await press(/Main gate/)
    await press('Verify it now')
    await change({ tag: gate.nfcUid })

    expect(await screen.findByText('Main gate verified')).toBeOnTheScreen()
})

test('when the window closes, the summary replaces the screen', async () => {
    const { change, wait } = await openVerifyScreen(TAGS)

    await change({ airplane: true, clockAhead: HOUR })
    await wait(SECOND)

    expect(await heading('Incomplete')).toBeOnTheScreen()
    expect(screen.getByLabelText('Missed: 3')).toBeOnTheScreen()
})
