export const emergencyWhereabouts = `
-- Where a further press took an emergency to another round, or to none. round_id stays that of the first press.
alter table alerts
    add round_changed boolean not null default false,
    add latest_round_id uuid,
    add latest_round_name text;
update alerts set round_changed = true
where type = 'emergency' and status <> 'resolved' and site_id <> (select site_id from rounds where id = round_id);

-- A fix's time by the phone's own clock, which is the same however often it is sent.
alter table sos_positions add phone_at bigint;
create unique index on sos_positions (alert_id, phone_at, (position - 'at'));
`
