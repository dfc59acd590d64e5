export const messageReaders = `
-- The patrollers who may read a message: its sender, and those it went to. The time is the message's, for the index.
create table message_readers (
    message_id uuid not null references messages,
    user_id uuid not null references users,
    received_at timestamptz not null,
    read_at timestamptz,
    primary key (message_id, user_id)
);

-- Nothing recorded who was on a round when, so it is taken to have had its present assignees all along.
insert into message_readers
select messages.id, reader.id, received_at, case when from_desk then read_at else received_at end
from messages
left join rounds on rounds.id = thread_id and rounds.org_id = messages.org_id
join threads on threads.id = thread_id
cross join lateral (
    select sender_id where not from_desk
    union select rounds.patroller_id
    union select assignee from unnest(assignee_ids) assignee
    where messages.received_at < coalesce(started_at, 'infinity') or assignee = any(joined_ids)
    union select patroller_id from alerts where alerts.id = thread_id and rounds.id is null
    union select patroller_id from alerts
    where from_desk and alerts.round_id = rounds.id and type = 'emergency'
        and messages.received_at between alerts.received_at and coalesce(resolved_at, 'infinity')
) reader (id)
where reader.id is not null;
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
