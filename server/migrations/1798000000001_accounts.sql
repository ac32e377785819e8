-- Up Migration

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text not null,
  created_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  tries_left int not null,
  expires_at timestamptz not null
);

-- One row for each send or failure that a throttle counts.
create table attempts (
  id uuid primary key default gen_random_uuid(),
  key_hash bytea not null,
  expires_at timestamptz not null
);
create index on attempts (key_hash, expires_at);

create table desktops (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  key_hash bytea not null unique,
  created_at timestamptz not null default now()
);
