export const seriousAlerts = `
-- A round that is incomplete while its steps are still arriving. It is not a column, since an ended round cannot change.
create table late_syncs (
    round_id uuid primary key references rounds,
    due_at timestamptz not null
);

create index alerts_awaiting_digest on alerts (org_id)
    where type <> 'emergency' and status = 'open' and mail_due_at is not null;
`
