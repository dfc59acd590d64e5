export const accounts = `
create table organisations (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    emergency_number text not null,
    lost_contact_min int not null default 5,
    active boolean not null default true,
    created_at timestamptz not null
);

create table users (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    email text not null,
    display_name text not null,
    phone text,
    role text not null check (role in ('patroller', 'operator', 'admin')),
    active boolean not null default true,
    push_enabled boolean not null default true,
    language text not null default 'en',
    created_at timestamptz not null,
    unique (org_id, email)
);
create unique index users_one_active_account on users (email) where active;

create table tokens (
    hash bytea primary key,
    email text not null,
    user_id uuid references users,
    expires_at timestamptz not null
);
create index on tokens (user_id);
create index on tokens (expires_at);
`
