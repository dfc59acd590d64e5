export const emergencyCauses = `
-- The presses of an emergency that were made for its patroller.
alter table alerts add causes jsonb[] not null default '{}';
`
