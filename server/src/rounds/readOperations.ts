import type { ReplyOf } from '@wardline/domain/api/endpoint'
import {
    id,
    instantInQuery,
    type Page,
    PAGE_SIZE,
} from '@wardline/domain/api/fields'
import type { roundsApi } from '@wardline/domain/rounds/api'
import type { ListedRound } from '@wardline/domain/rounds/repeats'
import type {
    Attempt,
    Round,
    RoundSummary,
} from '@wardline/domain/rounds/schemas'
import { LIST_LOOK_AHEAD } from '@wardline/domain/rounds/status'
import { HOUR } from '@wardline/domain/time/units'
import { toSiteDate } from '@wardline/domain/time/zones'
import { z } from 'zod'
import { getAccessibleRound, isOnRound } from '../access/operations.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { formatCursor, parseCursor } from '../platform/cursor.ts'
import { orNotFound } from '../platform/httpError.ts'
import { listLivePositions, measureWalk } from '../tracking/operations.ts'
import { getFormerCopy } from './copyOperations.ts'
import { insertIssued } from './evidenceQueries.ts'
import {
    selectCancelledSince,
    selectDueBy,
    selectEndedFor,
    selectEndedSince,
    selectInProgress,
    selectPlannedFor,
} from './listQueries.ts'
import { countInProgress } from './queries.ts'
import {
    selectAttempts,
    selectListedRounds,
    selectRounds,
    selectSummaries,
} from './readQueries.ts'

/** A day on which the clocks go back. */
const LONGEST_DAY = 25 * HOUR
const BOARD_LOOK_BACK = 12 * HOUR
const MAX_BOARD_ROUNDS = 200

const historyCursor = z
    .tuple([instantInQuery, id])
    .transform(([at, roundId]) => ({ at: new Date(at), id: roundId }))

export async function loadRound(db: Db, roundId: string): Promise<Round> {
    const [round] = await selectRounds(db, [roundId])
    return orNotFound(round)
}

/** The caller has already scoped the ids. */
export function loadRounds(
    db: Db,
    roundIds: readonly string[],
): Promise<Round[]> {
    return selectRounds(db, roundIds)
}

/** The site's day, anything still open from last night, and the next 16 hours. Each copy is noted as issued. */
export async function listTodaysRounds(
    { db, clock }: Context,
    patroller: Member,
): Promise<ListedRound[]> {
    const now = clock.now()
    const near = await selectPlannedFor(
        db,
        patroller,
        new Date(now - LONGEST_DAY),
        new Date(now + LONGEST_DAY),
    )
    const listed = near.filter(
        ({ scheduledStart, windowEnd, timeZone }) =>
            (windowEnd > now && scheduledStart <= now + LIST_LOOK_AHEAD) ||
            toSiteDate(timeZone, scheduledStart) === toSiteDate(timeZone, now),
    )
    const rounds = await selectListedRounds(
        db,
        listed.map((round) => round.id),
    )
    await insertIssued(db, patroller.id, rounds)
    return rounds
}

export async function getRound(
    { db }: Context,
    member: Member,
    roundId: string,
): Promise<Round> {
    const row = await getAccessibleRound(db, member, roundId)
    const round = await loadRound(db, roundId)
    if (!isOnRound(member, row)) return getFormerCopy(db, round, member)
    if (member.role === 'patroller') await insertIssued(db, member.id, [round])
    // The stored distance is that at the last step, and the patroller has walked on since.
    return round.status === 'in_progress'
        ? { ...round, distanceM: await measureWalk(db, row) }
        : round
}

/** Every attempt on a round, oldest first: the failed ones and those of other patrollers too. */
export function listAttempts(db: Db, roundId: string): Promise<Attempt[]> {
    return selectAttempts(db, roundId)
}

/** In the order of the ids, which the caller has already scoped. */
export function listSummaries(
    db: Db,
    roundIds: readonly string[],
): Promise<RoundSummary[]> {
    return selectSummaries(db, roundIds)
}

export async function listHistory(
    { db }: Context,
    patroller: Member,
    cursor?: string,
): Promise<Page<RoundSummary>> {
    const ids = await selectEndedFor(
        db,
        patroller,
        parseCursor(historyCursor, cursor),
        PAGE_SIZE + 1,
    )
    const items = await selectSummaries(db, ids.slice(0, PAGE_SIZE))
    const last = items.at(-1)
    return {
        items,
        next:
            last && ids.length > PAGE_SIZE
                ? formatCursor(last.scheduledStart, last.id)
                : null,
    }
}

export async function getDeskBoard(
    { db, clock }: Context,
    { orgId }: Member,
): Promise<ReplyOf<typeof roundsApi.board>> {
    const now = clock.now()
    // Read in the order in which a round passes through them, so one that moves on meanwhile is not lost.
    const due = await selectDueBy(
        db,
        orgId,
        new Date(now + LIST_LOOK_AHEAD),
        MAX_BOARD_ROUNDS,
    )
    const inProgress = await selectInProgress(db, orgId)
    const since = new Date(now - BOARD_LOOK_BACK)
    const ended = await selectEndedSince(db, orgId, since, MAX_BOARD_ROUNDS)
    const cancelled = await selectCancelledSince(
        db,
        orgId,
        since,
        MAX_BOARD_ROUNDS,
    )
    return {
        rounds: await selectSummaries(db, [
            ...new Set([...inProgress, ...due, ...ended]),
        ]),
        cancelled: await selectSummaries(db, cancelled),
        positions: await listLivePositions(db, orgId),
    }
}

export function countLiveRounds(
    db: Db,
    { orgId, userId }: { orgId: string; userId?: string },
): Promise<number> {
    return countInProgress(db, orgId, userId)
}
