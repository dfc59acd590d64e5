import { usersApi } from '@wardline/domain/accounts/usersApi'
import { roundsApi } from '@wardline/domain/rounds/api'
import { deskApi } from '@wardline/domain/rounds/deskApi'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { createFirm, type Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    reportOccurrence,
    skipVisit,
    startRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getRound, minute } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

const getOverview = ({ operator }: Firm, siteId?: string) =>
    operator.call(deskApi.overview, { query: { siteId } })

test('a round whose only patroller is deactivated is unstaffed until it is reassigned', async ({
    firm,
}) => {
    const { admin, operator, guard } = firm
    const { round } = await planDepot(firm, { startAt: minute(90) })
    const params = { roundId: round.id }
    expect((await getRound(firm, round)).staffed).toBe(true)

    await admin.call(usersApi.deactivate, {
        params: { userId: guard.id },
        body: { evenIfLive: false },
    })
    expect((await getRound(firm, round)).staffed).toBe(false)
    expect(await operator.call(deskApi.patrollers, { params })).toMatchObject({
        patrollers: [
            { name: 'Amara Osei', phone: '+447700900123', active: false },
        ],
    })

    const relief = await firm.addUser('patroller', 'Luis Ferro')
    await operator.call(roundsApi.reassign, {
        params,
        body: { assigneeIds: [relief.id] },
    })
    expect((await getRound(firm, round)).staffed).toBe(true)
})

test("the desk's activity has occurrences and standing skips as they arrived, for 12 hours", async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const { site: quiet } = await planDepot(firm, {
        site: { name: 'Mill Yard' },
    })
    await startRound(guard, round)
    await skipVisit(guard, round, 1)
    await verifyVisit(guard, round, 1)
    await testServer.advance(MINUTE)
    await skipVisit(guard, round, 2)
    await testServer.advance(MINUTE)
    await reportOccurrence(guard, round, {
        ...guard.newWrite(minute(0)),
        severity: 'low',
    })

    expect((await getOverview(firm)).activity).toMatchObject([
        {
            kind: 'occurrence',
            severity: 'low',
            at: minute(0),
            roundId: round.id,
        },
        {
            checkpointName: 'Reception',
            text: 'Blocked by a parked lorry',
            by: { name: 'Amara Osei' },
        },
    ])
    expect((await getOverview(firm, quiet.id)).activity).toEqual([])
    expect(
        (await getOverview(await createFirm(testServer, 'Keel'))).activity,
    ).toEqual([])
    await testServer.advance(12 * HOUR)
    expect((await getOverview(firm)).activity).toHaveLength(1)
})
