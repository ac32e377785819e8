-- Up Migration

-- `revision` counts an event's changes. Each row carries the revision that last changed it, so a
-- device can ask for what it has missed. Keys include the event, so no row can point into another.

create table events (
  id text collate "C" primary key,
  published_by uuid not null references desktops,
  name text not null,
  date date not null,
  track text not null,
  current_moto_id text collate "C",
  last_desktop_sync timestamptz not null,
  revision int not null default 0,
  -- Tells this run of revisions from an earlier one, should the event be deleted and published again.
  edition text not null default left(gen_random_uuid()::text, 8)
) with (fillfactor = 50);
create index on events (published_by);

create table staff (
  event_id text collate "C" not null references events on delete cascade,
  user_id uuid not null references users on delete cascade,
  role text not null check (role in ('promoter', 'checkin', 'stager', 'announcer', 'scorer')),
  added_at timestamptz not null,
  primary key (user_id, event_id)
);
create index on staff (event_id, user_id);

-- Apart from `events`, which every member reads.
create table join_codes (
  event_id text collate "C" primary key references events on delete cascade,
  code text not null unique check (length(code) = 6),
  role text not null default 'checkin' check (role <> 'promoter')
);

create table promoter_codes (
  code_hash bytea primary key,
  event_id text collate "C" not null references events on delete cascade,
  expires_at timestamptz not null
);

create table classes (
  id text collate "C",
  event_id text collate "C" references events on delete cascade,
  name text not null,
  gate_capacity int not null check (gate_capacity between 1 and 40),
  withdrawn boolean not null default false,
  revision int not null,
  primary key (id, event_id)
);
create index on classes (event_id, revision);

create table racers (
  id text collate "C",
  event_id text collate "C" references events on delete cascade,
  first_name text not null,
  last_name text not null,
  number text not null check (length(number) between 1 and 4),
  hometown text not null,
  sponsors text not null,
  bike_brand text not null,
  frame_number text not null check (length(frame_number) <= 20),
  transponder_id text not null check (transponder_id ~ '^[0-9]*$'),
  notes text not null,
  transponder_read text not null,
  transponder_read_at timestamptz,
  updated_at timestamptz not null,
  updated_by text not null,
  stamps jsonb,
  revision int not null,
  primary key (id, event_id)
);
create index on racers (event_id, revision);

-- A racer's membership, apart from `racers` so that row security can keep it from most roles.
create table member_cards (
  id text collate "C",
  event_id text collate "C",
  member_number text not null,
  member_expiry date,
  scanned_name text not null,
  revision int not null,
  primary key (id, event_id),
  foreign key (id, event_id) references racers on delete cascade
);
create index on member_cards (event_id, revision);

create table entries (
  id text collate "C",
  event_id text collate "C",
  racer_id text collate "C" not null,
  class_id text collate "C" not null,
  checked_in boolean not null,
  checked_in_at timestamptz,
  membership_status text not null
    check (membership_status in ('unverified', 'valid', 'expired', 'mismatch')),
  transponder_status text not null
    check (transponder_status in ('unverified', 'verified', 'mismatch', 'notSeen')),
  withdrawn boolean not null default false,
  stamps jsonb,
  revision int not null,
  primary key (id, event_id),
  foreign key (racer_id, event_id) references racers on delete cascade,
  foreign key (class_id, event_id) references classes on delete cascade
);
create index on entries (event_id, revision);
create index on entries (racer_id);
create index on entries (event_id) where withdrawn;

create table motos (
  id text collate "C",
  event_id text collate "C",
  class_id text collate "C" not null,
  "order" int not null,
  label text not null,
  division text not null,
  status text not null check (status in ('scheduled', 'staging', 'onGate', 'racing', 'finished')),
  withdrawn boolean not null default false,
  revision int not null,
  primary key (id, event_id),
  foreign key (class_id, event_id) references classes on delete cascade
);
create index on motos (event_id, revision);
create index on motos (class_id);

create table picks (
  id text collate "C",
  event_id text collate "C",
  moto_id text collate "C" not null,
  entry_id text collate "C" not null,
  position int not null check (position > 0),
  presence text not null default 'unknown' check (presence in ('unknown', 'present', 'noShow')),
  stamps jsonb,
  revision int not null,
  primary key (id, event_id),
  unique (moto_id, entry_id),
  foreign key (moto_id, event_id) references motos on delete cascade,
  foreign key (entry_id, event_id) references entries on delete cascade
);
create index on picks (event_id, revision);
create index on picks (entry_id);

create table dropped_picks (
  id text collate "C",
  event_id text collate "C" references events on delete cascade,
  revision int not null,
  primary key (id, event_id)
);
create index on dropped_picks (event_id, revision);

create table sightings (
  id text collate "C",
  event_id text collate "C" references events on delete cascade,
  transponder_id text not null,
  seen_at timestamptz not null,
  revision int not null,
  primary key (id, event_id)
);
create index on sightings (event_id, revision);

create table results (
  id text collate "C",
  event_id text collate "C",
  moto_id text collate "C" not null,
  scorer_id uuid references users on delete set null,
  rows jsonb not null,
  status text not null check (status in ('submitted', 'accepted', 'rejected', 'superseded')),
  reason text not null default '',
  submitted_at timestamptz not null,
  revision int not null,
  primary key (id, event_id),
  foreign key (moto_id, event_id) references motos on delete cascade,
  constraint one_accepted_result exclude (moto_id with =) where (status = 'accepted') deferrable
);
create index on results (event_id, revision);
create index on results (scorer_id);

create table lost_edits (
  id text collate "C",
  event_id text collate "C",
  racer_id text collate "C" not null,
  field text not null,
  lost_value text not null,
  lost_by text not null check (lost_by in ('desktop', 'staff')),
  kept_value text not null,
  kept_by text not null check (kept_by in ('desktop', 'staff')),
  kept_at timestamptz not null,
  revision int not null,
  primary key (id, event_id),
  foreign key (racer_id, event_id) references racers on delete cascade
);
create index on lost_edits (event_id, revision);

-- Each class, racer, entry and moto as the desktop last published it, with the desktop's own id.
create table desktop_copies (
  id text collate "C" primary key,
  event_id text collate "C" not null references events on delete cascade,
  desktop_id text not null,
  "values" jsonb not null
);
create index on desktop_copies (event_id);

create table change_log (
  sequence bigint generated always as identity,
  event_id text collate "C" references events on delete cascade,
  -- Random, so that a restored database never gives out an id that a desktop has seen.
  id uuid not null default gen_random_uuid(),
  entity text not null,
  entity_id text collate "C" not null,
  field text not null,
  old_value text not null,
  new_value text not null,
  user_id uuid references users on delete set null,
  at timestamptz not null,
  applied_by_desktop boolean not null default false,
  primary key (event_id, sequence)
);
create index on change_log (event_id, sequence) where not applied_by_desktop;
create index on change_log (user_id);

-- The first answer to each queued write, which any repeat of it gets too.
create table receipts (
  user_id uuid references users on delete cascade,
  write_id uuid,
  event_id text collate "C" not null references events on delete cascade,
  answer jsonb not null,
  primary key (user_id, write_id)
);

create function iso(moment timestamptz) returns text language sql stable
  return to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
