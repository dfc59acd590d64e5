import type { Commitments } from '@wardline/domain/accounts/usersApi'
import type { RoundWindow } from '@wardline/domain/plans/schemas'
import type { Range } from '@wardline/domain/reports/range'
import {
    applyCovers,
    type Cover,
    isCovered,
} from '@wardline/domain/rounds/cover'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isWaiting } from '@wardline/domain/rounds/status'
import { toSiteTime } from '@wardline/domain/time/zones'
import { lockAccessibleRound } from '../access/operations.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { HttpError } from '../platform/httpError.ts'
import { requirePatrollers } from '../users/operations.ts'
import {
    type AssignScope,
    selectAssignableForUpdate,
    selectRoundsRelyingOn,
    updateAssignees,
} from './assignQueries.ts'
import { selectCovers } from './coverQueries.ts'
import {
    loadLockedRound,
    publishRound,
    publishRoundsChanged,
} from './operations.ts'
import { updateRound } from './queries.ts'
import { selectSummaries } from './readQueries.ts'

const MAX_ROUNDS_NAMED = 5

function toSiteRange(timeZone: string, window: RoundWindow): Range {
    return {
        from: toSiteTime(timeZone, window.scheduledStart),
        to: toSiteTime(timeZone, window.windowEnd),
    }
}

/** Gives waiting rounds to those whom the desk or the plan chose, or to their cover. Returns who gained or lost one. */
export async function assignRounds(
    db: Db,
    orgId: string,
    scope: AssignScope,
    now: number,
): Promise<string[]> {
    const rounds = await selectAssignableForUpdate(db, scope, new Date(now))
    const covers = await selectCovers(db, orgId, now)
    const changes = rounds
        .map((round) => ({
            id: round.id,
            formerIds: round.assigneeIds,
            assigneeIds: applyCovers(
                round.chosenIds,
                covers,
                toSiteRange(round.timeZone, round),
            ),
        }))
        .filter(
            ({ formerIds, assigneeIds }) =>
                formerIds.join() !== assigneeIds.join(),
        )
    if (changes.length > 0) await updateAssignees(db, changes, new Date(now))
    return changes.flatMap(({ formerIds, assigneeIds }) => [
        ...formerIds,
        ...assigneeIds,
    ])
}

export function toAwayError(
    { absent, replacement }: Cover,
    field: string,
): HttpError {
    const names = { absent: absent.name, replacement: replacement.name }
    return new HttpError(409, 'patrollerAway', names, field)
}

/** Refuses unless each is an active patroller whom no cover would replace on that round. */
export async function requireAvailable(
    db: Db,
    round: RoundWindow & { readonly orgId: string; readonly timeZone: string },
    { userIds, field }: { readonly userIds: string[]; readonly field: string },
    now: number,
): Promise<void> {
    await requirePatrollers(db, round.orgId, userIds)
    const window = toSiteRange(round.timeZone, round)
    const away = (await selectCovers(db, round.orgId, now)).find(
        (cover) =>
            userIds.includes(cover.absent.id) && isCovered(window, cover),
    )
    if (away) throw toAwayError(away, field)
}

export async function storeReassignment(
    db: Db,
    operator: Member,
    roundId: string,
    assigneeIds: string[],
    now: number,
): Promise<Round> {
    const { orgId } = operator
    const { row, round } = await loadLockedRound(
        db,
        await lockAccessibleRound(db, operator, roundId),
    )
    if (!isWaiting(round) || round.windowEnd <= now)
        throw new HttpError(409, 'roundNotReassignable')
    await requireAvailable(
        db,
        { ...round, orgId, timeZone: row.time_zone },
        { userIds: assigneeIds, field: 'assigneeIds' },
        now,
    )

    const addsSomeone = assigneeIds.some((id) => !row.assignee_ids.includes(id))
    const locked = await loadLockedRound(
        db,
        await updateRound(db, roundId, {
            assignee_ids: assigneeIds,
            reassigned_ids: assigneeIds,
            ...(addsSomeone && { assignee_added_at: new Date(now) }),
        }),
    )
    await publishRound(db, locked)
    await publishRoundsChanged(db, orgId, [...row.assignee_ids, ...assigneeIds])
    return locked.round
}

export async function getRoundsRelyingOn(
    db: Db,
    userId: string,
): Promise<Commitments['roundsLeftWithNobody']> {
    const ids = await selectRoundsRelyingOn(db, userId)
    const [last = null] = await selectSummaries(db, ids.slice(-1))
    return {
        count: ids.length,
        first: await selectSummaries(db, ids.slice(0, MAX_ROUNDS_NAMED)),
        last,
    }
}
