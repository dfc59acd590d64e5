export const uptime = `
-- One row: the periods in which some process was running and reached this database.
create table uptime (periods tstzmultirange not null);
insert into uptime values ('{}');
`
