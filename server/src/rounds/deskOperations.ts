import type { ReplyOf } from '@wardline/domain/api/endpoint'
import type { deskApi, RoundPatroller } from '@wardline/domain/rounds/deskApi'
import { HOUR } from '@wardline/domain/time/units'
import { getAccessibleRound, listUserIdsOnRound } from '../access/operations.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { getSite } from '../sites/operations.ts'
import { selectActivity, selectPatrollers } from './deskQueries.ts'

const ACTIVITY_LOOK_BACK = 12 * HOUR
const MAX_ACTIVITY = 20

export async function getDeskOverview(
    { db, clock }: Context,
    { orgId }: Member,
    siteId: string | undefined,
): Promise<ReplyOf<typeof deskApi.overview>> {
    if (siteId) await getSite(db, orgId, siteId)
    const now = clock.now()
    return {
        activity: await selectActivity(db, {
            orgId,
            siteId,
            since: new Date(now - ACTIVITY_LOOK_BACK),
            limit: MAX_ACTIVITY,
        }),
    }
}

export async function listRoundPatrollers(
    { db }: Context,
    member: Member,
    roundId: string,
): Promise<RoundPatroller[]> {
    const round = await getAccessibleRound(db, member, roundId)
    return selectPatrollers(db, listUserIdsOnRound(round))
}
