export const clientIds = `
-- What each id that a client chose stands for. The owner is a user, or an organisation for its sites, checkpoints and
-- plans. The kind is the table that the record is in. There are no foreign keys, since an SOS writes here.
create table client_ids (
    owner_id uuid not null,
    client_id uuid not null,
    record_id uuid not null,
    kind text not null
);
insert into client_ids (owner_id, client_id, record_id, kind)
select owner_id, id, id, kind from (
    select patroller_id, sos_presses.id, 'sos_presses' from sos_presses join alerts on alerts.id = alert_id
    union all select sender_id, id, 'messages' from messages
    union all select sender_id, message_changes.id, 'message_changes'
        from message_changes join messages on messages.id = message_id
    union all select user_id, id, 'photos' from photos
    union all select user_id, id, 'attempts' from attempts
    union all select user_id, id, 'occurrences' from occurrences
    union all select org_id, id, 'sites' from sites
    union all select org_id, id, 'checkpoints' from checkpoints
    union all select org_id, id, 'plans' from plans
) stored (owner_id, id, kind);
alter table client_ids add primary key (client_id, owner_id, kind), add unique (record_id, kind);

-- Of the two rows, the second goes in only where the first met someone else's record, and neither on a repeat.
create function claim_id(owner uuid, its_kind text, chosen uuid, is_taken boolean, out id uuid, out is_new boolean)
language plpgsql as $$
begin
    insert into client_ids (owner_id, kind, client_id, record_id)
    values (owner, its_kind, chosen, case when is_taken then gen_random_uuid() else chosen end),
        (owner, its_kind, chosen, gen_random_uuid())
    on conflict do nothing
    returning record_id into id;
    is_new := found;
    if not is_new then
        select record_id into strict id from client_ids where (owner_id, kind, client_id) = (owner, its_kind, chosen);
    end if;
end $$;
`
