export const lateEvidence = `
alter table users add patroller_until timestamptz;

-- For the tags that a checkpoint has had.
create index on checkpoint_revisions (checkpoint_id);

alter table rounds add co_patroller_ids uuid[] not null default '{}';
create index on rounds using gin (co_patroller_ids) with (fastupdate = off) where co_patroller_ids <> '{}';

-- As before, and a further patroller's Start and evidence may arrive after the round has ended, by Submit too.
create or replace function keep_ended_round() returns trigger language plpgsql as $$
declare
    free text[] := '{version,distance_m}';
begin
    if new.co_patroller_ids <> old.co_patroller_ids and new.co_patroller_ids @> old.co_patroller_ids
        and new.started_at <= old.started_at then
        free := free || '{co_patroller_ids,started_at}';
    end if;
    if (old.submitted_at is null or new.co_patroller_ids <> '{}') and new.synced_late_at is not null then
        free := free || '{synced_late_at}';
        if old.status = 'missed' and new.started_at is not null and new.status <> 'scheduled' then
            free := free || '{status,patroller_id,started_at,ended_at,itinerary_id,window_end,next_due_at,late_alert_due_at}';
        elsif old.status = 'incomplete' and new.status = 'completed' then
            free := free || '{status}';
        end if;
    end if;
    if old.status = 'completed' and old.submitted_at is null and new.submitted_at = new.ended_at then
        free := free || '{submitted_at,ended_at}';
    end if;
    if new.version <= old.version or to_jsonb(new) - free <> to_jsonb(old) - free then
        raise exception 'rounds is part of the audit record: update refused' using errcode = 'restrict_violation';
    end if;
    return new;
end $$;

create or replace function keep_visit() returns trigger language plpgsql as $$
declare
    its_round rounds := (select rounds from rounds where id = old.round_id);
begin
    if tg_op = 'DELETE' then
        if old.attempt_id is null and old.revision_id is distinct from
            (select revision_ids[old.seq] from itineraries where id = its_round.itinerary_id) then
            return old;
        end if;
    elsif (its_round.submitted_at is null or its_round.co_patroller_ids <> '{}')
        and (new.round_id, new.seq, new.checkpoint_id, new.revision_id) = (old.round_id, old.seq, old.checkpoint_id, old.revision_id)
        and (case
            when new.attempt_id is null then old.attempt_id is null
                and new.status = (case its_round.status when 'in_progress' then 'pending' else 'missed' end)
            else (old.attempt_id is null or (old.status, new.status) = ('skipped', 'verified')) and exists (
                select from attempts
                where (id, round_id, checkpoint_id, outcome) = (new.attempt_id, new.round_id, new.checkpoint_id, new.status))
        end) then
        return new;
    end if;
    raise exception 'visits is part of the audit record: % refused', lower(tg_op) using errcode = 'restrict_violation';
end $$;

-- Awaited photos alone may be attached with no step of their own, and after the round has ended.
-- On a shared round, the Submit that came first may be a colleague's.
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
                and (rounds.submitted_at is null or rounds.patroller_id <> old.user_id or rounds.co_patroller_ids <> '{}')) then
        return new;
    end if;
    raise exception 'occurrences is part of the audit record: update refused' using errcode = 'restrict_violation';
end $$;
`
