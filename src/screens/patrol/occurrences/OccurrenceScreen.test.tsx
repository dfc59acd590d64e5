import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { openPatrolApp, startedRound } from '../../../test/openPatrolApp'
import { DEPOT } from '../../../test/samples'

const description = () => screen.getByLabelText('What happened')

async function openWithDescription(text: string) {
    const round = startedRound()
    const app = await openPatrolApp(`/patrol/round/${round.id}`, [round], {
        phone: { point: DEPOT },
    })
    await app.press('Occurrence')
    await app.press('Damage', 'radio')
    await app.user.paste(description(), text)
    return app
}

test('an occurrence needs a severity and 10 to 1,000 characters, and takes three photos and the position', async () => {
    const { press, user, queued } = await openWithDescription('x'.repeat(1001))
    await press('Save occurrence')
    expect(
        await screen.findByText('Use at most 1000 characters.'),
    ).toBeOnTheScreen()
    expect(screen.getByText('1001 / 1000')).toBeOnTheScreen()
    expect(screen.getByText('Choose one of the options.')).toBeOnTheScreen()

    await user.paste(description(), '  The fence is cut. ')
    await press('High', 'radio')
    for (let taken = 0; taken < 3; taken += 1) {
        await press('Add photo')
        await press('Take photo')
    }
    expect(
        screen.queryByRole('button', { name: 'Add photo' }),
    ).not.toBeOnTheScreen()
    await press('Save and alert the desk')

    expect(await screen.findByText('The fence is cut.')).toBeOnTheScreen()
    expect(queued('reportOccurrence')).toMatchObject([
        {
            category: 'damage',
            severity: 'high',
            photoIds: { length: 3 },
            fix: { lat: DEPOT.lat },
        },
    ])
})

test('typed text survives a full disk, and going back asks first', async () => {
    const { press, fillDisk } = await openWithDescription(
        'The barrier arm is bent.',
    )
    await press('Low', 'radio')
    fillDisk()

    await press('Save occurrence')
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen()
    await press('Back')
    await press('Keep editing')

    expect(description()).toHaveDisplayValue('The barrier arm is bent.')
})

test('an edit that is still open when the round ends is saved as a new occurrence', async () => {
    const { press, user, change, wait, queued } = await openWithDescription(
        'The barrier arm is bent.',
    )
    await press('Low', 'radio')
    await press('Save occurrence')
    await press('Edit Damage')
    await user.paste(description(), 'The barrier arm has now come off.')

    await change({ airplane: true, clockAhead: HOUR })
    await wait(SECOND)
    await press('Save as a new occurrence')

    expect(
        await screen.findByText('The barrier arm has now come off.'),
    ).toBeOnTheScreen()
    expect(screen.getByText('The barrier arm is bent.')).toBeOnTheScreen()
    expect(
        screen.queryByRole('button', { name: /^(Edit|Delete)/ }),
    ).not.toBeOnTheScreen()
    expect(queued('editOccurrence')).toEqual([])
})

test('a position that has gone stale is neither shown nor saved', async () => {
    const { press, change, wait, queued } = await openWithDescription(
        'The barrier arm is bent.',
    )
    expect(screen.getByText('Position added automatically')).toBeOnTheScreen()

    await change({ airplane: true, point: null, clockAhead: 6 * MINUTE })
    await wait(SECOND)
    expect(screen.getByText('No position yet')).toBeOnTheScreen()
    await press('Low', 'radio')
    await press('Save occurrence')

    expect(queued('reportOccurrence')).toMatchObject([{ fix: null }])
})

test.each([['Save occurrence'], ['Back', 'Discard']])(
    'no draft is left after %s',
    async (...labels) => {
        const { press, services } = await openWithDescription('A lamp is out.')
        const listDrafts = () =>
            Object.values(services.drafts.store.getState()).flatMap(
                (draft) => draft?.value ?? [],
            )
        await press('Low', 'radio')
        expect(listDrafts()).toMatchObject([{ description: 'A lamp is out.' }])

        for (const label of labels) await press(label)

        expect(listDrafts()).toEqual([])
    },
)
