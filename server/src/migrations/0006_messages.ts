export const messages = `
create table threads (
    id uuid primary key,
    org_id uuid not null references organisations,
    round_id uuid references rounds,
    alert_id uuid references alerts
);
`
