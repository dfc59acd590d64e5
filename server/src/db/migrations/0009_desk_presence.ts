export const deskPresence = `
-- One row for each desk sign-in on each process. It stays for a day after its last socket has closed, so the
-- latest seen_at of a user says since when they have had no desk. The processes write their rows again in seconds.
delete from desk_presence;
alter table desk_presence
    add user_id uuid not null,
    add token_hash bytea not null,
    add sockets int not null,
    add polled_at timestamptz,
    drop constraint desk_presence_pkey,
    add primary key (org_id, token_hash, process_id);

-- A showing names its sign-in, and counts only while that is present. Earlier showings name none.
alter table sos_showings
    add token_hash bytea not null default '',
    drop constraint sos_showings_pkey,
    add primary key (alert_id, press_number, desk_id, token_hash);
`
