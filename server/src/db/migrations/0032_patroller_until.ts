export const patrollerUntil = `
alter table users add patroller_until timestamptz;
`
