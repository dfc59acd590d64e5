import { roundsApi } from '@wardline/domain/rounds/api'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { trackingApi } from '@wardline/domain/tracking/api'
import { expect } from 'vitest'
import { planDepot, uploadPhoto } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    reportOccurrence,
    startRound,
    getCheckpoint,
    verifyVisit,
    walkTo,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getPhoto } from '../test/messages.ts'
import { test } from '../test/scenario.ts'

/** The firm's guard has listed the round. Then it goes to Luis, who starts it with a new tag on its gate. */
async function takeOver(firm: Firm) {
    const { round: cached } = await planDepot(firm)
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const gate = getCheckpoint(cached, 1)
    await firm.admin.call(checkpointsApi.revise, {
        params: { checkpointId: gate.id },
        body: { ...gate, nfcUid: '04A1B2C3D4E5F6' },
    })
    const round = await firm.operator.call(roundsApi.reassign, {
        params: { roundId: cached.id },
        body: { assigneeIds: [luis.id] },
    })
    await startRound(luis, round)
    return { cached, round, luis }
}

test('a guard who was taken off a round still writes to it, and reads only their own records', async ({
    firm,
}) => {
    const { guard } = firm
    const { cached, round, luis } = await takeOver(firm)
    const params = { roundId: round.id }
    const photoId = await uploadPhoto(luis, 'Fence', round.id)
    await walkTo(luis, round, 1)
    await verifyVisit(luis, round, 1)
    await reportOccurrence(luis, round, { photoIds: [photoId] })

    const reply = await reportOccurrence(guard, cached, { severity: 'low' })

    expect(reply).toMatchObject({
        status: 'in_progress',
        patroller: { id: luis.id },
        visits: cached.visits,
        progress: cached.progress,
        occurrences: [{ by: { id: guard.id } }],
    })
    expect(await guard.call(roundsApi.read, { params })).toEqual(reply)
    expect(await guard.call(trackingApi.read, { params })).toEqual({
        path: [],
        otherPaths: [],
    })
    expect((await luis.call(trackingApi.read, { params })).path).toHaveLength(1)
    await expect(getPhoto(guard, photoId)).rejects.toMatchObject({
        status: 404,
    })
})
