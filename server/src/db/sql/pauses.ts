import type { RecordedPause } from '@wardline/domain/reports/record'
import { sql } from 'kysely'
import { epochMs } from './json.ts'

/** For a row of `rounds`: each time that one of its patrollers was away on a request to help, oldest first. */
export const ROUND_PAUSES = sql<RecordedPause>`(
    select ${epochMs('span.since')} as since, ${epochMs('span.until')} as until,
        (select patroller_name from alerts where alerts.id = request.alert_id) as "helpedName",
        request.asked_by_name as "askedByName"
    from help_requests request, lateral (
        select greatest(request.accepted_at, rounds.started_at) as since, least(request.ended_at, rounds.ended_at) as until
    ) span
    where request.helper_id = any(rounds.co_patroller_ids || rounds.patroller_id) and request.accepted_at is not null
        and (span.until is null or span.until > span.since)
    order by span.since
)`
