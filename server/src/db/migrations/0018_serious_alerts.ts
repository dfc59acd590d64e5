export const seriousAlerts = `
-- A round that is incomplete while its steps are still arriving. It is not a column, since an ended round cannot change.
create table late_syncs (
    round_id uuid primary key references rounds,
    due_at timestamptz not null
);

alter table alerts add revised_occurrence jsonb;
create index alerts_awaiting_digest on alerts (org_id)
    where type <> 'emergency' and status = 'open' and mail_due_at is not null;

-- As the phone names them: the photos of the latest report or edit that had not been uploaded when it came.
alter table occurrences add awaited_photo_ids uuid[] not null default '{}';

create index on occurrences (received_at);
create index on attempts (received_at) where outcome = 'skipped';
`
