import type { Fix } from '@wardline/domain/geo/position'
import {
    buildTrail,
    getAcceptedPosition,
    MAX_LOOKBACK_FIXES,
} from '@wardline/domain/geo/positionFilter'
import type { HelperHistory } from '@wardline/domain/help/history'
import type { HelpAssignment } from '@wardline/domain/help/schemas'
import { type Arrival, withServerTime } from '@wardline/domain/time/capture'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { toHelpAssignment, toHelperHistory } from './mappers.ts'
import { changeRequest, getAccessibleRequest } from './operations.ts'
import { insertPosition, selectPositionsAfter } from './positionQueries.ts'
import { selectForAlert } from './queries.ts'

/** Nearly three hours, at a fix every 5 s. */
const MAX_TRAIL_FIXES = 2000

export function locateHelper(
    context: Context,
    helper: Member,
    requestId: string,
    fix: Fix,
    arrival: Arrival,
): Promise<HelpAssignment> {
    return context.db.transaction().execute(async (db) => {
        await getAccessibleRequest(db, helper, requestId)
        await changeRequest(db, requestId, async (request) => {
            if (!request.accepted_at) return null
            const corrected = withServerTime(fix, arrival)
            await insertPosition(db, requestId, corrected, fix.at)
            const position = getAcceptedPosition(
                request.position,
                await selectPositionsAfter(
                    db,
                    requestId,
                    request.position?.at ?? 0,
                    MAX_LOOKBACK_FIXES + 1,
                ),
            )
            return position === request.position
                ? null
                : { change: { position } }
        })
        return toHelpAssignment(
            await getAccessibleRequest(db, helper, requestId),
        )
    })
}

export async function listHelperHistories(
    db: Db,
    alertId: string,
): Promise<HelperHistory[]> {
    const rows = await selectForAlert(db, alertId)
    return Promise.all(
        rows.map(async (row) => {
            const { id, position } = row
            if (!position) return toHelperHistory(row, [])
            const fixes = await selectPositionsAfter(db, id, 0, MAX_TRAIL_FIXES)
            return toHelperHistory(row, buildTrail(position, fixes))
        }),
    )
}
