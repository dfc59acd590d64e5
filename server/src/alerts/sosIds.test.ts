import { sosApi } from '@wardline/domain/alerts/sosApi'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import { fixAt } from '../../../dev/server/fixtures/roundSteps.ts'
import { getInbox, press, raiseRoutineAlert } from '../test/emergencies.ts'
import { getMessageBodies, sendMessage } from '../test/messages.ts'
import { NIGHT, test } from '../test/scenario.ts'

test("an SOS under the id of another firm's round gets a thread of its own", async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const rival = await createFirm(testServer, 'Southbank')
    await sendMessage(firm.operator, round.id, 'The gate code is 4417.')
    const second = rival.guard.newWrite()

    await press(rival.guard, { clientId: round.id })
    const { threadId } = await press(rival.guard, second)
    await sendMessage(rival.operator, second.clientId, 'Leave the site.')

    for (const name of [second.clientId, round.id, threadId])
        expect(await getMessageBodies(rival.guard, name)).toEqual([
            'Leave the site.',
        ])
    expect(await getMessageBodies(rival.operator, second.clientId)).toEqual([
        'Leave the site.',
    ])
    for (const reader of [firm.guard, firm.operator])
        expect(await getMessageBodies(reader, round.id)).toEqual([
            'The gate code is 4417.',
        ])
})

test("an SOS under the id of someone else's press or alert rings once, and is followed up by that id", async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const further = firm.guard.newWrite()
    const taken = [
        (await raiseRoutineAlert(testServer, firm, round)).id,
        (await press(firm.guard)).id,
        further.clientId,
    ]
    await press(firm.guard, further)
    const before = await getInbox(firm)

    for (const theirs of [await createFirm(testServer, 'Southbank'), firm]) {
        for (const clientId of taken) {
            const guard = await theirs.addUser('patroller', clientId)
            const params = { pressId: clientId }

            await Promise.all([1, 2, 3].map(() => press(guard, { clientId })))
            await guard.call(sosApi.locate, {
                params,
                body: { fix: fixAt({ lat: 1, lng: 1 }, NIGHT) },
            })
            await guard.call(sosApi.mistake, { params, body: guard.newWrite() })

            expect((await getInbox(theirs))[0]).toMatchObject({
                patroller: { id: guard.id },
                status: 'open',
                presses: 1,
                position: { lat: 1 },
                sentByMistake: true,
            })
        }
    }
    expect((await getInbox(firm)).slice(taken.length)).toEqual(before)
})

test('guards who press at the same moment under one clientId each get an emergency', async ({
    firm,
}) => {
    const guards = await Promise.all(
        ['Ana', 'Ben', 'Cem', 'Dev'].map((name) =>
            firm.addUser('patroller', name),
        ),
    )
    const write = firm.guard.newWrite()

    await Promise.all(
        [...guards, ...guards].map((guard) => press(guard, write)),
    )

    expect(await getInbox(firm)).toMatchObject(
        guards.map(() => ({ status: 'open', presses: 1 })),
    )
})
