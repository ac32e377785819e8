-- Up Migration

-- Raises the event's revision once a transaction. The update holds the event's lock until commit,
-- so revisions become visible in order and a reader can miss none.
create function next_revision(event text) returns int language plpgsql as $$
declare
  raised text := current_setting('gatehand.raised', true);
begin
  if split_part(raised, ' ', 1) is distinct from event then
    update events set revision = revision + 1 where id = event
    returning set_config('gatehand.raised', id || ' ' || revision, true) into raised;
  end if;
  return split_part(raised, ' ', 2);
end $$;

-- Checks each changed field against the actor's role, logs it, and marks the row for devices.
-- With no actor named, only the owner and foreign keys get this far.
create function guard_row() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  event constant text := coalesce(new.event_id, old.event_id);
  named constant boolean := coalesce(acting_user(), acting_desktop()) is not null;
  -- Row security confines a desktop to its own events, so its bulk writes need no look-up.
  actor_role constant text := case when acting_user() is null then 'desktop' else role_in(event) end;
  was jsonb;
  becomes jsonb;
  allowed text[] := '{}';
  rule record;
begin
  if tg_op = 'UPDATE' or acting_user() is not null then
    was := to_jsonb(old);
    becomes := to_jsonb(new);
    if was = becomes then return null; end if;
  end if;

  for rule in
    select * from field_rules
    where table_name = tg_table_name and (actor_role = any (roles) or not named)
      and (action = lower(tg_op) or was -> action <> becomes -> action)
  loop
    allowed := allowed || rule.action;
    if rule.field is not null and acting_user() is not null then
      insert into change_log (event_id, entity, entity_id, field, old_value, new_value, user_id, at)
      values (
        event, rule.entity, coalesce(new.id, old.id), rule.field,
        coalesce(was ->> rule.logged_column, ''), coalesce(becomes ->> rule.logged_column, ''),
        acting_user(),
        coalesce(nullif(current_setting('gatehand.made_at', true), '')::timestamptz, now()));
    end if;
  end loop;
  if named and (allowed = '{}' or was - allowed <> becomes - allowed) then
    raise insufficient_privilege using message = format('%s may not make that change to %s', actor_role, tg_table_name);
  end if;

  if tg_op = 'DELETE' then
    -- Nothing is recorded when the event itself is being deleted.
    insert into dropped_picks select old.id, id, next_revision(id) from events where id = event
    on conflict (id, event_id) do update set revision = excluded.revision;
    return old;
  end if;
  new.revision := next_revision(event);
  return new;
end $$;

do $$
declare
  guarded text;
begin
  foreach guarded in array array[
    'classes', 'racers', 'member_cards', 'entries', 'motos', 'sightings', 'results', 'lost_edits'
  ] loop
    execute format(
      'create trigger guard_row before insert or update on %I for each row execute function guard_row()',
      guarded);
  end loop;
end $$;
create trigger guard_row before insert or update or delete on picks
  for each row execute function guard_row();

create function revise_event() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  return new;
end $$;
create trigger revise_event before update of name, date, track, current_moto_id on events
  for each row execute function revise_event();

-- Staff add and drop picks only as a transfer does. Triggers fire in name order, so `guard_row`
-- has locked the event by now and two transfers can't both count the same open gate.
create function guard_transfer_pick() returns trigger language plpgsql as $$
declare
  pick constant picks := coalesce(new, old);
  gate record;
begin
  select motos.class_id = entries.class_id as in_class, motos.status, classes.gate_capacity into gate
  from motos join classes on classes.id = motos.class_id, entries
  where motos.id = pick.moto_id and entries.id = pick.entry_id;

  if gate.status in ('racing', 'finished') or gate.in_class <> (tg_op = 'INSERT') then
    raise insufficient_privilege using message = 'Staff change line-ups only by transfer';
  end if;
  if tg_op = 'DELETE' then return old; end if;

  if new.presence <> 'unknown' or exists (select from picks where moto_id = new.moto_id and position >= new.position) then
    raise insufficient_privilege using message = 'A transferred rider picks last, unmarked';
  end if;
  if new.event_id <> all (events_allowing('overfillGate')) and gate.gate_capacity <= (
    select count(*) from picks join entries on entries.id = picks.entry_id
    where picks.moto_id = new.moto_id and not entries.withdrawn
  ) then
    perform refuse('gate_full', 'That gate is at capacity. Only a promoter can override that.');
  end if;
  return new;
end $$;
create trigger guard_transfer_pick before insert or delete on picks
  for each row when (acting_user() is not null) execute function guard_transfer_pick();

create function guard_transfer_class() returns trigger language plpgsql as $$
begin
  if exists (select from entries where racer_id = new.racer_id and class_id = new.class_id and not withdrawn) then
    perform refuse('conflict', 'This racer is already entered in that class.');
  end if;
  return new;
end $$;
create trigger guard_transfer_class before update of class_id on entries
  for each row when (old.class_id <> new.class_id and acting_user() is not null)
  execute function guard_transfer_class();

-- Deleting an account names no actor, and so is always possible.
create function keep_a_promoter() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform lock_event(old.event_id);
  if not exists (select from staff where event_id = old.event_id and role = 'promoter') then
    perform refuse('last_promoter', 'An event needs a promoter. Make someone else a promoter first.');
  end if;
  return null;
end $$;
create trigger keep_a_promoter after update or delete on staff
  for each row when (old.role = 'promoter' and acting_user() is not null)
  execute function keep_a_promoter();
