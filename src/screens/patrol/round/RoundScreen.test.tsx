import { expect, jest, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import type { Round } from '@wardline/domain/rounds/schemas'
import { applyStart } from '@wardline/domain/rounds/transitions'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { z } from 'zod'
import type { PhoneState } from '../../../../dev/app/phone/simulatedPhone'
import { ENDPOINTS } from '../../../services/patroller/outbox/writes'
import { openPatrolApp, startedRound } from '../../../test/openPatrolApp'
import { NIGHT, PEOPLE, sampleRound } from '../../../test/samples'

function openFirst(rounds: Round[], phone?: Partial<PhoneState>) {
    return openPatrolApp(`/patrol/round/${rounds[0].id}`, rounds, { phone })
}

const start = () => screen.findByRole('button', { name: /Start round/ })

test('Start opens 15 minutes before the round, and says when that is', async () => {
    const { change, wait, press } = await openFirst([
        sampleRound({ scheduledStart: NIGHT + 20 * MINUTE }),
    ])
    expect(await start()).toBeDisabled()
    expect(screen.getByText(/^You can start at 01:05/)).toBeOnTheScreen()

    await change({ airplane: true, clockAhead: 5 * MINUTE })
    await wait(SECOND)
    await press('Start round')

    expect(
        await screen.findByRole('button', { name: 'Verify Main gate' }),
    ).toBeOnTheScreen()
    expect(screen.getByText(/^Next due in/)).toBeOnTheScreen()
})

test.each([
    ['Continue', 'always'],
    ['Start without it', 'foreground'],
])(
    'background location is explained before it is asked for, and "%s" starts the round',
    async (answer, permission) => {
        const { press, phone } = await openFirst([sampleRound()], {
            permission: 'undetermined',
            notifications: 'undetermined',
        })

        await press('Start round')
        expect(
            await screen.findByText(/even when the app is closed/),
        ).toBeOnTheScreen()
        expect(phone.getState().permission).toBe('foreground')
        await press(answer)

        expect(
            await screen.findByRole('button', { name: 'Verify Main gate' }),
        ).toBeOnTheScreen()
        expect(phone.getState()).toMatchObject({
            permission,
            notifications: 'granted',
        })
    },
)

test.each([
    ['denied', 'Allow location to start'],
    ['approximate', 'Turn on precise location'],
] as const)(
    'location that is %s blocks Start, and leads to the settings',
    async (permission, title) => {
        const { press, queued, devices } = await openFirst([sampleRound()], {
            permission,
        })

        await press('Start round')
        expect(await screen.findByText(title)).toBeOnTheScreen()
        await press('Open settings')

        expect(devices.system.openSettings).toHaveBeenCalledTimes(1)
        expect(queued('start')).toEqual([])
    },
)

test('a browser, which cannot open its settings, says where they are', async () => {
    const { press, devices } = await openFirst([sampleRound()], {
        permission: 'denied',
    })
    jest.mocked(devices.system.openSettings).mockResolvedValue(false)

    await press('Start round')
    await press('Open settings')

    expect(
        await screen.findByText(/beside this page’s address/),
    ).toBeOnTheScreen()
})

test('a second round waits for the first, and leads to it', async () => {
    const { press } = await openFirst([
        sampleRound(),
        startedRound({ Roof: ['geo'] }, { name: 'Lock-up' }),
    ])
    expect(await start()).toBeDisabled()
    expect(
        screen.getByText('Finish Lock-up before you start another round.'),
    ).toBeOnTheScreen()

    await press('Open it')

    expect(
        await screen.findByRole('button', { name: 'Verify Roof' }),
    ).toBeOnTheScreen()
})

test('a round that a colleague claimed says so, even at the URL of its verify screen', async () => {
    const round = applyStart(
        sampleRound(),
        { id: PEOPLE.admin.id, name: 'Luis Ferro' },
        NIGHT,
    )
    await openPatrolApp(`/patrol/round/${round.id}/verify`, [round])

    expect(
        await screen.findByText(/^Started by Luis Ferro, so you need not/),
    ).toBeOnTheScreen()
    expect(
        screen.queryByRole('button', { name: /Start round|Verify/ }),
    ).not.toBeOnTheScreen()
})

test('a checkpoint past its gap is shown as overdue', async () => {
    const { change, wait } = await openFirst([startedRound()])
    await screen.findByText(/^Next due in/)

    await change({ airplane: true, clockAhead: 12 * MINUTE })
    await wait(SECOND)

    expect(screen.getByText('Overdue by 2 min')).toBeOnTheScreen()
})

test('the countdown is to the end of the window once that comes first, with a warning before it and the reason after', async () => {
    const { change, wait, devices } = await openFirst([
        startedRound(undefined, { windowEnd: NIGHT + 8 * MINUTE }),
    ])
    expect(await screen.findByText(/^Round closes in/)).toBeOnTheScreen()
    expect(screen.queryByText(/^This round closes/)).not.toBeOnTheScreen()

    await change({ airplane: true, clockAhead: 4 * MINUTE })
    await wait(SECOND)
    expect(
        screen.getByText(/^This round closes at 01:08. .* 3 checkpoints left/),
    ).toBeOnTheScreen()
    expect(devices.system.haptic).toHaveBeenCalledWith('warning')

    await change({ clockAhead: 8 * MINUTE })
    await wait(SECOND)
    expect(
        screen.getByText(/^This round closed at 01:08 with 3 checkpoints left/),
    ).toBeOnTheScreen()
})

test.each([
    [{}, /^Nobody started this round before it closed at 00:50/],
    [{ withdrawnAt: NIGHT - HOUR }, /taken off the schedule/],
    [{ assignees: [PEOPLE.admin] }, /^This round has been given to/],
])('a round that is over, with %j, says why', async (changes, text) => {
    await openFirst([
        sampleRound({
            scheduledStart: NIGHT - HOUR,
            windowEnd: NIGHT - 10 * MINUTE,
            ...changes,
        }),
    ])

    expect(await screen.findByText(text)).toBeOnTheScreen()
    expect(
        screen.queryByRole('button', { name: /Start round/ }),
    ).not.toBeOnTheScreen()
})

test('a step whose reply only a newer app can read counts as sent, and the round stays on the screen', async () => {
    const round = sampleRound()
    const { press, queued, server, wait } = await openFirst([round])
    server.on(
        { ...ENDPOINTS.start, reply: z.unknown() },
        { ...round, version: 2, status: 'postponed' },
    )

    await press('Start round')
    await wait(SECOND)

    expect(queued('start')).toEqual([])
    expect(screen.getByText('Main gate')).toBeOnTheScreen()
    expect(screen.queryByText(/postponed/)).not.toBeOnTheScreen()
})
