export const helpRequests = `
-- As with alerts, no foreign key names a user: checking one could wait on whoever has locked that row.
create table help_requests (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    version int not null default 1,
    alert_id uuid not null references alerts,
    helper_id uuid not null,
    helper_name text not null,
    number int not null,
    asked_by uuid not null,
    asked_by_name text not null,
    asked_at timestamptz not null,
    answer_due_at timestamptz,
    unanswered_at timestamptz,
    shown_at timestamptz,
    accepted_at timestamptz,
    arrived_at timestamptz,
    ended_at timestamptz,
    end_reason text,
    position jsonb,
    unique (alert_id, helper_id, number),
    check ((ended_at is null) = (end_reason is null))
);
create unique index help_requests_one_active on help_requests (helper_id, alert_id) where ended_at is null;
create index on help_requests (helper_id, accepted_at) where accepted_at is not null;
create trigger ended before update on help_requests for each row
    when (old.ended_at is not null) execute function refuse_change();
create trigger retained before delete or truncate on help_requests execute function refuse_change();

-- phone_at is a fix's time by the phone's own clock, which is the same however often it is sent.
create table help_positions (
    request_id uuid not null references help_requests,
    phone_at bigint not null,
    at timestamptz not null,
    position jsonb not null,
    primary key (request_id, phone_at)
);
create index on help_positions (request_id, at);
create trigger unchanging before update or delete or truncate on help_positions execute function refuse_change();

-- Whether the round's stored deadlines allow for its patroller being away to help.
alter table rounds add paused boolean not null default false;
create index on rounds (id) where paused and status = 'in_progress';
`
