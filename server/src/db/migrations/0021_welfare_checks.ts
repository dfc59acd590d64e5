export const welfareChecks = `
-- Null turns off the checks for no sign of life.
alter table organisations add inactivity_min int default 10;

-- As with last_contact_at, no index covers these, so a track batch's update stays on its page.
alter table live_positions add anchor jsonb, add active_at timestamptz, add checked_at timestamptz;
update live_positions set checked_at = last_contact_at;

-- As in alerts, names are kept as they were and there are no foreign keys, so a check waits for no locked round or user.
create table welfare_checks (
    id uuid primary key default gen_random_uuid(),
    version int not null default 1,
    org_id uuid not null,
    patroller_id uuid not null,
    patroller_name text not null,
    round_id uuid,
    reason text not null,
    asked_by uuid,
    asked_by_name text,
    minutes int,
    note text,
    position jsonb,
    ask_at timestamptz not null,
    shown_at timestamptz,
    due_at timestamptz,
    outcome text,
    ended_at timestamptz,
    press_id uuid
);
-- A patroller has at most one timer and one other check open.
create unique index on welfare_checks (patroller_id, (reason = 'timer')) where ended_at is null;
create index on welfare_checks (due_at) where ended_at is null;
create index on welfare_checks (org_id, coalesce(ended_at, 'infinity'));
create index on welfare_checks (patroller_id, ask_at);
`
