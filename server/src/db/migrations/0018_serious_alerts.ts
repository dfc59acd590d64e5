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

-- Those alone may be attached with no step of their own, and after the round has ended.
drop trigger locked_with_round on occurrences;
create trigger locked_with_round before update on occurrences for each row
    when (not (old.deleted_at is null
        and to_jsonb(new) - '{photo_ids,awaited_photo_ids}'::text[] = to_jsonb(old) - '{photo_ids,awaited_photo_ids}'::text[]
        and new.photo_ids @> old.photo_ids and new.photo_ids <> old.photo_ids and new.awaited_photo_ids <@ old.awaited_photo_ids
        and cardinality(new.photo_ids || new.awaited_photo_ids) = cardinality(old.photo_ids || old.awaited_photo_ids)))
    execute function keep_occurrence();

create index on occurrences (received_at);
create index on attempts (received_at) where outcome = 'skipped';
`
