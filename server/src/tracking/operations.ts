import type { Fix, Position } from '@wardline/domain/geo/position'
import { MAX_FIX_AGE } from '@wardline/domain/rounds/evidence'
import type { LivePosition } from '@wardline/domain/tracking/schemas'
import { cleanTrack, getDistanceWalked } from '@wardline/domain/tracking/track'
import { getAccessibleRound, isOnRound } from '../access/operations.ts'
import type { Db } from '../db/database.ts'
import type { FailedIds } from '../db/sql/dueRows.ts'
import type { RoundRow } from '../db/tables/rounds.ts'
import type { Member } from '../db/tables/users.ts'
import {
    claimUnmeasured,
    lockLivePosition,
    selectFixes,
    selectLivePosition,
    selectLivePositions,
} from './queries.ts'

type Walk = Pick<
    RoundRow,
    'id' | 'patroller_id' | 'started_at' | 'ended_at' | 'window_end'
>

/** The points of the patroller who claimed the round. The first may be the fix that the phone held at Start. */
async function listFixes(db: Db, walk: Walk): Promise<Fix[]> {
    if (walk.patroller_id === null || walk.started_at === null) return []
    return selectFixes(db, {
        roundId: walk.id,
        userId: walk.patroller_id,
        from: new Date(walk.started_at.getTime() - MAX_FIX_AGE),
        to: walk.ended_at ?? walk.window_end,
    })
}

export async function getWalkedPath(
    db: Db,
    member: Member,
    roundId: string,
): Promise<Position[]> {
    const round = await getAccessibleRound(db, member, roundId)
    return isOnRound(member, round)
        ? cleanTrack(await listFixes(db, round))
        : []
}

export async function measureWalk(db: Db, walk: Walk): Promise<number> {
    return getDistanceWalked(await listFixes(db, walk))
}

export function listLivePositions(
    db: Db,
    orgId: string,
): Promise<LivePosition[]> {
    return selectLivePositions(db, orgId)
}

export function findLastPosition(
    db: Db,
    roundId: string,
): Promise<Position | null> {
    return selectLivePosition(db, roundId)
}

/** Blocks track batches and the lost-contact sweep from the round's marker until the transaction ends. */
export function lockMarker(db: Db, roundId: string): Promise<void> {
    return lockLivePosition(db, roundId)
}

/** A round that has received points since it ended. The caller measures it in the same transaction. */
export function claimRoundToMeasure(
    db: Db,
    failed: FailedIds,
): Promise<{ id: string } | undefined> {
    return claimUnmeasured(db, failed)
}
