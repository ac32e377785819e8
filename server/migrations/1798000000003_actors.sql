-- Up Migration

-- Requests never run as the connecting user, who may be a superuser or the owner and so exempt
-- from row security. `gatehand_race` sees events as the named actor may. `gatehand_door` signs
-- people in and joins them to events, and sees no racer.
do $$
declare
  restricted text;
begin
  foreach restricted in array array['gatehand_race', 'gatehand_door'] loop
    -- Roles belong to the whole cluster, so another database may be doing this right now.
    begin
      if to_regrole(restricted) is null then
        execute format('create role %I nologin', restricted);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      execute format('grant %I to current_user', restricted);
    exception when unique_violation or insufficient_privilege then
      if not pg_has_role(restricted, 'member') then raise; end if;
    end;
  end loop;
end $$;

-- The server fills these two from domain/permissions.ts each time it starts.
create table abilities (
  ability text,
  role text,
  primary key (ability, role)
);

create table field_rules (
  table_name text collate "C",
  -- A column's name, 'insert' or 'delete'.
  action text collate "C",
  roles text[] not null,
  -- What the change log calls this, and the column whose values it records. Null if not logged.
  entity text,
  field text,
  logged_column text,
  primary key (table_name, action)
);

create function acting_user() returns uuid language sql stable
  return nullif(current_setting('gatehand.user_id', true), '')::uuid;

create function acting_desktop() returns uuid language sql stable
  return nullif(current_setting('gatehand.desktop_id', true), '')::uuid;

-- Raises an error that the server passes on as the refusal of that code.
create function refuse(code text, message text) returns void language plpgsql as $$
begin
  raise exception using errcode = 'GH000', detail = code, message = message;
end $$;

-- Null when the session has ended.
create function live_session(hash bytea, moment timestamptz) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  renewed constant timestamptz := moment + interval '720 hours';
  holder uuid;
  due boolean;
begin
  -- Renewed once an hour at most, so that a poll writes nothing, and never by waiting for a lock.
  select user_id, expires_at < renewed - interval '1 hour' into holder, due
  from sessions where token_hash = hash and expires_at > moment;
  if due then
    update sessions set expires_at = renewed
    where token_hash = (select token_hash from sessions where token_hash = hash for no key update skip locked);
  end if;
  return holder;
end $$;

create function session_holder(hash bytea, moment timestamptz) returns uuid language plpgsql as $$
declare
  holder constant uuid := live_session(hash, moment);
begin
  if holder is null then
    perform refuse('signed_out', 'Your session has ended. Sign in again.');
  end if;
  return holder;
end $$;

-- Names the actor until the transaction ends. It fails closed on a connection that isn't restricted.
create function name_actor(setting text, actor uuid) returns uuid language plpgsql as $$
begin
  if current_setting('role') <> 'gatehand_race' then
    raise exception 'An actor can be named only under the role gatehand_race';
  end if;
  return set_config(setting, actor::text, true);
end $$;

create function act_as_user(hash bytea, moment timestamptz) returns uuid language sql
  return name_actor('gatehand.user_id', session_holder(hash, moment));

create function act_as_desktop(hash bytea) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  desktop uuid := (select id from desktops where key_hash = hash);
begin
  if desktop is null then
    perform refuse('signed_out', 'This server does not know that desktop key.');
  end if;
  return name_actor('gatehand.desktop_id', desktop);
end $$;

-- The actor's role in an event: one of the five, 'desktop', or null.
create function role_in(event text) returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  if acting_user() is not null then
    return (select role from staff where user_id = acting_user() and event_id = event);
  end if;
  return (select 'desktop' from events where id = event and published_by = acting_desktop());
end $$;

-- The events in which the actor has an ability or, given none, any role.
create function events_allowing(wanted text default null) returns text[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  if acting_user() is null then
    return array(
      select id from events
      where published_by = acting_desktop()
        and (wanted is null or exists (select from abilities where (ability, role) = (wanted, 'desktop')))
      -- Policies search this list for each row, so the event in hand goes first.
      order by last_desktop_sync desc);
  elsif wanted is null then
    return array(select event_id from staff where user_id = acting_user());
  end if;
  return array(
    select event_id from staff join abilities using (role)
    where user_id = acting_user() and ability = wanted);
end $$;

-- Staff see each other's names and never each other's email addresses.
create function display_name_of(person uuid) returns text
language sql stable security definer set search_path = public, pg_temp
  return (select display_name from users where id = person);

create function code_is_free(candidate text) returns boolean
language sql stable security definer set search_path = public, pg_temp
  return not exists (select from join_codes where code = candidate)
    and not exists (select from promoter_codes where code_hash = sha256(convert_to(candidate, 'UTF8')));

-- Queues the caller behind the event's other writers, then gives the role that they hold by then.
create function lock_event(event text) returns text
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from events where id = event for no key update;
  return role_in(event);
end $$;

-- Changes when the database is restarted or restored, after which a revision number may mean
-- something else than it did.
create function lineage() returns text language sql stable
  return left(md5(extract(epoch from pg_postmaster_start_time())::text || pg_relation_filepath('events')), 8);

-- One round trip for many polls: a row for each, in order, read as that poll's own user.
create function glance_at_events(hashes text[], event_ids text[], moment timestamptz)
returns table ("signedIn" boolean, role text, revision int, lineage text, "lastDesktopSync" text)
language plpgsql as $$
declare
  database_lineage constant text := lineage();
  actor uuid;
begin
  for poll in 1 .. cardinality(hashes) loop
    actor := live_session(decode(hashes[poll], 'hex'), moment);
    "signedIn" := actor is not null;
    if "signedIn" then actor := name_actor('gatehand.user_id', actor); end if;
    select staff.role, events.revision, database_lineage || edition, iso(last_desktop_sync)
    into role, revision, lineage, "lastDesktopSync"
    from staff join events on events.id = staff.event_id
    where staff.user_id = actor and staff.event_id = event_ids[poll];
    return next;
  end loop;
end $$;
