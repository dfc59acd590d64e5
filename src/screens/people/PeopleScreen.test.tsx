import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { role } from '@wardline/domain/accounts/schemas'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { openApp } from '../../test/openApp'
import { NIGHT, PEOPLE, sampleAccount } from '../../test/samples'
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
