import { sql } from 'kysely'

/**
 * Whether a row of `occurrences` is from a place where its author was sent to help, and not from its round's site.
 * It is while the help lasts, and afterwards if it was made away from the round's checkpoints.
 */
export const IS_REPORTED_ELSEWHERE = sql<boolean>`exists (
    select from help_requests request
    join alerts emergency on emergency.id = request.alert_id
    join rounds own on own.id = occurrences.round_id
    where request.helper_id = occurrences.user_id and request.accepted_at <= occurrences.at
        and emergency.site_id is distinct from own.site_id
        and coalesce(request.ended_at, 'infinity') > case
            when occurrences.point is not null and occurrences.near_checkpoint is null then least(own.started_at, occurrences.at)
            else occurrences.at end
)`
