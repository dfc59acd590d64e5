import { afterEach, expect, jest, test } from '@jest/globals'
import { act, render, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import MapView from 'react-native-maps'
import { appSettings } from '../../device/appSettings'
import '../../i18n/translator'
import { AppTheme } from '../AppTheme'
import { joinScenes } from './scene'
import { SiteMap } from './SiteMap'

const scene = joinScenes({
    markers: [
        {
            id: 'gate',
            kind: 'checkpoint',
            tone: 'good',
            label: 'Main gate',
            point: { lat: 51.5, lng: -0.02 },
        },
    ],
})

function showMap(shown = scene) {
    return render(
        <GestureHandlerRootView>
            <AppTheme>
                <SiteMap scene={shown} fitKey="depot" caption="Harbour Depot" />
            </AppTheme>
        </GestureHandlerRootView>,
    )
}

afterEach(() => {
    Object.assign(appSettings.maps, { android: false, ios: false })
    jest.mocked(MapView).mockClear()
})

test("with no key, Google's map is never mounted and the markers are drawn on the plan view", async () => {
    await showMap()

    expect(
        await screen.findByRole('img', { name: 'Main gate' }),
    ).toBeOnTheScreen()
    expect(screen.getByText('Plan view, without map tiles')).toBeOnTheScreen()
    expect(MapView).not.toHaveBeenCalled()
})

test('with a key, the plan view stays until Google has drawn the same area', async () => {
    Object.assign(appSettings.maps, { android: true, ios: true })
    await showMap()
    expect(
        await screen.findByText('Plan view, without map tiles'),
    ).toBeOnTheScreen()
    const [google] = jest.mocked(MapView).mock.lastCall
    expect(google).toMatchObject({
        provider: 'google',
        camera: {
            center: {
                latitude: expect.closeTo(51.5),
                longitude: expect.closeTo(-0.02),
            },
        },
    })

    await act(() => google.onMapLoaded())

    expect(
        screen.queryByText('Plan view, without map tiles'),
    ).not.toBeOnTheScreen()
    expect(screen.getByRole('img', { name: 'Main gate' })).toBeOnTheScreen()
})

test("a group of patrollers is drawn over their site's pin, and an emergency over both", async () => {
    const markers = ['emergency', 'patroller', 'patroller', 'pin'].map(
        (kind, index) => ({
            ...scene.markers[0],
            id: String(index),
            kind,
            label: kind,
        }),
    )
    await showMap(joinScenes({ markers }))

    const drawn = await screen.findAllByLabelText(/^(pin|2 |emergency)/)

    expect(drawn).toHaveLength(3)
    expect(drawn[0]).toHaveAccessibleName('pin')
    expect(drawn[2]).toHaveAccessibleName('emergency')
})
