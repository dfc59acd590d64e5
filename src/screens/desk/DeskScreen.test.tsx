import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { wrongTagAlert } from '../../test/deskSamples'
import { advanceTime, openOffice } from '../../test/openOffice'
import {
    DEPOT,
    NIGHT,
    PEOPLE,
    sampleAccount,
    sampleRound,
} from '../../test/samples'

test("the desk sums up the night, and a stale marker gives its age and opens the round's progress", async () => {
    const round = sampleRound({
        status: 'in_progress',
        patroller: PEOPLE.patroller,
        startedAt: NIGHT,
        nextDueAt: NIGHT - MINUTE,
    })
    const seen = {
        ...DEPOT,
        roundId: round.id,
        userId: PEOPLE.patroller.id,
        accuracyM: 8,
        at: NIGHT - 3 * MINUTE,
    }
    const { user } = await openOffice('/desk', {
        alerts: [wrongTagAlert()],
        rounds: [round, sampleRound(), sampleRound()],
        positions: [seen],
    })

    for (const name of [
        'On patrol: 1',
        'Open alerts: 1',
        'Due next: 2',
        /Wrong tag at Side door/,
        /Night perimeter.*Late/,
    ])
        expect(screen.getByRole('button', { name })).toBeOnTheScreen()
    expect(screen.getByText(/Keep Wardline open/)).toBeOnTheScreen()

    await user.press(screen.getByRole('button', { name: 'Enlarge the map' }))
    expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen()
    await user.press(screen.getByRole('button', { name: /^Amara · 3 min ago/ }))
    expect(
        await screen.findByRole('button', { name: /Full record/ }),
    ).toBeOnTheScreen()
})

test('a round that nobody has started is at risk, and cannot be reassigned to nobody', async () => {
    const round = sampleRound({ scheduledStart: NIGHT - 20 * MINUTE })
    const amara = {
        ...sampleAccount('patroller').membership.user,
        invitedAt: NIGHT,
        joinedAt: NIGHT,
        invitationMail: null,
    }
    const mina = { ...amara, id: randomUUID(), displayName: 'Mina Park' }
    const { server, user } = await openOffice('/rounds', { rounds: [round] })
    server.on(usersApi.list, { users: [amara, mina] })
    server.on(roundsApi.reassign, round)
    const confirm = () =>
        user.press(screen.getAllByRole('button', { name: /Reassign/ }).at(-1))
    expect(screen.getByLabelText('At risk: 1')).toBeOnTheScreen()

    await user.press(screen.getByRole('button', { name: /Not started/ }))
    await user.press(await screen.findByRole('button', { name: /Reassign/ }))
    await user.press(
        await screen.findByRole('checkbox', { name: /Amara Osei/ }),
    )
    await confirm()
    expect(await screen.findByText(/at least 1/)).toBeOnTheScreen()

    await user.press(screen.getByRole('checkbox', { name: /Mina Park/ }))
    await confirm()
    expect(await screen.findByText('Round reassigned')).toBeOnTheScreen()
    expect(server.callsTo(roundsApi.reassign).map(({ body }) => body)).toEqual([
        { assigneeIds: [mina.id] },
    ])
})

test('a disconnected desk shows no round as on time, and one that could not parse an alert does not say all clear', async () => {
    const round = sampleRound({
        status: 'in_progress',
        startedAt: NIGHT,
        nextDueAt: NIGHT + 10 * MINUTE,
    })
    const { phone, server } = await openOffice('/desk', { rounds: [round] })
    expect(screen.getByText('On time')).toBeOnTheScreen()

    await act(() => phone.setState({ airplane: true }))
    await advanceTime(SECOND)
    expect(screen.queryByText('On time')).not.toBeOnTheScreen()

    await act(() => phone.setState({ airplane: false }))
    expect(await screen.findByText('All clear')).toBeOnTheScreen()
    await act(() =>
        server.emit({ type: 'snapshot', now: NIGHT, alerts: [{ id: 7 }] }),
    )
    expect(screen.getByText('No alerts known')).toBeOnTheScreen()
    expect(screen.getByText('Update Wardline.')).toBeOnTheScreen()
})

test.each([
    [true, 1],
    [false, 0],
])(
    'a waiting round whose "staffed" is %s offers %i welfare checks',
    async (staffed, count) => {
        const round = sampleRound({ staffed })
        await openOffice(`/round/${round.id}`, { rounds: [round] })

        await screen.findByRole('button', { name: /Reassign$/ })
        expect(screen.queryAllByText(/^Welfare of/)).toHaveLength(count)
    },
)
