export const alerts = `
create table alerts (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    round_id uuid references rounds,
    site_id uuid references sites,
    patroller_id uuid references users,
    type text not null,
    status text not null default 'open' check (status in ('open', 'acknowledged', 'resolved')),
    facts jsonb not null,
    raised_at timestamptz not null,
    received_at timestamptz not null,
    version int not null default 1
);
`
