export const schedule = `
-- A cancelled round is a withdrawn one that says why. These stay if it turns out to have been walked offline.
alter table rounds add cancelled_at timestamptz, add cancelled_by uuid references users,
    add cancel_cause text, add cancel_reason text;
create index on rounds (org_id, cancelled_at) where cancelled_at is not null;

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
