import { messagesApi } from '@wardline/domain/messages/api'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    reportOccurrence,
    startRound,
    verifyVisit,
    walkRound,
    walkTo,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { acknowledge, getAlertDetails, press } from '../test/emergencies.ts'
import {
    edit,
    getMessageBodies,
    remove,
    sendMessage,
} from '../test/messages.ts'
import { NIGHT, test } from '../test/scenario.ts'

function getRecord({ operator }, { id }) {
    return operator.call(reportsApi.record, { params: { roundId: id } })
}

test("the desk's messages cannot be changed, through the API or in the database", async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    const order = await sendMessage(operator, round.id, 'Skip the back fence')

    const refusal = { status: 403, code: 'deskMessageFinal' }
    await expect(edit(operator, order, 'Check it')).rejects.toMatchObject(
        refusal,
    )
    await expect(remove(operator, order)).rejects.toMatchObject(refusal)
    const at = new Date(NIGHT)
    const recordedDeletion = testServer.db.transaction().execute(async (db) => {
        await db
            .insertInto('message_changes')
            .values({
                id: order.id,
                message_id: order.id,
                body_before: order.body,
                at,
                received_at: at,
            })
            .execute()
        await db.updateTable('messages').set({ deleted_at: at }).execute()
    })
    await expect(recordedDeletion).rejects.toThrow('audit record')
    expect(await getMessageBodies(guard, round.id)).toEqual([order.body])
})

test("a patroller's edits and deletions leave a mark in the thread, and their text on the record", async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    const kept = await sendMessage(guard, round.id, 'Fence is fine')
    const deleted = await sendMessage(guard, round.id, 'Off to the shop')
    await testServer.advance(MINUTE)
    await edit(guard, kept, 'Fence is cut')
    await edit(guard, deleted, 'Back soon')
    await testServer.advance(MINUTE)
    await remove(guard, deleted)
    await remove(guard, deleted)

    const [at, deletedAt] = [NIGHT + MINUTE, NIGHT + 2 * MINUTE]
    expect(await getRecord(firm, round)).toMatchObject({
        messages: [
            {
                body: 'Fence is cut',
                edits: [{ at, bodyBefore: 'Fence is fine' }],
            },
        ],
        deletedMessages: [
            {
                body: 'Back soon',
                deletedAt,
                edits: [{ at, bodyBefore: 'Off to the shop' }],
            },
        ],
    })
    const { messages } = await operator.call(messagesApi.read, {
        params: { threadId: round.id },
        query: { include: 'deleted' },
    })
    expect(messages.items).toMatchObject([
        { body: '', deletedAt },
        { body: 'Fence is cut', deletedAt: null },
    ])
    expect(await getMessageBodies(operator, round.id)).toEqual(['Fence is cut'])
})

test('a withdrawn occurrence stays on the record, though it raised no alert', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    const { occurrences } = await reportOccurrence(guard, round, {
        severity: 'low',
    })
    await testServer.advance(MINUTE)
    await guard.call(occurrencesApi.remove, {
        params: { roundId: round.id, occurrenceId: occurrences[0]!.id },
        body: guard.newWrite(),
    })

    expect(await getRecord(firm, round)).toMatchObject({
        round: { occurrences: [] },
        withdrawnOccurrences: [
            { ...occurrences[0], withdrawnAt: NIGHT + MINUTE },
        ],
    })
})

test('an emergency that began off the round and was pressed again on it is there with its whole log', async ({
    firm,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    const alert = await acknowledge(operator, await press(guard))
    await sendMessage(operator, alert.threadId, 'Can you talk?')
    await startRound(guard, round)
    expect((await getRecord(firm, round)).alerts).toEqual([])

    await press(guard, { roundId: round.id })

    const { timeline, messages } = await getAlertDetails(firm, alert)
    expect(messages).toHaveLength(1)
    expect((await getRecord(firm, round)).alertLogs).toEqual([
        { alertId: alert.id, timeline, messages },
    ])
})

test("the last activity is the patroller's own, within the window, and only where nobody submitted", async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const submitted = await walkRound(
        guard,
        (await planDepot(firm, { site: { name: 'City Bank' } })).round,
    )
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    await verifyVisit(guard, round, 1)
    await testServer.advance(4 * MINUTE)
    await walkTo(guard, round, 1)
    await testServer.advance(20 * MINUTE)
    const queued = guard.newWrite()
    await sendMessage(operator, round.id, 'Are you there?')
    expect((await getRecord(firm, round)).lastActivityAt).toBeNull()

    await testServer.advance(60 * MINUTE)
    await sendMessage(guard, round.id, 'My battery died')
    expect((await getRecord(firm, round)).lastActivityAt).toBe(
        NIGHT + 4 * MINUTE,
    )

    await verifyVisit(guard, round, 2, queued)
    expect((await getRecord(firm, round)).lastActivityAt).toBe(
        NIGHT + 24 * MINUTE,
    )
    expect((await getRecord(firm, submitted)).lastActivityAt).toBeNull()
})
