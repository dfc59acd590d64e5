import { sosApi } from '@wardline/domain/alerts/sosApi'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/depot.ts'
import { foundFirm } from '../../../dev/server/firm.ts'
import { fixAt } from '../../../dev/server/walking.ts'
import { inboxOf, press, raiseRoutine } from '../test/emergencies.ts'
import { bodiesFor, say } from '../test/messages.ts'
import { NIGHT, test } from '../test/scenario.ts'

test("an SOS under the id of another firm's round gets a thread of its own", async ({
    stage,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const rival = await foundFirm(stage, 'Southbank')
    await say(firm.operator, round.id, 'The gate code is 4417.')
    const second = rival.guard.stamp()

    await press(rival.guard, { clientId: round.id })
    const { threadId } = await press(rival.guard, second)
    await say(rival.operator, second.clientId, 'Leave the site.')

    for (const name of [second.clientId, round.id, threadId])
        expect(await bodiesFor(rival.guard, name)).toEqual(['Leave the site.'])
    expect(await bodiesFor(rival.operator, second.clientId)).toEqual([
        'Leave the site.',
    ])
    for (const reader of [firm.guard, firm.operator])
        expect(await bodiesFor(reader, round.id)).toEqual([
            'The gate code is 4417.',
        ])
})

test("an SOS under the id of someone else's press or alert rings once, and is followed up by that id", async ({
    stage,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const further = firm.guard.stamp()
    const taken = [
        (await raiseRoutine(stage, firm, round)).id,
        (await press(firm.guard)).id,
        further.clientId,
    ]
    await press(firm.guard, further)
    const before = await inboxOf(firm)

    for (const theirs of [await foundFirm(stage, 'Southbank'), firm]) {
        for (const clientId of taken) {
            const guard = await theirs.hire('patroller', clientId)
            const params = { pressId: clientId }

            await Promise.all([1, 2, 3].map(() => press(guard, { clientId })))
            await guard.call(sosApi.locate, {
                params,
                body: { fix: fixAt({ lat: 1, lng: 1 }, NIGHT) },
            })
            await guard.call(sosApi.mistake, { params, body: guard.stamp() })

            expect((await inboxOf(theirs))[0]).toMatchObject({
                patroller: { id: guard.id },
                status: 'open',
                presses: 1,
                position: { lat: 1 },
                sentByMistake: true,
            })
        }
    }
    expect((await inboxOf(firm)).slice(taken.length)).toEqual(before)
})

test('guards who press at the same moment under one clientId each get an emergency', async ({
    firm,
}) => {
    const guards = await Promise.all(
        ['Ana', 'Ben', 'Cem', 'Dev'].map((name) =>
            firm.hire('patroller', name),
        ),
    )
    const stamp = firm.guard.stamp()

    await Promise.all(
        [...guards, ...guards].map((guard) => press(guard, stamp)),
    )

    expect(await inboxOf(firm)).toMatchObject(
        guards.map(() => ({ status: 'open', presses: 1 })),
    )
})
