import { expect, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { plansApi } from '@wardline/domain/plans/api'
import { Platform } from 'react-native'
import { openApp } from '../../../test/openApp'
import {
    CHECKPOINTS,
    GUARD,
    PLAN,
    scriptPlanning,
} from '../../../test/planningSamples'
import { allowSortableWarnings } from '../../../test/sortableWarnings'

const button = (name: string | RegExp) => screen.findByRole('button', { name })

test("a plan is edited with the phone's pickers, and saved without someone who has left", async () => {
    allowSortableWarnings()
    const { user, server } = await openApp('/plans', {
        role: 'admin',
        script: scriptPlanning,
    })
    server.on(plansApi.update, PLAN)
    async function pick(field: string, moment: string) {
        await user.press(await button(field))
        // eslint-disable-next-line testing-library/no-await-sync-events -- it is async from version 14
        await fireEvent(
            await screen.findByLabelText('System picker'),
            'valueChange',
            {},
            new Date(moment),
        )
        if (Platform.OS === 'ios') await user.press(await button('Done'))
    }
    await user.press(await button(/Mon–Fri · 02:00, 23:00/))
    await user.press(await button('Edit plan'))

    await user.press(await button('Move Gate down'))
    await user.press(screen.getByRole('radio', { name: /Once/ }))
    await pick('Date: 14 Jan 2027', '2027-03-28T12:00Z')
    await pick('Add a start time', '2001-01-01T01:30Z')
    await user.press(await button('Remove 23:00'))
    await user.press(await button(`Remove ${GUARD.displayName}`))
    await user.press(await button(/Choose patrollers/))
    await user.press(
        await screen.findByRole('checkbox', {
            name: new RegExp(GUARD.displayName),
        }),
    )
    await user.press(await button('Done'))
    await user.press(await button(/Save plan/))

    expect(server.callsTo(plansApi.update)).toMatchObject([
        {
            body: {
                checkpointIds: [1, 0, 2].map((index) => CHECKPOINTS[index]!.id),
                recurrence: {
                    type: 'once',
                    date: '2027-03-28',
                    times: ['01:30', '02:00'],
                },
                assigneeIds: [GUARD.id],
            },
        },
    ])
})

test('a stored plan whose times look like a night stays on its days until Overnight is chosen', async () => {
    allowSortableWarnings()
    const { user } = await openApp(`/plans/${PLAN.id}/edit`, {
        role: 'admin',
        script: scriptPlanning,
    })

    await user.press(await screen.findByRole('checkbox', { name: 'Wed' }))
    expect(
        screen.getByText('8 rounds, Mon 02:00 to Fri 23:00'),
    ).toBeOnTheScreen()

    await user.press(screen.getByRole('radio', { name: /Overnight/ }))
    expect(
        screen.getByText('8 rounds, Mon 23:00 to Sat 02:00'),
    ).toBeOnTheScreen()
})

test('a deleted plan leaves the list', async () => {
    const { user, server } = await openApp('/plans', {
        role: 'admin',
        script: scriptPlanning,
    })
    server.on(plansApi.remove, () => {
        server.on(plansApi.list, { plans: [] })
        return { ok: true }
    })

    await user.press(await button(/Night perimeter/))
    await user.press(await button(/Delete plan/))
    await user.press(await button('Delete'))

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen()
})
