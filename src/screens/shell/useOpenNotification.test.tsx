import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { createSimulatedPhone } from '../../../dev/app/phone/simulatedPhone'
import { simulatedNotifier } from '../../../dev/app/standIns/simulatedNotifier'
import { openPatrolApp } from '../../test/openPatrolApp'
import { sampleRound } from '../../test/samples'

test('a tap that launches the app opens its screen, with the list of rounds behind it', async () => {
    const round = sampleRound()
    const notifier = {
        ...simulatedNotifier(createSimulatedPhone()),
        onTap: (open: (href: string) => void) => {
            open(`/patrol/round/${round.id}`)
            return () => undefined
        },
    }

    const { press } = await openPatrolApp('/', [round], {
        devices: { notifier },
    })

    expect(
        await screen.findByRole('button', { name: /Start round/ }),
    ).toBeOnTheScreen()
    await press('Back')
    expect(
        await screen.findByRole('heading', { name: 'Rounds to do' }),
    ).toBeOnTheScreen()
})
