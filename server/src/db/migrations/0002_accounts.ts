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
    joined_at timestamptz,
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
create index on tokens (email) where user_id is null;
create index on tokens (expires_at);

create table sign_in_codes (
    email text primary key,
    salt bytea not null,
    hash bytea not null,
    tries int not null default 0,
    expires_at timestamptz not null
);
create index on sign_in_codes (expires_at);

create table rate_counts (
    key text primary key,
    count int not null,
    expires_at timestamptz not null
);
create index on rate_counts (expires_at);

create table passkeys (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    credential_id text not null unique,
    public_key bytea not null,
    counter bigint not null,
    name text not null,
    created_at timestamptz not null,
    used_at timestamptz
);
create index on passkeys (user_id);

create table passkey_challenges (
    challenge text primary key,
    user_id uuid references users,
    expires_at timestamptz not null
);
create index on passkey_challenges (expires_at);
`
