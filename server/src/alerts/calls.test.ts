import { randomUUID } from 'node:crypto'
import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { callsApi } from '@wardline/domain/alerts/callsApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { sitesApi } from '@wardline/domain/sites/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { HARBOUR_DEPOT, planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Actor } from '../../../dev/server/fixtures/firm.ts'
import { dial, setSupervisor, SUPERVISOR } from '../test/calls.ts'
import {
    getAlertDetails,
    getTimelineKinds,
    press,
    raiseRoutineAlert,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'

function notify(operator: Actor, { id }: Alert, clientId = randomUUID()) {
    return operator.call(callsApi.notifySupervisor, {
        params: { alertId: id },
        body: { clientId },
    })
}

test('an alert has its site’s contacts as they are now, and the supervisor', async ({
    testServer,
    firm,
}) => {
    const { site, round } = await planDepot(firm)
    await setSupervisor(firm.admin)
    const alert = await raiseRoutineAlert(testServer, firm, round)
    const save = (body) =>
        firm.admin.call(sitesApi.update, { params: { siteId: site.id }, body })
    const contact = { role: 'fire', name: '', number: '112' }

    await save({ name: 'Harbour Yard' })
    expect(await getAlertDetails(firm, alert)).toMatchObject({
        siteContacts: HARBOUR_DEPOT.contacts,
        supervisor: SUPERVISOR,
    })
    await expect(save({ contacts: Array(6).fill(contact) })).rejects.toThrow(
        '5',
    )
    await save({ contacts: [contact] })

    expect((await getAlertDetails(firm, alert)).siteContacts).toEqual([contact])
})

test('every field for a number holds it to its country’s plan', async ({
    firm: { admin, guard },
}) => {
    const saves = [
        (phone) => guard.call(usersApi.changeProfile, { body: { phone } }),
        (phone) =>
            admin.call(usersApi.change, {
                params: { userId: admin.id },
                body: { phone },
            }),
        (emergencyNumber) =>
            admin.call(organisationApi.change, { body: { emergencyNumber } }),
        async (phone) => (await setSupervisor(admin, { phone })).supervisor,
        (number) =>
            admin.call(sitesApi.create, {
                body: {
                    ...HARBOUR_DEPOT,
                    contacts: [{ role: 'other', name: '', number }],
                },
            }),
    ]
    for (const save of saves) {
        await expect(save('+34 912 345 678/679')).rejects.toThrow(
            '+34912345678679 cannot be dialled',
        )
        await expect(save('0044 20 79')).rejects.toThrow('cannot be dialled')
        expect(JSON.stringify(await save('+44 07700 900456'))).toContain(
            '"+447700900456"',
        )
    }
})

test('a call is logged once, at the desk’s time, even after the resolution', async ({
    testServer,
    firm,
}) => {
    const alert = await resolve(firm.admin, await press(firm.guard))
    await testServer.advance(5 * MINUTE)
    const call = { clientId: randomUUID(), at: NIGHT + MINUTE }

    await Promise.all([
        dial(firm.operator, alert, call),
        dial(firm.operator, alert, call),
    ])
    await dial(firm.operator, alert, { at: NIGHT - HOUR })
    await dial(firm.operator, alert, { at: NIGHT + HOUR })

    const { timeline } = await getAlertDetails(firm, alert)
    expect(timeline.filter(({ kind }) => kind === 'dialled')).toMatchObject([
        {
            at: NIGHT + MINUTE,
            by: { name: 'Tomas Reid' },
            callee: { role: 'police', number: '999' },
        },
        { at: NIGHT },
        { at: NIGHT + 5 * MINUTE },
    ])
})

test('the supervisor gets one mail with an emergency’s facts, however many desks press', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const alert = await press(firm.guard, {
        roundId: round.id,
        note: 'Two men',
    })
    await expect(notify(firm.operator, alert)).rejects.toThrow(
        'no e-mail address',
    )
    await setSupervisor(firm.admin)
    const clientId = randomUUID()

    await notify(firm.operator, alert, clientId)
    await notify(firm.operator, alert, clientId)
    await expect(notify(firm.admin, alert)).rejects.toThrow(
        'Tomas Reid notified',
    )
    await testServer.advance(0)

    const mails = testServer.mailbox.mails.filter(
        ({ to }) => to === SUPERVISOR.email,
    )
    expect(mails).toMatchObject([
        { subject: 'For the supervisor on call: Emergency at Harbour Depot' },
    ])
    for (const fact of [
        'Tomas Reid',
        'Amara Osei',
        '14 Quay Road',
        '> Two men',
        'No operator has it',
        `/alert/${alert.id}`,
    ])
        expect(mails[0]?.text).toContain(fact)
})

test('the log says that the supervisor was mailed only once the mail is accepted', async ({
    testServer,
    firm,
}) => {
    const alert = await raiseRoutineAlert(
        testServer,
        firm,
        (await planDepot(firm)).round,
    )
    await setSupervisor(firm.admin)
    await resolve(firm.admin, alert, 'Flat battery.')
    testServer.mailbox.setDown(true)
    await notify(firm.operator, alert)
    await testServer.advance(0)

    testServer.mailbox.setDown(false)
    await testServer.advance(MINUTE)

    expect((await getTimelineKinds(firm, alert)).slice(-3)).toEqual([
        'supervisor_requested',
        'mail_failed',
        'supervisor_mailed',
    ])
    const { text } = await testServer.mailbox.take(SUPERVISOR.email)
    expect(text).toContain('Lost contact at Harbour Depot')
    expect(text).toContain('> Flat battery.')
})
