import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { role } from '@wardline/domain/accounts/schemas'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { openApp } from '../../test/openApp'
import { advanceTime } from '../../test/openOffice'
import { NIGHT, PEOPLE, sampleAccount, sampleRound } from '../../test/samples'
import { ScriptedRefusal } from '../../test/scriptedNetwork'

const users = role.options.map((each) => ({
    ...sampleAccount(each).membership!.user,
    invitedAt: NIGHT,
    joinedAt: NIGHT,
    invitationMail: null,
}))

function openPeople(address: string) {
    return openApp(address, {
        role: 'admin',
        script: (server) => server.on(usersApi.list, { users }),
    })
}

test('a guard on a round is found by search, and deactivated once the admin has seen what that cuts off', async () => {
    const { user, server } = await openPeople('/people')
    server.on(usersApi.commitments, {
        liveRounds: 1,
        liveEmergencies: 0,
        roundsLeftWithNobody: { count: 0, first: [], last: null },
        plansLeftWithNobody: [{ id: randomUUID(), name: 'Lock-up' }],
    })
    await user.paste(
        await screen.findByPlaceholderText('Search people'),
        'osei AMÁRA',
    )
    expect(screen.queryByText('Tomas Reid')).not.toBeOnTheScreen()
    await user.press(screen.getByText('Amara Osei'))

    await user.press(await screen.findByRole('button', { name: /Deactivate$/ }))
    expect(
        await screen.findByText('Amara Osei is walking a round right now.'),
    ).toBeOnTheScreen()
    expect(
        screen.getByText('This plan will be left with nobody: Lock-up.'),
    ).toBeOnTheScreen()

    const deactivated = { ...users[0], active: false }
    server.on(usersApi.deactivate, deactivated)
    server.on(usersApi.list, { users: [deactivated] })
    await user.press(screen.getByRole('button', { name: 'Deactivate anyway' }))
    expect(
        await screen.findByRole('button', { name: /Reactivate$/ }),
    ).toBeOnTheScreen()
    expect(server.callsTo(usersApi.deactivate)).toMatchObject([
        { params: { userId: PEOPLE.patroller.id }, body: { evenIfLive: true } },
    ])
})

test('a refused invitation shows why and keeps what was typed', async () => {
    const taken = 'Amara Osei already has this address.'
    const { user, server } = await openPeople('/people?invite=1')
    server.on(usersApi.invite, () => {
        throw new ScriptedRefusal(409, taken, 'alreadyColleague', {
            email: taken,
        })
    })

    await user.paste(await screen.findByLabelText('Name'), 'Amara O.')
    await user.paste(
        screen.getByLabelText('E-mail address'),
        'patroller@northgate.example',
    )
    await user.press(screen.getByRole('radio', { name: 'Operator' }))
    await user.press(screen.getByRole('radio', { name: 'Español' }))
    await user.press(screen.getByRole('button', { name: 'Send invitation' }))

    expect(await screen.findByText(taken)).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amara O.')
    expect(server.callsTo(usersApi.invite)).toMatchObject([
        { body: { role: 'operator', language: 'es' } },
    ])
})

test('an open page drops a round that a colleague has restaffed, and a cover that has run out', async () => {
    const round = sampleRound()
    const { operator: absent, patroller: replacement } = PEOPLE
    let rounds = [round]
    let covers = [
        {
            id: randomUUID(),
            absent,
            replacement,
            from: '2027-01-13T22:00',
            to: '2027-01-14T01:00',
        },
    ]
    const { server } = await openApp(`/person/${absent.id}`, {
        role: 'admin',
        script: ({ on }) => {
            on(usersApi.list, { users })
            on(plansApi.list, { plans: [] })
            on(coversApi.list, () => ({ covers, clock: round.clock }))
            on(usersApi.commitments, () => ({
                liveRounds: 0,
                liveEmergencies: 0,
                roundsLeftWithNobody: {
                    count: rounds.length,
                    first: rounds,
                    last: rounds[0] ?? null,
                },
                plansLeftWithNobody: [],
            }))
        },
    })
    const emit = async (frame, wait: number) => {
        await act(() => server.emit({ now: Date.now(), ...frame }))
        await advanceTime(wait)
    }
    expect(await screen.findByText(/^Nobody else has/)).toBeOnTheScreen()
    await emit({ type: 'snapshot', alerts: [] }, SECOND)

    rounds = []
    await emit({ type: 'rounds.changed' }, SECOND)
    expect(screen.queryByText(/^Nobody else has/)).not.toBeOnTheScreen()
    expect(screen.getByText(/ covers for /)).toBeOnTheScreen()

    covers = []
    while (Date.now() < NIGHT + MINUTE + 10 * SECOND)
        await emit({ type: 'heartbeat' }, 5 * SECOND)
    expect(screen.queryByText(/ covers for /)).not.toBeOnTheScreen()
})
