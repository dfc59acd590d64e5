import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { welfareApi } from '@wardline/domain/welfare/api'
import { Dimensions } from 'react-native'
import { button } from '../../test/controls'
import { openApp } from '../../test/openApp'
import { openPatrolApp } from '../../test/openPatrolApp'
import { sampleAlert, sampleRound } from '../../test/samples'
import { getPresses } from '../../test/sosPresses'

const alert = sampleAlert()

/** `sync` is the phone's first word from the server, and brings an emergency that was raised on another phone. */
async function openSecondPhone(path = '/patrol/history') {
    const app = await openApp(path, {
        role: 'patroller',
        script: (server) => server.on(sosApi.press, alert),
    })
    const sync = async () => {
        await act(async () =>
            app.services.live.store.setState({ syncedAt: null }),
        )
        await act(async () =>
            app.server.emit({
                type: 'snapshot',
                now: Date.now(),
                alerts: [alert],
                records: [],
            }),
        )
    }
    return { ...app, sync }
}

async function runOutTimer({ server, services }) {
    server.on(welfareApi.arm, () => new Promise(() => undefined))
    await act(async () => services.welfare.armTimer({ minutes: 5, note: '' }))
    await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE + SECOND))
    return button('I am OK')
}

function touch(control, event: 'pressIn' | 'pressOut' | 'press') {
    return fireEvent(control, event)
}

async function holdSosDuring(event: () => Promise<unknown>) {
    await touch(await button('SOS'), 'pressIn')
    await event()
    await act(() => jest.advanceTimersByTimeAsync(3 * SECOND))
}

test('an emergency from another phone is shown, though the server first answers after the app has opened', async () => {
    const { sync } = await openSecondPhone()

    await sync()

    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
})

test.each(['/patrol/history', '/patrol/sync'])(
    'news of an emergency does not end a hold at %s',
    async (path) => {
        const { server, sync } = await openSecondPhone(path)

        await holdSosDuring(sync)

        expect(await screen.findByText('Help requested')).toBeOnTheScreen()
        expect(getPresses(server)).toHaveLength(1)
    },
)

test('on the emergency page, SOS becomes "Send again" only once it is released', async () => {
    const { server, sync } = await openSecondPhone('/patrol/emergency')
    const sos = await button('SOS')

    await holdSosDuring(sync)
    await touch(sos, 'pressOut')
    await touch(sos, 'press')

    expect(await button('Send again')).toBeOnTheScreen()
    expect(getPresses(server)).toHaveLength(1)
})

test('news of an emergency is shown once a hold is given up', async () => {
    const { server, sync } = await openSecondPhone()
    const sos = await button('SOS')

    await holdSosDuring(async () => {
        await sync()
        await touch(sos, 'pressOut')
    })

    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
    expect(getPresses(server)).toEqual([])
})

test('news of an emergency waits while a note for SOS is written, and is shown when that page is left', async () => {
    const { user, sync } = await openSecondPhone()
    await user.press(await button('SOS'))
    const note = await screen.findByLabelText('Short note (optional)')

    await sync()
    expect(note).toBeVisible()
    await user.press(await button('Back'))

    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
})

test('news of an emergency waits for the answer to "Are you OK?"', async () => {
    const phone = await openSecondPhone()
    const ok = await runOutTimer(phone)

    await phone.sync()
    expect(ok).toBeVisible()
    await phone.user.press(ok)

    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
})

test('a question that ends during a hold lets it finish, and Back then leaves the emergency', async () => {
    const phone = await openSecondPhone()
    const { welfare } = phone.services
    await runOutTimer(phone)

    await holdSosDuring(() =>
        act(async () => welfare.answer(welfare.store.getState().asking)),
    )
    expect(getPresses(phone.server)).toHaveLength(1)
    await phone.user.press(await button('Back'))
    await act(() => jest.advanceTimersByTimeAsync(SECOND))

    expect(screen.getByRole('heading', { name: 'History' })).toBeVisible()
})

test('a dialog that closes by itself does not end a hold', async () => {
    const { server, services, press, wait } = await openPatrolApp('/patrol', [])
    await press('Report an occurrence')
    const dialog = screen.getByText('At which site?')
    server.on(roundsApi.today, { rounds: [sampleRound()] })
    server.on(sosApi.press, alert)

    await holdSosDuring(async () => {
        await act(() => services.queries.refresh(roundsApi.today))
        await wait(100)
        expect(dialog).not.toBeOnTheScreen()
    })

    expect(getPresses(server)).toHaveLength(1)
    await press('Back')
    expect(await button('SOS')).toBeVisible()
})

test.each([
    { width: 390, height: 844, fontScale: 2 },
    { width: 195, height: 422, fontScale: 1 },
    { width: 422, height: 195, fontScale: 1 },
])(
    'turning a window of $width by $height at font scale $fontScale does not end a hold',
    async ({ width, height, fontScale }) => {
        const original = Dimensions.get('window')
        const resize = (size: object) =>
            act(async () =>
                Dimensions.set({ window: { ...original, fontScale, ...size } }),
            )
        const { server } = await openSecondPhone()
        await resize({ width, height })

        await holdSosDuring(() => resize({ width: height, height: width }))
        await resize(original)

        expect(getPresses(server)).toHaveLength(1)
    },
)
