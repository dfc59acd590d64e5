export const schedule = `
-- A cancelled round is a withdrawn one that says why. These stay if it turns out to have been walked offline.
alter table rounds add cancelled_at timestamptz, add cancelled_by uuid references users,
    add cancel_cause text, add cancel_reason text;
create index on rounds (org_id, cancelled_at) where cancelled_at is not null;

alter table plans add paused boolean not null default false;

-- Dates and times in these two tables are on the site's clock, so they are text and not instants.
create table closures (
    id uuid primary key default gen_random_uuid(),
    site_id uuid not null references sites,
    from_date text collate "C" not null,
    to_date text collate "C" not null,
    unique (site_id, from_date, to_date)
);

create table covers (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    absent_id uuid not null references users,
    replacement_id uuid not null references users,
    from_time text collate "C" not null,
    to_time text collate "C" not null
);
create index on covers (org_id, to_time);

-- Whom the desk chose in place of the plan's patrollers. A round's assignees are either of the two, after cover.
alter table rounds add reassigned_ids uuid[];
update rounds set reassigned_ids = assignee_ids where reassigned and status = 'scheduled';
alter table rounds drop reassigned;

-- An extra round is one that the desk asked for. It may start at the same moment as a planned one.
alter table rounds add requested_by uuid references users, add request_message text,
    drop constraint rounds_plan_id_scheduled_start_key;
create unique index on rounds (plan_id, scheduled_start, (coalesce(case when requested_by is not null then id end, plan_id)));

-- Only a waiting round follows its site to another time zone.
alter table rounds add time_zone text;
alter table rounds disable trigger forward_only;
update rounds set time_zone = sites.time_zone from sites where sites.id = site_id;
alter table rounds enable trigger forward_only, alter time_zone set not null;

-- Lets a report know every zone that its records can be in, without reading them.
alter table sites add former_time_zones text[] not null default '{}';
update sites set former_time_zones = used.zones
from (select site_id, array_agg(distinct time_zone) as zones from alerts group by site_id) used
where sites.id = site_id and zones <> array[time_zone];
create function keep_former_time_zone() returns trigger language plpgsql as $$
begin
    new.former_time_zones := array_remove(old.former_time_zones, old.time_zone) || old.time_zone;
    return new;
end $$;
create trigger former_time_zone before update on sites for each row
    when (old.time_zone <> new.time_zone) execute function keep_former_time_zone();
`
