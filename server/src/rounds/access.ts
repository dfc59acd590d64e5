import type { Member } from '../auth/admit.ts'
import type { Db } from '../db/database.ts'
import { orNotFound } from '../platform/httpError.ts'
import { countInProgress, selectAccessibleRound } from './queries.ts'
import type { RoundRow } from './tables.ts'

/** Operators and admins reach every round of their organisation, and a patroller only their own. */
export async function getAccessibleRound(
    db: Db,
    member: Member,
    roundId: string,
): Promise<RoundRow> {
    return orNotFound(await findAccessibleRound(db, member, roundId))
}

export async function findAccessibleRound(
    db: Db,
    member: Member,
    roundId: string | null,
    { lock = false } = {},
): Promise<RoundRow | undefined> {
    return roundId === null
        ? undefined
        : selectAccessibleRound(db, member, roundId, { lock })
}

/** False for a patroller who was taken off the round. They can still write to it, but read only their own records. */
export function isOnRound({ id, role }: Member, round: RoundRow): boolean {
    return (
        role !== 'patroller' ||
        round.patroller_id === id ||
        round.assignee_ids.includes(id)
    )
}

/** As `reachableRound`, and nothing else changes the round until the transaction ends. */
export async function lockAccessibleRound(
    db: Db,
    member: Member,
    roundId: string,
): Promise<RoundRow> {
    return orNotFound(
        await findAccessibleRound(db, member, roundId, { lock: true }),
    )
}

export function countLiveRounds(
    db: Db,
    { orgId, userId }: { orgId: string; userId?: string },
): Promise<number> {
    return countInProgress(db, orgId, userId)
}
export { isRoundAccessible as reachedBy } from './fragments.ts'
