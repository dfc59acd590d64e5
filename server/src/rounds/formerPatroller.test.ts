import { usersApi } from '@wardline/domain/accounts/usersApi'
import { messagesApi } from '@wardline/domain/messages/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { MINUTE } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    fixAt,
    getCheckpoint,
    reportOccurrence,
    startRound,
    walkTo,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { minute, syncOfflineRound } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

/** The guard becomes an operator at minute 30, and the round is missed at 60. */
async function promote(testServer, firm) {
    const { round } = await planDepot(firm)
    await testServer.advance(30 * MINUTE)
    await firm.admin.call(usersApi.change, {
        params: { userId: firm.guard.id },
        body: { role: 'operator' },
    })
    await testServer.advance(40 * MINUTE)
    const sendMessage = (at: number) =>
        firm.guard.call(messagesApi.send, {
            params: { threadId: round.id },
            body: {
                ...firm.guard.newWrite(at),
                body: 'All quiet',
                photoId: null,
            },
        })
    return { round, sendMessage }
}

test('what a guard did offline counts, though they are an operator when it syncs', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const { round, sendMessage } = await promote(testServer, firm)
    const params = { roundId: round.id }

    await syncOfflineRound(guard, round, 1)
    await guard.call(trackingApi.record, {
        params,
        body: {
            ...guard.newWrite(minute(2)),
            points: [fixAt(getCheckpoint(round, 1), minute(2))],
        },
    })
    await reportOccurrence(guard, round, guard.newWrite(minute(3)))
    await sendMessage(minute(4))

    expect(await operator.call(reportsApi.record, { params })).toMatchObject({
        round: {
            status: 'completed',
            patroller: { id: guard.id },
            occurrences: { length: 1 },
        },
        path: { length: 1 },
        messages: [{ fromDesk: false }],
    })
    expect(await operator.call(messagesApi.unread)).toEqual({ unread: 1 })
})

test("what they do from the change on is an operator's", async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round, sendMessage } = await promote(testServer, firm)

    for (const send of [
        () => startRound(guard, round, guard.newWrite(minute(30))),
        () => reportOccurrence(guard, round),
        () => walkTo(guard, round, 1),
    ])
        await expect(send()).rejects.toMatchObject({
            status: 403,
            code: 'notYourRole',
        })
    expect(await sendMessage(minute(30))).toMatchObject({ fromDesk: true })
})
