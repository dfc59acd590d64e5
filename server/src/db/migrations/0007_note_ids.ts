export const noteIds = `
alter table alert_entries add client_id uuid;
create unique index alert_entries_written_once on alert_entries (alert_id, by_id, client_id) where client_id is not null;
`
