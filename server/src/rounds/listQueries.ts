import type { RoundStatus } from '@wardline/domain/rounds/schemas'
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs } from '../db/sql/json.ts'
import type { Tables } from '../db/tables.ts'
import type { Member } from '../db/tables/users.ts'

// Each list is bounded by an index, so a year of history costs no more than a week of it.

type RoundIdQuery = SelectQueryBuilder<Tables, 'rounds', { id: string }>

function roundIds(db: Db, orgId: string): RoundIdQuery {
    return db
        .selectFrom('rounds')
        .select('rounds.id')
        .where('rounds.org_id', '=', orgId)
        .where('withdrawn_at', 'is', null)
}

async function selectIds(
    query: Pick<RoundIdQuery, 'execute'>,
): Promise<string[]> {
    return (await query.execute()).map(({ id }) => id)
}

/** The first half lets the partial index be used. */
function hasCoPatroller({ id }: Member): RawBuilder<boolean> {
    return sql`(co_patroller_ids <> '{}' and co_patroller_ids @> ${[id]})`
}

export function selectPlannedFor(
    db: Db,
    patroller: Member,
    from: Date,
    to: Date,
): Promise<
    {
        id: string
        scheduledStart: number
        windowEnd: number
        timeZone: string
    }[]
> {
    return roundIds(db, patroller.orgId)
        .select([
            epochMs('scheduled_start').as('scheduledStart'),
            epochMs('window_end').as('windowEnd'),
            'time_zone as timeZone',
        ])
        .where((eb) => eb.between('scheduled_start', from, to))
        .where((eb) =>
            eb('patroller_id', '=', patroller.id)
                .or('assignee_ids', '@>', eb.val([patroller.id]))
                .or(hasCoPatroller(patroller)),
        )
        .orderBy('scheduled_start')
        .orderBy('rounds.id')
        .execute()
}

/** The rounds that a patroller walked to their end or missed, newest first. */
export function selectEndedFor(
    db: Db,
    patroller: Member,
    before: { at: Date; id: string } | undefined,
    limit: number,
): Promise<string[]> {
    const newest = (statuses: RoundStatus[]): RoundIdQuery => {
        const query = roundIds(db, patroller.orgId)
            .select('scheduled_start')
            .where('status', 'in', statuses)
            .orderBy('scheduled_start', 'desc')
            .orderBy('id', 'desc')
            .limit(limit)
        return before
            ? query.where(
                  sql<boolean>`(scheduled_start, id) < (${before.at}, ${before.id})`,
              )
            : query
    }
    const walked = newest(['completed', 'incomplete']).where(
        'patroller_id',
        '=',
        patroller.id,
    )
    const joined = newest(['completed', 'incomplete']).where(
        hasCoPatroller(patroller),
    )
    const missed = newest(['missed'])
        .where('patroller_id', 'is', null)
        .where('assignee_ids', '@>', sql.val([patroller.id]))
    return selectIds(
        db
            .selectFrom(
                sql<{
                    id: string
                    scheduled_start: Date
                }>`(${walked} union all ${joined} union all ${missed})`.as(
                    'ended',
                ),
            )
            .select('id')
            .orderBy('scheduled_start', 'desc')
            .orderBy('id', 'desc')
            .limit(limit),
    )
}

export function selectInProgress(db: Db, orgId: string): Promise<string[]> {
    return selectIds(
        roundIds(db, orgId)
            .where('status', '=', 'in_progress')
            .orderBy('scheduled_start')
            .orderBy('id'),
    )
}

export function selectDueBy(
    db: Db,
    orgId: string,
    until: Date,
    limit: number,
): Promise<string[]> {
    return selectIds(
        roundIds(db, orgId)
            .where('status', '=', 'scheduled')
            .where('scheduled_start', '<=', until)
            .orderBy('scheduled_start')
            .orderBy('id')
            .limit(limit),
    )
}

export function selectEndedSince(
    db: Db,
    orgId: string,
    since: Date,
    limit: number,
): Promise<string[]> {
    return selectIds(
        roundIds(db, orgId)
            .where('ended_at', '>=', since)
            .orderBy('ended_at', 'desc')
            .orderBy('id')
            .limit(limit),
    )
}

export function selectCancelledSince(
    db: Db,
    orgId: string,
    since: Date,
    limit: number,
): Promise<string[]> {
    return selectIds(
        db
            .selectFrom('rounds')
            .select('id')
            .where('org_id', '=', orgId)
            .where('cancelled_at', '>=', since)
            .where('status', '=', 'scheduled')
            .orderBy('cancelled_at', 'desc')
            .orderBy('id')
            .limit(limit),
    )
}
