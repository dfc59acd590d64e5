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
    synced_late_at timestamptz,
    distance_m int not null default 0,
    version int not null default 1,
    unique (plan_id, scheduled_start)
);
create index on rounds (org_id, scheduled_start);
create index on rounds (window_end) where status in ('scheduled', 'in_progress') and withdrawn_at is null;
create index on rounds (patroller_id) where status = 'in_progress';

-- Which copies of a round went to which phone. Work done offline is judged by one of these.
create table issued_rounds (
    round_id uuid not null references rounds,
    user_id uuid not null references users,
    itinerary_id uuid not null references itineraries,
    primary key (round_id, user_id, itinerary_id)
);

create table attempts (
    id uuid primary key,
    round_id uuid not null references rounds,
    checkpoint_id uuid not null references checkpoints,
    user_id uuid not null references users,
    outcome text not null check (outcome in ('verified', 'skipped', 'failed')),
    shortfalls text[] not null,
    methods text[] not null,
    tag_uid text,
    photo_id uuid,
    position jsonb,
    distance_m float8,
    skip_reason text,
    at timestamptz not null,
    received_at timestamptz not null,
    time_unverified boolean not null
);
create index on attempts (round_id);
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

-- One row for each round in progress.
create table live_positions (
    round_id uuid primary key references rounds,
    org_id uuid not null references organisations,
    user_id uuid not null references users,
    position jsonb,
    last_contact_at timestamptz not null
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
    deleted_at timestamptz
);
create index on occurrences (round_id);
`
