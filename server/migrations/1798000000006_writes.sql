-- Up Migration

-- The two halves of any number of queued writes, between which the server runs the domain's rules.
-- Each write is read and saved as its own user. The server installs `needs_of` and `save_changes`.

-- Locks the event of a write's target. Someone who is not on its staff learns only its id, and
-- someone who won't wait finds no event while another holds it.
create function lock_event_of(target text, wait boolean, out event json, out role text)
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target_event text;
  locked record;
begin
  -- A pick's id begins with its moto's.
  select event_id into target_event from desktop_copies where id = split_part(target, '.', 1);
  if wait then perform lock_event(target_event); end if;
  select id, name, date, track, current_moto_id as "currentMotoId" into locked
  from events where id = target_event for no key update skip locked;
  if not found then return; end if;
  role := role_in(locked.id);
  event := case when role is null then json_build_object('id', locked.id) else to_json(locked) end;
end $$;
revoke execute on function lock_event_of from public;
grant execute on function lock_event_of to gatehand_race;

-- Returns one row per write. The row is all null if the write's session has ended.
create function begin_writes(writes jsonb, wait boolean)
returns table ("userId" uuid, role text, event json, answer jsonb, rows json) language plpgsql as $$
declare
  write jsonb;
  locked record;
begin
  -- Without `wait`, the transaction may lock several events, so no row lock may block it for long.
  if not wait then set local lock_timeout = '100ms'; end if;
  for write_index in 0 .. jsonb_array_length(writes) - 1 loop
    write := writes -> write_index;
    "userId" := live_session(decode(write ->> 'hash', 'hex'), (write ->> 'now')::timestamptz);
    if "userId" is null then
      return query select null::uuid, null::text, null::json, null::jsonb, null::json;
      continue;
    end if;
    "userId" := name_actor('gatehand.user_id', "userId");
    locked := lock_event_of(write ->> 'targetId', wait);
    role := locked.role;
    event := locked.event;
    select receipts.answer into answer from receipts
    where user_id = "userId" and write_id = (write ->> 'id')::uuid;
    rows := needs_of(write ->> 'targetId', write ->> 'detail', write ->> 'kind');
    return next;
  end loop;
end $$;

-- Saves each write's changes and its receipt, and gives the answers in order.
create function finish_writes(writes jsonb) returns table (answer jsonb) language plpgsql as $$
declare
  write record;
  named text;
begin
  for write in
    select * from jsonb_to_recordset(writes)
      as given (id uuid, "userId" uuid, at text, "eventId" text, changes jsonb, verdict jsonb)
  loop
    named := name_actor('gatehand.user_id', write."userId") || set_config('gatehand.made_at', write.at, true);
    perform save_changes(write."eventId", write.changes);
    insert into receipts (user_id, write_id, event_id, answer)
    values (write."userId", write.id, write."eventId",
      write.verdict || jsonb_build_object('revision', (select revision from events where id = write."eventId")))
    returning receipts.answer into answer;
    return next;
  end loop;
end $$;
