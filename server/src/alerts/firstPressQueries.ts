import { sosApi } from '@wardline/domain/alerts/sosApi'
import { ROLES_WITH_ACCESS } from '@wardline/domain/api/endpoint'
import type { Position } from '@wardline/domain/geo/position'
import { type CompiledQuery, type RawBuilder, sql } from 'kysely'
import { claimIdSql } from '../db/clientIds.ts'
import type { Database } from '../db/database.ts'
import { isRoundAccessible } from '../db/sql/access.ts'
import { anyDeskPresent } from '../db/sql/presence.ts'
import { validToken } from '../db/sql/tokens.ts'
import type { StoredAlert } from '../db/tables/alerts.ts'
import { patrollerMarker } from './fixQueries.ts'
import { alertLocation, positionIfNearMarker } from './locationQueries.ts'

export interface NewPress {
    readonly tokenHash: Buffer
    readonly clientId: string
    readonly roundId: string | null
    readonly fix: Position | null
    /** The fix's time before it was corrected. */
    readonly fixPhoneAt: number | null
    /** The fix, if the position filter accepts it. */
    readonly position: Position | null
    readonly note: string | null
    readonly pressedAt: Date
    readonly timeUnverified: boolean
    readonly now: Date
    readonly notifyDueAt: Date
    readonly mailDueAt: Date
}

export interface NewEmergency {
    /** With no fix it is at the marker. It has no position yet where the fix is far from the marker, since that could send help the wrong way. */
    readonly alert: StoredAlert
    /** The last position on the patroller's round. */
    readonly marker: Position | null
}

/** Marks a parameter of the compiled statement, which each press fills with its own value. */
class Placeholder {
    readonly name: keyof NewPress

    constructor(name: keyof NewPress) {
        this.name = name
    }
}

function placeholder<Name extends keyof NewPress>(
    name: Name,
): RawBuilder<NewPress[Name]> {
    return sql.val(new Placeholder(name)).$castTo()
}

function compile({ emergencyDb, processId }: Database): CompiledQuery {
    const orgId = sql.ref('press.org_id')
    const clientId = placeholder('clientId')
    // The emergency takes its first press's id, and a thread that of its emergency or round.
    const isTaken = sql<boolean>`exists (select from alerts where id = ${clientId})
        or exists (select from rounds where id = ${clientId})`
    return sql`
        with token as materialized ${validToken(emergencyDb, placeholder('tokenHash'), placeholder('now'))},
        press as materialized (
            select (select id from ${claimIdSql(sql`(member ->> 'id')::uuid`, 'sos_presses', clientId, isTaken)}) as id,
                marker, case when ${placeholder('fix')}::jsonb is null then marker
                    else ${positionIfNearMarker(sql.ref('marker'), placeholder('position'))} end as position,
                ${placeholder('now')}::timestamptz as now, (member ->> 'orgId')::uuid as org_id,
                (member ->> 'id')::uuid as patroller_id, member ->> 'name' as patroller_name
            from token
            left join lateral ${patrollerMarker(placeholder('roundId'), sql`(member ->> 'id')::uuid`)} live (marker) on true
            where (member ->> 'role' = any(${ROLES_WITH_ACCESS[sosApi.press.access]}) or member ->> 'patrollerUntil' is not null)
                and hold_access((member ->> 'id')::uuid, (member ->> 'orgId')::uuid, member ->> 'role')
        ), opened as (
            insert into alerts (
                id, org_id, type, facts, presses, patroller_id, patroller_name, position, note,
                round_id, round_name, site_id, site_name, time_zone, landmark,
                raised_at, received_at, waiting_since, notified_at, notify_due_at, mail_due_at, no_desk
            )
            select press.id, org_id, 'emergency', '{"type": "emergency"}', 1, patroller_id, patroller_name,
                position, ${placeholder('note')}, own_round.id, round_name, site_id, site_name, time_zone, landmark,
                ${placeholder('pressedAt')}, now, now, now, ${placeholder('notifyDueAt')}, ${placeholder('mailDueAt')},
                not ${anyDeskPresent({ orgId, processId, now: sql.ref('press.now') })}
            from press
            left join lateral (
                select id from rounds
                where id = ${placeholder('roundId')} and org_id = ${orgId} and ${isRoundAccessible(sql.ref<string>('press.patroller_id'))}
            ) own_round on true
            cross join lateral ${alertLocation({ orgId, roundId: sql.ref('own_round.id'), position: sql.ref('press.position') })} location
            where not exists (select from sos_presses where id = press.id)
            on conflict do nothing
            returning *
        ), recorded as (
            insert into sos_presses (id, alert_id, number, position, note, at, received_at, time_unverified, token_hash)
            select id, id, presses, ${placeholder('fix')}::jsonb, note, raised_at, received_at,
                ${placeholder('timeUnverified')}, ${placeholder('tokenHash')}
            from opened
        ), logged as (
            insert into alert_entries (alert_id, kind, at, by_id, text)
            select id, 'raised', raised_at, patroller_id, note from opened
            union all
            select id, 'received', received_at, null, null from opened
        )
        select row_to_json(opened) as alert, marker from opened, press
    `.compile(emergencyDb)
}

const statements = new WeakMap<Database, CompiledQuery>()

/**
 * Looks the token up, stores the emergency with its press and timeline, and commits, in one prepared round trip.
 * It does nothing where the token is no present or former patroller's, the press is known, or the patroller has a live emergency.
 * With no press it does nothing either, but leaves a connection open and the statement planned.
 */
export async function insertEmergency(
    database: Database,
    press: NewPress | null,
): Promise<NewEmergency | undefined> {
    const statement = statements.get(database) ?? compile(database)
    statements.set(database, statement)
    // Kysely cannot name a statement, so this goes to pg itself.
    const { rows } = await database.emergencyPool.query<NewEmergency>({
        name: 'open_emergency',
        text: statement.sql,
        values: statement.parameters.map((value) =>
            value instanceof Placeholder ? press?.[value.name] : value,
        ),
    })
    return rows[0]
}
