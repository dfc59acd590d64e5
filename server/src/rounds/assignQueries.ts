import type { RoundWindow } from '@wardline/domain/plans/schemas'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs } from '../db/sql/json.ts'
import { anyActivePatroller } from '../db/sql/patrollers.ts'
import { endsAfter } from './scheduleQueries.ts'

/** The waiting rounds of one plan, or those that any of these patrollers has. */
export type AssignScope =
    { readonly planId: string } | { readonly userIds: string[] }

interface Assignment {
    readonly id: string
    readonly assigneeIds: string[]
}

interface AssignableRound extends Assignment, RoundWindow {
    readonly timeZone: string
    /** Its patrollers before cover: the desk's choice, or else the plan's. */
    readonly chosenIds: string[]
}

export function selectAssignableForUpdate(
    db: Db,
    scope: AssignScope,
    now: Date,
): Promise<AssignableRound[]> {
    return db
        .selectFrom('rounds')
        .innerJoin('plans', 'plans.id', 'plan_id')
        .select(({ fn }) => [
            'rounds.id',
            'rounds.assignee_ids as assigneeIds',
            'time_zone as timeZone',
            fn.coalesce('reassigned_ids', 'plans.assignee_ids').as('chosenIds'),
            epochMs('scheduled_start').as('scheduledStart'),
            epochMs('window_end').as('windowEnd'),
        ])
        .where(
            'planId' in scope
                ? sql<boolean>`plan_id = ${scope.planId}`
                : sql<boolean>`patroller_id is null and rounds.assignee_ids && ${scope.userIds}::uuid[]`,
        )
        .where('status', '=', 'scheduled')
        .where('withdrawn_at', 'is', null)
        .where(endsAfter(now))
        .orderBy('rounds.id')
        .forNoKeyUpdate('rounds')
        .execute()
}

export async function updateAssignees(
    db: Db,
    assignments: readonly Assignment[],
    now: Date,
): Promise<void> {
    await sql`
        update rounds set assignee_ids = "assigneeIds", version = version + 1,
            assignee_added_at = case when "assigneeIds" <@ assignee_ids then assignee_added_at else ${now} end
        from jsonb_to_recordset(${JSON.stringify(assignments)}::jsonb) as assignment (id uuid, "assigneeIds" uuid[])
        where rounds.id = assignment.id
    `.execute(db)
}

/** The waiting rounds that would have no active patroller without this user, other than by their plan's own choice. */
export async function selectRoundsRelyingOn(
    db: Db,
    userId: string,
): Promise<string[]> {
    const rows = await db
        .selectFrom('rounds')
        .innerJoin('plans', 'plans.id', 'plan_id')
        .select('rounds.id')
        .where('patroller_id', 'is', null)
        .where('rounds.assignee_ids', '@>', sql.val([userId]))
        .where('status', '=', 'scheduled')
        .where('withdrawn_at', 'is', null)
        .where(
            sql<boolean>`(reassigned_ids is not null or rounds.assignee_ids <> plans.assignee_ids)`,
        )
        .where((eb) =>
            eb.not(
                anyActivePatroller(
                    sql`array_remove(rounds.assignee_ids, ${userId})`,
                ),
            ),
        )
        .orderBy('scheduled_start')
        .orderBy('rounds.id')
        .execute()
    return rows.map(({ id }) => id)
}
