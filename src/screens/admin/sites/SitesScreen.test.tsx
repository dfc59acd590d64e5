import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { openApp } from '../../../test/openApp'
import {
    CHECKPOINTS,
    scriptPlanning,
    SITE,
} from '../../../test/planningSamples'
import { ScriptedRefusal } from '../../../test/scriptedNetwork'

const button = (name: string | RegExp) => screen.findByRole('button', { name })

test('a site is edited, and its draft survives a validation error and a failed save', async () => {
    const { user, server } = await openApp('/sites', {
        role: 'admin',
        script: scriptPlanning,
    })
    await user.press(await button(/Harbour Depot/))
    await user.press(await button('Edit site'))

    await user.paste(await screen.findByLabelText('Coordinates'), '47,56,52')
    await user.press(await button(/Save site/))
    expect(await screen.findByText(/which comma separates/)).toBeOnTheScreen()

    await user.paste(screen.getByLabelText('Coordinates'), '47,56 N 52,71 W')
    await user.press(await button('Time zone: London (UTC+00:00)'))
    await user.press(
        await screen.findByRole('radio', { name: /St Johns · UTC-03:30/ }),
    )
    await user.press(await button(/Save site/))
    expect(
        await screen.findByText(/The server cannot be reached/),
    ).toBeOnTheScreen()

    server.on(sitesApi.update, SITE)
    await user.press(await button(/Save site/))
    expect(await button('Edit site')).toBeOnTheScreen()
    expect(server.callsTo(sitesApi.update)).toMatchObject([
        { body: { lat: 47.56, lng: -52.71, timeZone: 'America/St_Johns' } },
    ])
})

test('a checkpoint shows every error at once, and leads through refused location, a weak fix and NFC that is off', async () => {
    const { user, server, phone, devices } = await openApp(
        `/sites/${SITE.id}/checkpoints/new`,
        {
            role: 'admin',
            script: scriptPlanning,
            phone: {
                permission: 'denied',
                nfc: 'off',
                point: SITE,
                accuracyM: 51,
            },
        },
    )
    server.on(checkpointsApi.create, CHECKPOINTS[0])
    await user.press(await screen.findByRole('checkbox', { name: /Tag/ }))
    await user.press(screen.getByRole('checkbox', { name: /Photo/ }))
    await user.press(await button('Save'))
    expect(
        await screen.findByText(
            'Needs attention: Name, Coordinates, NFC tag, Reference photo.',
        ),
    ).toBeOnTheScreen()
    await user.press(screen.getByRole('checkbox', { name: /Photo/ }))
    expect(
        await screen.findByText('Needs attention: Name, Coordinates, NFC tag.'),
    ).toBeOnTheScreen()

    await user.paste(screen.getByLabelText('Coordinates'), '51.5074, 0.0218')
    expect(
        await screen.findByText(/This is 3 km from Harbour Depot/),
    ).toBeOnTheScreen()
    await user.press(await button(/Use my position/))
    await user.press(await button('Open settings'))
    expect(devices.system.openSettings).toHaveBeenCalled()
    await act(() => phone.setState({ permission: 'foreground' }))
    await user.press(await button(/Use my position/))
    expect(
        await screen.findByText('Weak GPS signal, move to open sky'),
    ).toBeOnTheScreen()
    expect(screen.queryByText('Use this position')).toBeNull()
    await act(() => phone.setState({ accuracyM: 9 }))
    await user.press(await button('Use this position'))

    await user.press(await button(/Scan tag/))
    expect(await screen.findByText('NFC is off')).toBeOnTheScreen()
    await user.press(await button('Open settings'))
    await act(() => phone.setState({ tag: '081A2B3C' }))
    expect(
        await screen.findByText(/gives a new UID at each reading/),
    ).toBeOnTheScreen()

    await user.paste(screen.getByLabelText('Tag UID'), '04:a2:3f:1b')
    await user.paste(screen.getByLabelText('Name'), 'Side door')
    await user.press(await button('Save and add next'))
    expect(server.callsTo(checkpointsApi.create)).toMatchObject([
        {
            body: {
                name: 'Side door',
                lng: SITE.lng,
                nfcUid: '04A23F1B',
                radiusM: 30,
                methods: ['nfc', 'geo'],
            },
        },
    ])
})

test('deleting a site first names the plans that go with it', async () => {
    const { user, server } = await openApp('/sites', {
        role: 'admin',
        script: scriptPlanning,
    })
    server.on(sitesApi.remove, () => {
        server.on(sitesApi.overview, { sites: [] })
        return { ok: true }
    })
    await user.press(await button(/Harbour Depot/))

    await user.press(await button(/Delete site/))
    expect(
        await screen.findByLabelText('Delete Harbour Depot?'),
    ).toHaveTextContent(/deleted too.*Night perimeter/)
    await user.press(await button('Delete'))

    expect(await screen.findByText('No sites yet')).toBeOnTheScreen()
})

test('a link into a deleted site says that it is gone', async () => {
    await openApp(`/sites/${SITE.id}/checkpoints/new`, {
        role: 'admin',
        script: (server) => {
            server.on(sitesApi.overview, { sites: [] })
            server.on(checkpointsApi.list, () => {
                throw new ScriptedRefusal(404, 'This could not be found.')
            })
        },
    })

    expect(await screen.findByText('This could not be found')).toBeOnTheScreen()
})
