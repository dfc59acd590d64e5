export const patrol = `
create table rounds (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    site_id uuid not null references sites,
    plan_id uuid not null references plans,
    itinerary_id uuid not null references itineraries,
    scheduled_start timestamptz not null,
    window_end timestamptz not null,
    assignee_ids uuid[] not null,
    reassigned boolean not null default false,
    withdrawn_at timestamptz,
    status text not null default 'scheduled'
        check (status in ('scheduled', 'in_progress', 'completed', 'incomplete', 'missed')),
    patroller_id uuid references users,
    started_at timestamptz,
    ended_at timestamptz,
    submitted_at timestamptz,
    next_due_at timestamptz,
    late_alert_due_at timestamptz,
    synced_late_at timestamptz,
    distance_m int not null default 0,
    version int not null default 1,
    unique (plan_id, scheduled_start)
);
create index on rounds (org_id, scheduled_start);
create index on rounds (window_end) where status in ('scheduled', 'in_progress') and withdrawn_at is null;
create index on rounds (late_alert_due_at) where late_alert_due_at is not null;
create index on rounds (org_id, status, scheduled_start) where status <> 'completed' and withdrawn_at is null;
create index on rounds (org_id, ended_at) where ended_at is not null;
create index on rounds (patroller_id, scheduled_start) include (id) where patroller_id is not null;
create index on rounds (patroller_id) where status = 'in_progress';
create index on rounds using gin (assignee_ids) with (fastupdate = off) where patroller_id is null;

-- Which copies of a round went to which phone. Work done offline is judged by one of these.
create table issued_rounds (
    round_id uuid not null references rounds,
    user_id uuid not null references users,
    itinerary_id uuid not null references itineraries,
    primary key (round_id, user_id, itinerary_id)
);
create index on issued_rounds (user_id, itinerary_id);
-- These two lead from a reference photo to the patrollers who may see it.
create index on checkpoint_revisions (ref_photo_id) where ref_photo_id is not null;
create index on itineraries using gin (revision_ids);

-- Queued writes that leave no row of their own elsewhere. The id is the clientId.
create table round_steps (
    user_id uuid not null references users,
    id uuid not null,
    round_id uuid not null references rounds,
    kind text not null check (kind in ('start', 'submit', 'edit_occurrence', 'delete_occurrence')),
    itinerary_id uuid references itineraries,
    at timestamptz not null,
    received_at timestamptz not null,
    time_unverified boolean not null,
    primary key (user_id, id)
);
create unique index round_steps_one_start on round_steps (round_id, user_id) where kind = 'start';
create trigger unchanging before update or delete or truncate on round_steps execute function refuse_change();

-- The thread is a round or an emergency, and a reference photo has none.
create table photos (
    id uuid primary key,
    org_id uuid not null references organisations,
    user_id uuid not null references users,
    thread_id uuid,
    taken_by text not null,
    point jsonb,
    at timestamptz not null,
    received_at timestamptz not null,
    bytes bytea not null
);
-- JPEG does not compress again.
alter table photos alter bytes set storage external;
create trigger unchanging before update or delete or truncate on photos execute function refuse_change();

create table attempts (
    id uuid primary key,
    round_id uuid not null references rounds,
    checkpoint_id uuid not null references checkpoints,
    user_id uuid not null references users,
    outcome text not null check (outcome in ('verified', 'skipped', 'failed')),
    shortfalls text[] not null,
    methods text[] not null,
    tag_uid text,
    photo_id uuid references photos,
    position jsonb,
    distance_m float8,
    skip_reason text,
    at timestamptz not null,
    received_at timestamptz not null,
    time_unverified boolean not null
);
create index on attempts (round_id);
create unique index attempts_one_visit_per_photo on attempts (photo_id) where outcome = 'verified' and photo_id is not null;
create trigger unchanging before update or delete or truncate on attempts execute function refuse_change();

-- Made when a round starts or is missed.
create table visits (
    round_id uuid not null references rounds,
    seq int not null,
    checkpoint_id uuid not null references checkpoints,
    revision_id uuid not null references checkpoint_revisions,
    status text not null check (status in ('pending', 'verified', 'skipped', 'missed')),
    attempt_id uuid references attempts,
    primary key (round_id, seq)
);

-- A batch is unmeasured while it has come after its round's end and is not yet in the round's distance.
create table track_batches (
    user_id uuid not null,
    id uuid not null,
    round_id uuid not null,
    received_at timestamptz not null,
    unmeasured boolean not null,
    primary key (user_id, id)
);
create index on track_batches (round_id) where unmeasured;

-- Neither track table has foreign keys: the one statement that writes them has just read the round and the user.
create table track_points (
    round_id uuid not null,
    user_id uuid not null,
    lat float8 not null,
    lng float8 not null,
    accuracy_m float8,
    mocked boolean not null,
    at timestamptz not null
);
create index on track_points (round_id, at);
create trigger unchanging before update or delete or truncate on track_points execute function refuse_change();

-- One row for each round in progress. No index covers what a track point changes, so its updates stay on the page.
create table live_positions (
    round_id uuid primary key references rounds,
    org_id uuid not null references organisations,
    user_id uuid not null references users,
    position jsonb,
    last_contact_at timestamptz not null,
    lost boolean not null default false
) with (fillfactor = 50);
create index on live_positions (org_id);

create table occurrences (
    id uuid primary key,
    round_id uuid not null references rounds,
    user_id uuid not null references users,
    category text not null,
    severity text not null,
    description text not null,
    photo_ids uuid[] not null,
    point jsonb,
    near_checkpoint text,
    at timestamptz not null,
    received_at timestamptz not null,
    time_unverified boolean not null,
    edited_at timestamptz,
    deleted_at timestamptz,
    step_id uuid
);
create index on occurrences (round_id);

-- An ended round changes only as late evidence changes it: forwards, and marked as synced late.
create function keep_ended_round() returns trigger language plpgsql as $$
declare
    free text[] := '{version,distance_m}';
begin
    if old.submitted_at is null and new.synced_late_at is not null then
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
create trigger forward_only before update on rounds for each row
    when (old.status not in ('scheduled', 'in_progress')) execute function keep_ended_round();
create trigger kept before delete or truncate on rounds execute function refuse_change();

-- A visit with no evidence goes only when a late Start replaces the itinerary that its round was missed under.
create function keep_visit() returns trigger language plpgsql as $$
declare
    its_round rounds := (select rounds from rounds where id = old.round_id);
begin
    if tg_op = 'DELETE' then
        if old.attempt_id is null and old.revision_id is distinct from
            (select revision_ids[old.seq] from itineraries where id = its_round.itinerary_id) then
            return old;
        end if;
    elsif its_round.submitted_at is null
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
create trigger forward_only before update or delete on visits for each row execute function keep_visit();
create trigger kept before truncate on visits execute function refuse_change();

-- Each change names the step that made it, which must be its author's own and captured before the round ended.
create function keep_occurrence() returns trigger language plpgsql as $$
declare
    free text[] := '{category,severity,description,photo_ids,edited_at,deleted_at,step_id}';
begin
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
create trigger locked_with_round before update on occurrences for each row execute function keep_occurrence();
create trigger kept before delete or truncate on occurrences execute function refuse_change();
`
