import type { Fix, Position } from '@wardline/domain/geo/position'
import { MAX_FIX_AGE } from '@wardline/domain/rounds/evidence'
import type {
    LivePosition,
    RoundTracks,
} from '@wardline/domain/tracking/schemas'
import { cleanTrack, getDistanceWalked } from '@wardline/domain/tracking/track'
import { getAccessibleRound, isOnRound } from '../access/operations.ts'
import type { Db } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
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
    | 'id'
    | 'patroller_id'
    | 'co_patroller_ids'
    | 'started_at'
    | 'ended_at'
    | 'window_end'
>

/** Each patroller's points. The first may be the fix that the phone held at Start. */
async function listTracks(
    db: Db,
    walk: Walk,
): Promise<{ userId: string; fixes: Fix[] }[]> {
    const { patroller_id: firstId, co_patroller_ids: otherIds } = walk
    if (firstId === null || walk.started_at === null) return []
    const span = {
        roundId: walk.id,
        from: new Date(walk.started_at.getTime() - MAX_FIX_AGE),
        // One patroller may walk on, offline, after another's Submit.
        to: (otherIds.length === 0 ? walk.ended_at : null) ?? walk.window_end,
    }
    const tracks = []
    for (const userId of [firstId, ...otherIds])
        tracks.push({
            userId,
            fixes: await selectFixes(db, { ...span, userId }),
        })
    return tracks
}

export async function getRoundTracks(
    db: Db,
    member: Member,
    roundId: string,
): Promise<RoundTracks> {
    const round = await getAccessibleRound(db, member, roundId)
    const tracks = isOnRound(member, round) ? await listTracks(db, round) : []
    const paths = tracks.map(({ userId, fixes }) => ({
        userId,
        path: cleanTrack(fixes),
    }))
    const main = paths.find(({ userId }) => userId === member.id) ?? paths[0]
    return {
        path: main?.path ?? [],
        otherPaths: paths.filter((other) => other !== main),
    }
}

/** The sum over everyone who walked it. */
export async function measureWalk(db: Db, walk: Walk): Promise<number> {
    return (await listTracks(db, walk)).reduce(
        (metres, { fixes }) => metres + getDistanceWalked(fixes),
        0,
    )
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

/** Locks a round that has received points since it ended. The caller measures it in the same transaction. */
export function claimRoundToMeasure(
    db: Db,
    skipped: SkippedIds,
): Promise<RoundRow | undefined> {
    return claimUnmeasured(db, skipped)
}
