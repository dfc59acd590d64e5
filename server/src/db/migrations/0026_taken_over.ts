export const takenOver = `
alter table alerts add taken_over boolean not null default false;
`
