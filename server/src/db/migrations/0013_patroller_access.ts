export const patrollerAccess = `
-- A first press and the end of its sender's access take turns on an advisory lock, so that only one of them succeeds.
-- The function is volatile, so its query sees what committed while it waited.
create function hold_access(sender uuid, org uuid, its_role text) returns boolean language plpgsql as $$
begin
    perform pg_advisory_xact_lock_shared(hashtext('access'), uuid_hash(org)),
        pg_advisory_xact_lock_shared(hashtext('access'), uuid_hash(sender));
    return exists (
        select from users join organisations on organisations.id = org_id
        where users.id = sender and role = its_role and users.active and organisations.active
    );
end $$;

-- It runs within COMMIT, so a press never waits on a server process that has stalled in mid-transaction.
create function keep_access_in_emergency() returns trigger language plpgsql as $$
declare
    org uuid := coalesce((to_jsonb(new) ->> 'org_id')::uuid, new.id);
begin
    perform pg_advisory_xact_lock(hashtext('access'), uuid_hash(new.id));
    if current_setting('wardline.even_in_emergency', true) is distinct from 'on' and exists (
        select from alerts
        where type = 'emergency' and status <> 'resolved' and org_id = org and new.id in (org_id, patroller_id)
    ) then
        raise exception 'an unresolved emergency would lose its patroller'
            using errcode = 'restrict_violation', constraint = tg_name;
    end if;
    return null;
end $$;
create constraint trigger access_in_emergency after update on users initially deferred for each row
    when (old.role = 'patroller' and (new.role <> old.role or (old.active and not new.active)))
    execute function keep_access_in_emergency();
create constraint trigger access_in_emergency after update on organisations initially deferred for each row
    when (old.active and not new.active)
    execute function keep_access_in_emergency();

-- Null where the row is older than these columns.
alter table tokens add issued_at timestamptz;
alter table sos_presses add token_hash bytea;

alter table alerts add cut_off text;
`
