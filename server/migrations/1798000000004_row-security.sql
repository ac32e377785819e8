-- Up Migration

-- Policies decide whose rows an actor can reach. Which fields a role may change is decided by the
-- trigger `guard_row`. Each `(select …)` makes its function run once a statement, not once a row.
-- `is true` keeps the planner from finding rows by the policy, through all of the actor's events.

do $$
declare
  member constant text := '(event_id = any ((select events_allowing())::text[])) is true';
  able constant text := '(event_id = any ((select events_allowing(%L))::text[])) is true';
  rule record;
begin
  for rule in
    select * from (values
      ('classes', 'select, insert, update', member, null),
      ('racers', 'select, insert, update', member, null),
      ('member_cards', 'select, insert, update', format(able, 'seeCards'), null),
      ('entries', 'select, insert, update', member, null),
      ('motos', 'select, insert, update', member, null),
      ('picks', 'select, insert, update, delete', member, null),
      ('dropped_picks', 'select', member, null),
      ('sightings', 'select, insert, update', member, null),
      ('results', 'select, insert, update', member,
        member || $check$ and (acting_user() is null or (scorer_id = acting_user() and status = 'submitted'))$check$),
      ('lost_edits', 'select, insert',
        member || ' and (' || format(able, 'seeCards')
          || $using$ or field not in (select field from field_rules where table_name = 'member_cards' and field is not null))$using$,
        null),
      ('desktop_copies', 'select, insert, update', format(able, 'publish'), null),
      ('change_log', 'select, update (applied_by_desktop)', format(able, 'oversee'), format(able, 'publish')),
      ('join_codes', 'select, insert, update (code, role)', format(able, 'oversee'), null),
      ('promoter_codes', 'insert', format(able, 'publish'), null),
      ('staff', 'select, update (role), delete',
        'user_id = acting_user() or ' || format(able, 'manageStaff'), format(able, 'manageStaff')),
      ('receipts', 'select, insert', 'user_id = acting_user()', null),
      ('events', 'select, insert, update (name, date, track, current_moto_id, last_desktop_sync)',
        'published_by = acting_desktop() or (id = any ((select events_allowing())::text[])) is true',
        'published_by = acting_desktop()')
    ) as rules (table_name, privileges, reach, outcome)
  loop
    execute format('alter table %I enable row level security', rule.table_name);
    execute format('grant %s on %I to gatehand_race', rule.privileges, rule.table_name);
    execute format('create policy race on %I to gatehand_race using (%s) with check (%s)',
      rule.table_name, rule.reach, coalesce(rule.outcome, rule.reach));
  end loop;
end $$;

grant select on abilities, field_rules to gatehand_race;

grant select, insert, update, delete on users, sessions, sign_in_codes, attempts, desktops to gatehand_door;
grant select on join_codes to gatehand_door;
grant select, delete on promoter_codes to gatehand_door;
grant select, insert, update (role) on staff to gatehand_door;
create policy door on join_codes to gatehand_door using (true);
create policy door on promoter_codes to gatehand_door using (true);
create policy door on staff to gatehand_door using (true);

revoke execute on function
  live_session, act_as_desktop, role_in, events_allowing, display_name_of, code_is_free,
  lock_event
from public;
grant execute on function
  live_session, act_as_desktop, role_in, events_allowing, display_name_of, code_is_free,
  lock_event
to gatehand_race;
grant execute on function live_session to gatehand_door;
