export const platform = `
create function refuse_change() returns trigger language plpgsql as $$
begin
    raise exception '% is part of the audit record: % refused', tg_table_name, lower(tg_op)
        using errcode = 'restrict_violation';
end $$;

create table mail_queue (
    id bigint generated always as identity primary key,
    mail jsonb not null,
    due_at timestamptz not null,
    attempts int not null default 0
);
create index on mail_queue (due_at);
`
