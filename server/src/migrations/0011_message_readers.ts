export const messageReaders = `
-- The patrollers who may read a message: its sender, and those it went to. The time is the message's, for the index.
create table message_readers (
    message_id uuid not null references messages,
    user_id uuid not null references users,
    received_at timestamptz not null,
    read_at timestamptz,
    primary key (message_id, user_id)
);

-- Nothing recorded who was on a round when, so each patroller keeps what they could read until now.
insert into message_readers
select messages.id, users.id, received_at, case when from_desk then read_at else received_at end
from messages
join users on users.org_id = messages.org_id and users.id = any(array(
    select sender_id where not from_desk
    union all
    select unnest(assignee_ids || patroller_id) from rounds where id = thread_id
    intersect
    select unnest(joined_ids || case when patroller_id is null then assignee_ids else array[patroller_id] end)
    from threads join rounds using (id) where id = thread_id
    union all
    select patroller_id from alerts where id = thread_id and not exists (select from rounds where id = thread_id and org_id = alerts.org_id)
    union all
    select patroller_id from alerts
    where from_desk and round_id = thread_id and type = 'emergency'
        and messages.received_at between alerts.received_at and coalesce(resolved_at, 'infinity')));
create index on message_readers (user_id, received_at);
create index message_readers_unread on message_readers (user_id) where read_at is null;

drop index messages_unread;
create index messages_unread on messages (org_id) where not from_desk and read_at is null and deleted_at is null;

-- An emergency could once take the id of another organisation's round. Each now has its own part of such a thread.
alter table threads drop joined_ids, drop constraint threads_pkey cascade, add primary key (id, org_id);
insert into threads (id, org_id, round_id, alert_id, latest_at)
select thread_id, messages.org_id, threads.alert_id, threads.round_id, max(received_at)
from messages join threads on threads.id = thread_id and threads.org_id <> messages.org_id
group by 1, 2, 3, 4;
alter table messages add foreign key (thread_id, org_id) references threads;

alter table rounds add assignee_added_at timestamptz;
`
