import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { welfareApi } from '@wardline/domain/welfare/api'
import { openApp } from '../../test/openApp'
import { sampleAlert } from '../../test/samples'

const button = (name: string) =>
    screen.findByRole('button', { name: new RegExp(`^\\W*${name}$`) })
const alert = sampleAlert()

/** `sync` is the phone's first word from the server, and brings an emergency that was raised on another phone. */
async function openSecondPhone() {
    const app = await openApp('/patrol/history', {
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

async function holdSosDuring(event: () => Promise<unknown>) {
    // eslint-disable-next-line testing-library/no-await-sync-events -- it is async in React Native Testing Library
    await fireEvent(await button('SOS'), 'pressIn')
    await event()
    await act(() => jest.advanceTimersByTimeAsync(3 * SECOND))
}

test('an emergency from another phone is shown, though the server first answers after the app has opened', async () => {
    const { sync } = await openSecondPhone()

    await sync()

    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
})

test('it does not end a hold on SOS', async () => {
    const { server, sync } = await openSecondPhone()

    await holdSosDuring(sync)

    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
    expect(server.callsTo(sosApi.press)).not.toEqual([])
})

test('it waits while a note for SOS is written, and is shown when that page is left', async () => {
    const { user, sync } = await openSecondPhone()
    await user.press(await button('SOS'))
    const note = await screen.findByLabelText('Short note (optional)')

    await sync()
    expect(note).toBeVisible()
    await user.press(await button('Back'))

    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
})

test('it waits for the answer to "Are you OK?"', async () => {
    const phone = await openSecondPhone()
    const ok = await runOutTimer(phone)

    await phone.sync()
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
    expect(phone.server.callsTo(sosApi.press)).not.toEqual([])
    await phone.user.press(await button('Back'))
    await act(() => jest.advanceTimersByTimeAsync(SECOND))

    expect(screen.getByRole('heading', { name: 'History' })).toBeVisible()
})
