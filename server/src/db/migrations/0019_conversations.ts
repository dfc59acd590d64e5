export const conversations = `
-- The reader's emergency, where the message passed between them and the desk during one.
alter table message_readers add alert_id uuid;

update message_readers set alert_id = alerts.id
from messages, alerts
where messages.id = message_id and (from_desk or sender_id = user_id)
    and alerts.type = 'emergency' and alerts.patroller_id = user_id and alerts.org_id = messages.org_id
    and messages.at between alerts.raised_at and coalesce(alerts.resolved_at, 'infinity');
create index on message_readers (alert_id) where alert_id is not null;

-- Made with an emergency's first message. Each change locks its row, so a higher version always holds more.
create table conversations (
    alert_id uuid primary key,
    version int not null default 1
);
insert into conversations select distinct alert_id from message_readers where alert_id is not null;

alter table alerts add outcome text check (outcome in ('real', 'false_alarm', 'test'));
`
