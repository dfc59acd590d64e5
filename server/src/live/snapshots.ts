import type { Snapshot } from '@wardline/domain/live/records'
import { hasDeskRole } from '../access/roles.ts'
import {
    listLatestEmergencies,
    listUnresolvedAlerts,
} from '../alerts/inboxOperations.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { groupCalls } from '../platform/groupCalls.ts'
import { RECORD_SOURCES } from './recordSources.ts'

export const MAX_CONCURRENT_SNAPSHOTS = 100

export type SnapshotReader = (member: Member) => Promise<Snapshot>

async function readForDesk(
    db: Db,
    orgId: string,
    now: number,
): Promise<Snapshot> {
    const [alerts, ...records] = await Promise.all([
        listUnresolvedAlerts(db, orgId),
        ...RECORD_SOURCES.map((source) => source.listForDesk(db, orgId, now)),
    ])
    return { alerts, records: records.flat() }
}

async function readForPatrollers(
    db: Db,
    patrollerIds: readonly string[],
    now: number,
): Promise<Snapshot[]> {
    const ids = [...new Set(patrollerIds)]
    const [alerts, ...records] = await Promise.all([
        listLatestEmergencies(db, ids),
        ...RECORD_SOURCES.map((source) =>
            source.listForPatrollers(db, ids, now),
        ),
    ])
    const alertsById = Map.groupBy(alerts, ({ patroller }) => patroller?.id)
    const recordsById = Map.groupBy(records.flat(), ({ userId }) => userId)
    return patrollerIds.map((id) => ({
        alerts: alertsById.get(id) ?? [],
        records: (recordsById.get(id) ?? []).map(({ record }) => record),
    }))
}

/** When a process dies, all its phones ask at once. They share queries, or the desks would wait behind them. */
export function createSnapshotReader({ db, clock }: Context): SnapshotReader {
    const readForPatroller = groupCalls({
        work: (ids: string[]) => readForPatrollers(db, ids, clock.now()),
        maxSize: MAX_CONCURRENT_SNAPSHOTS,
    })
    return (member) =>
        hasDeskRole(member)
            ? readForDesk(db, member.orgId, clock.now())
            : readForPatroller(member.id)
}
