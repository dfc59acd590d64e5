export const handover = `
alter table alerts add owner_left jsonb;
alter table alert_entries add callee jsonb;
`
