export const seriousAlerts = `
-- A round that is incomplete while its steps are still arriving. It is not a column, since an ended round cannot change.
create table late_syncs (
    round_id uuid primary key references rounds,
    due_at timestamptz not null
);

alter table alerts add revised_occurrence jsonb;
create index alerts_awaiting_digest on alerts (org_id)
    where type <> 'emergency' and status = 'open' and mail_due_at is not null;

-- As the phone names them: the photos of the latest report or edit that had not been uploaded when it came.
alter table occurrences add awaited_photo_ids uuid[] not null default '{}';

-- Those alone may be attached with no step of their own, and after the round has ended.
create or replace function keep_occurrence() returns trigger language plpgsql as $$
declare
    free text[] := '{category,severity,description,photo_ids,awaited_photo_ids,edited_at,deleted_at,step_id}';
    photos text[] := '{photo_ids,awaited_photo_ids}';
begin
    if old.deleted_at is null and to_jsonb(new) - photos = to_jsonb(old) - photos
        and new.photo_ids @> old.photo_ids and new.photo_ids <> old.photo_ids and new.awaited_photo_ids <@ old.awaited_photo_ids
        and cardinality(new.photo_ids || new.awaited_photo_ids) = cardinality(old.photo_ids || old.awaited_photo_ids) then
        return new;
    end if;
    if old.deleted_at is null and new.step_id is distinct from old.step_id
        and to_jsonb(new) - free = to_jsonb(old) - free
        and exists (
            select from round_steps step join rounds on rounds.id = step.round_id
            where (step.user_id, step.id, step.round_id) = (old.user_id, new.step_id, old.round_id)
                and step.kind in ('edit_occurrence', 'delete_occurrence')
                and step.at < coalesce(rounds.ended_at, rounds.window_end)
                and (rounds.submitted_at is null or rounds.patroller_id <> old.user_id)) then
        return new;
    end if;
    raise exception 'occurrences is part of the audit record: update refused' using errcode = 'restrict_violation';
end $$;

create index on occurrences (received_at);
create index on attempts (received_at) where outcome = 'skipped';
`
