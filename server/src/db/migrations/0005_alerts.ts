export const alerts = `
-- NOTIFY refuses 8,000 bytes, so a longer notice goes in hex pieces that count down to 0. A transaction's
-- notifications arrive together and in order. The random tag stops equal pieces from being folded into one.
create function announce(notice text) returns void language plpgsql as $$
declare
    bytes bytea;
    last int;
begin
    if octet_length(notice) < 8000 then
        perform pg_notify('wardline_live', notice);
        return;
    end if;
    bytes := convert_to(notice, 'utf8');
    last := (length(bytes) - 1) / 3900;
    for piece in 0..last loop
        perform pg_notify('wardline_live',
            concat_ws(' ', last - piece, encode(substr(bytes, piece * 3900 + 1, 3900), 'hex'), gen_random_uuid()));
    end loop;
end $$;

-- Names are kept as they were at the time, so a row is all that a desk is sent. There are no foreign keys:
-- checking one would make an SOS wait for whoever has locked its round, site, user or organisation.
create table alerts (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    version int not null default 1,
    org_id uuid not null,
    type text not null,
    status text not null default 'open' check (status in ('open', 'acknowledged', 'resolved')),
    facts jsonb not null,
    once_key text,
    round_id uuid,
    round_name text,
    site_id uuid,
    site_name text,
    time_zone text not null,
    patroller_id uuid,
    patroller_name text,
    position jsonb,
    landmark jsonb,
    raised_at timestamptz not null,
    received_at timestamptz not null,
    waiting_since timestamptz not null,
    notified_at timestamptz not null,
    note text,
    presses int not null default 0,
    sent_by_mistake boolean not null default false,
    shown_on_desks int not null default 0,
    no_desk boolean not null default false,
    reminding boolean not null default false,
    notify_due_at timestamptz,
    mail_due_at timestamptz,
    mailed_at timestamptz,
    first_acknowledged_at timestamptz,
    acknowledged_at timestamptz,
    acknowledged_by uuid,
    acknowledged_by_name text,
    resolved_at timestamptz,
    resolved_by uuid,
    resolved_by_name text,
    resolved_note text,
    unique (round_id, type, once_key)
);
create unique index alerts_one_live_emergency on alerts (org_id, patroller_id)
    where type = 'emergency' and status <> 'resolved';
create index alerts_emergencies on alerts (patroller_id, seq) where type = 'emergency';
create index alerts_inbox on alerts (org_id, received_at, seq);
create index alerts_inbox_unresolved on alerts (org_id, received_at, seq) where status <> 'resolved';
create index alerts_inbox_by_type on alerts (org_id, type, received_at, seq);
create index alerts_inbox_by_site on alerts (site_id, received_at, seq);
create index alerts_inbox_by_site_and_type on alerts (site_id, type, received_at, seq);
create index alerts_resolved on alerts (org_id, resolved_at) where resolved_at is not null;
create index checkpoint_revisions_by_latitude on checkpoint_revisions (lat);

create function revise_alert() returns trigger language plpgsql as $$
begin
    new.version := old.version;
    if (old.status = 'resolved' and new is distinct from old)
        or new.presses < old.presses
        or new.first_acknowledged_at is distinct from coalesce(old.first_acknowledged_at, new.first_acknowledged_at)
        or (new.id, new.org_id, new.type, new.facts, new.once_key, new.round_id, new.round_name,
            new.patroller_id, new.patroller_name, new.raised_at, new.received_at)
        is distinct from (old.id, old.org_id, old.type, old.facts, old.once_key, old.round_id, old.round_name,
            old.patroller_id, old.patroller_name, old.raised_at, old.received_at)
    then
        raise exception 'alerts is part of the audit record: update refused' using errcode = 'restrict_violation';
    end if;
    new.version := old.version + 1;
    return new;
end $$;
create trigger revised before update on alerts for each row execute function revise_alert();
create trigger retained before delete or truncate on alerts execute function refuse_change();

-- No change to an alert can commit without its notice.
create function announce_alert() returns trigger language plpgsql as $$
begin
    perform announce('{"alert":' || row_to_json(new)::text || '}');
    return null;
end $$;
create trigger announced after insert or update on alerts for each row execute function announce_alert();

create table alert_entries (
    alert_id uuid not null,
    seq bigint generated always as identity,
    kind text not null,
    at timestamptz not null,
    by_id uuid,
    text text,
    count int,
    primary key (alert_id, seq)
);
create trigger unchanging before update or delete or truncate on alert_entries execute function refuse_change();

create table sos_presses (
    id uuid primary key,
    alert_id uuid not null,
    number int not null,
    position jsonb,
    note text,
    at timestamptz not null,
    received_at timestamptz not null,
    time_unverified boolean not null,
    unique (alert_id, number)
);
create trigger unchanging before update or delete or truncate on sos_presses execute function refuse_change();

create table sos_positions (
    alert_id uuid not null references alerts,
    position jsonb not null,
    primary key (alert_id, position)
);
create trigger unchanging before update or delete or truncate on sos_positions execute function refuse_change();

create table sos_showings (
    alert_id uuid not null references alerts,
    press_number int not null,
    desk_id uuid not null,
    primary key (alert_id, press_number, desk_id)
);
create trigger unchanging before update or delete or truncate on sos_showings execute function refuse_change();

-- Each server process keeps a row fresh for every organisation that has a desk connected to it.
create table desk_presence (
    org_id uuid not null,
    process_id uuid not null,
    seen_at timestamptz not null,
    primary key (org_id, process_id)
);
`
