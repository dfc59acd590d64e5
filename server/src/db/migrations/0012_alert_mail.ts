export const alertMail = `
-- A row holds no text, since the mail is composed as it is sent.
create table alert_mail_queue (
    id bigint generated always as identity primary key,
    kind text not null,
    org_id uuid not null,
    alert_ids uuid[] not null,
    due_at timestamptz not null,
    attempts int not null default 0,
    done_with text[] not null default '{}'
);
create index on alert_mail_queue (due_at);

alter table alerts
    add mailing_since timestamptz,
    add no_desk_mailed boolean not null default false;
update alerts set mailing_since = mailed_at, mail_due_at = mailed_at + interval '10 minutes', no_desk_mailed = no_desk
where type = 'emergency' and status = 'open' and mail_due_at is null;
`
