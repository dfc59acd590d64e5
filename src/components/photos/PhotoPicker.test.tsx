import { expect, jest, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { roundsApi } from '@wardline/domain/rounds/api'
import { applyStart } from '@wardline/domain/rounds/transitions'
import { button } from '../../test/controls'
import { openApp } from '../../test/openApp'
import { NIGHT, PEOPLE, sampleRound } from '../../test/samples'

const round = applyStart(sampleRound(), PEOPLE.patroller, NIGHT)

test('a photo gets past a refused camera and a full disk, opens large, and can be taken out', async () => {
    const { user, devices } = await openApp(
        `/patrol/round/${round.id}/occurrence`,
        {
            role: 'patroller',
            script: (server) => server.on(roundsApi.today, { rounds: [round] }),
        },
    )
    jest.spyOn(devices.camera, 'askPermission').mockResolvedValueOnce('denied')
    jest.spyOn(devices.photoFiles, 'save').mockRejectedValueOnce(
        new Error('No space left on device'),
    )

    await user.press(await button('Add photo'))
    await user.press(await button('Open settings'))
    expect(devices.system.openSettings).toHaveBeenCalledTimes(1)
    await user.press(await button('Retry'))

    await user.press(await button('Take photo'))
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
    await user.press(await button('Take photo'))

    await user.press(await button('Enlarge: Photo 1'))
    await user.press(await button('Close the photo'))
    await user.press(await button('Remove photo 1'))
    expect(screen.queryByLabelText('Photo 1')).not.toBeOnTheScreen()
})
