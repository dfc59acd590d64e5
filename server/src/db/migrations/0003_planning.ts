export const planning = `
create table sites (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    name text not null,
    lat float8 not null,
    lng float8 not null,
    time_zone text not null,
    address text not null,
    instructions text not null,
    deleted_at timestamptz
);
create index on sites (org_id);

create table checkpoints (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    site_id uuid not null references sites,
    serial bigint generated always as identity,
    revision_id uuid not null,
    nfc_uid text,
    deleted_at timestamptz
);
create index on checkpoints (site_id);
create unique index checkpoints_one_per_tag on checkpoints (org_id, nfc_uid) where deleted_at is null;

create table checkpoint_revisions (
    id uuid primary key default gen_random_uuid(),
    checkpoint_id uuid not null references checkpoints,
    name text not null,
    nfc_uid text,
    ref_photo_id uuid,
    lat float8 not null,
    lng float8 not null,
    radius_m int not null,
    methods text[] not null,
    created_at timestamptz not null
);
alter table checkpoints add foreign key (revision_id) references checkpoint_revisions deferrable initially deferred;
create trigger unchanging before update or delete or truncate on checkpoint_revisions execute function refuse_change();

create table plans (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    site_id uuid not null references sites,
    name text not null,
    checkpoint_ids uuid[] not null,
    recurrence jsonb not null,
    window_min int not null,
    max_gap_min int not null,
    assignee_ids uuid[] not null,
    itinerary_id uuid not null,
    generate_due_at timestamptz,
    deleted_at timestamptz
);
create index on plans (org_id);
create index on plans (site_id);
create index on plans (generate_due_at) where generate_due_at is not null;

-- What a round is judged by: a plan's limits and checkpoint revisions, as they stood at one moment.
create table itineraries (
    id uuid primary key default gen_random_uuid(),
    plan_id uuid not null references plans,
    name text not null,
    revision_ids uuid[] not null,
    window_min int not null,
    max_gap_min int not null
);
alter table plans add foreign key (itinerary_id) references itineraries deferrable initially deferred;
create trigger unchanging before update or delete or truncate on itineraries execute function refuse_change();
`
