import { LOST_CONTACT_MINUTES } from '@wardline/domain/accounts/organisationApi'
import type { Fix, Position } from '@wardline/domain/geo/position'
import { MINUTE } from '@wardline/domain/time/units'
import type { LivePosition } from '@wardline/domain/tracking/schemas'
import { type Insertable, type Selectable, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import { epochMs } from '../db/sql/json.ts'
import { uptimeSince } from '../db/sql/uptime.ts'
import type { Tables } from '../db/tables.ts'
import type { RoundRow } from '../db/tables/rounds.ts'

type LiveTable = Tables['live_positions']

export function selectFixes(
    db: Db,
    walk: { roundId: string; userId: string; from: Date; to: Date },
): Promise<Fix[]> {
    return db
        .selectFrom('track_points')
        .select([
            'lat',
            'lng',
            'accuracy_m as accuracyM',
            'mocked',
            epochMs('at').as('at'),
        ])
        .where('round_id', '=', walk.roundId)
        .where('user_id', '=', walk.userId)
        .where((eb) => eb.between('at', walk.from, walk.to))
        .execute()
}

export async function selectLivePositions(
    db: Db,
    orgId: string,
): Promise<LivePosition[]> {
    const rows = await db
        .selectFrom('live_positions')
        .select(['round_id as roundId', 'user_id as userId', 'position'])
        .where('org_id', '=', orgId)
        .execute()
    return rows.flatMap(({ position, ...ids }) =>
        position ? { ...ids, ...position } : [],
    )
}

export async function selectLivePosition(
    db: Db,
    roundId: string,
): Promise<Position | null> {
    const row = await db
        .selectFrom('live_positions')
        .select('position')
        .where('round_id', '=', roundId)
        .executeTakeFirst()
    return row?.position ?? null
}

export async function lockLivePosition(db: Db, roundId: string): Promise<void> {
    await db
        .selectFrom('live_positions')
        .select('round_id')
        .where('round_id', '=', roundId)
        .forNoKeyUpdate()
        .execute()
}

export async function upsertContact(
    db: Db,
    contact: Insertable<LiveTable>,
): Promise<void> {
    await db
        .insertInto('live_positions')
        .values(contact)
        .onConflict((conflict) =>
            conflict.column('round_id').doUpdateSet({
                last_contact_at: contact.last_contact_at,
                lost: false,
                active_at: sql`greatest(live_positions.active_at, excluded.active_at)`,
            }),
        )
        .execute()
}

/** Passes over a marker that is locked, since an answer to a welfare check must not wait. At worst the next check comes early. */
export async function updateActiveAt(
    db: Db,
    marker: { round_id: string; user_id: string },
    at: Date,
): Promise<void> {
    await db
        .updateTable('live_positions')
        .set({ active_at: sql`greatest(active_at, ${at})` })
        .where(
            'round_id',
            'in',
            db
                .selectFrom('live_positions')
                .select('round_id')
                .where((eb) => eb.and(marker))
                .forNoKeyUpdate()
                .skipLocked(),
        )
        .execute()
}

export async function deleteLivePosition(
    db: Db,
    roundId: string,
): Promise<void> {
    await db
        .deleteFrom('live_positions')
        .where('round_id', '=', roundId)
        .execute()
}

export async function markLost(
    db: Db,
    roundId: string,
    lost: boolean,
): Promise<void> {
    await db
        .updateTable('live_positions')
        .set({ lost })
        .where('round_id', '=', roundId)
        .execute()
}

/** Silence counts only while the service was up. */
export function claimSilent(
    db: Db,
    now: Date,
    skipped: SkippedIds,
): Promise<(Selectable<LiveTable> & { id: string; lostAt: Date }) | undefined> {
    const limit = sql`lost_contact_min * interval '1 minute'`
    const lostAt = sql<Date>`${now}::timestamptz + ${limit} - ${uptimeSince(sql.ref('last_contact_at'), now)}`
    return (
        db
            .selectFrom('live_positions')
            .innerJoin('organisations', 'organisations.id', 'org_id')
            .selectAll('live_positions')
            .select(['round_id as id', lostAt.as('lostAt')])
            .where('lost', '=', false)
            // Spares the join, each second, for the thousands of phones that no setting could call silent.
            .where(
                'last_contact_at',
                '<=',
                new Date(now.getTime() - LOST_CONTACT_MINUTES.min * MINUTE),
            )
            .where(lostAt, '<=', now)
            .where(isNotIn(skipped, 'round_id', 'org_id'))
            .limit(1)
            .forNoKeyUpdate('live_positions')
            .skipLocked()
            .executeTakeFirst()
    )
}

/** Locks one round that has late batches, and marks them as measured. */
export async function claimUnmeasured(
    db: Db,
    skipped: SkippedIds,
): Promise<RoundRow | undefined> {
    const round = await db
        .selectFrom('rounds')
        .selectAll()
        .where(
            sql<boolean>`id = any(array(select round_id from track_batches where unmeasured))`,
        )
        .where(isNotIn(skipped, 'id', 'org_id'))
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
    if (round)
        await db
            .updateTable('track_batches')
            .set({ unmeasured: false })
            .where('round_id', '=', round.id)
            .where(sql<boolean>`unmeasured`)
            .execute()
    return round
}
