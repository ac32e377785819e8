import { beforeAll, expect, test } from 'vitest';
import { ROLES } from '../../domain/records';
import { asEachDatabaseUser } from '../support/databaseUsers';
import { isAllowed, tryAs } from '../support/directSql';

const DESK = ['promoter', 'checkin'];
const NOBODY = [];

let track, event;
const crew = {};

const set = (table, assignment) => () =>
  `update ${table} set ${assignment} where event_id = '${event.eventId}'`;
const read = (table) => () => `select from ${table} where event_id = '${event.eventId}'`;
const wipe = (table) => () => `delete from ${table} where event_id = '${event.eventId}'`;

function transferTo(raceClass, position) {
  return () => {
    const [entry, moto] = [event.idOf('entries', 'open-7'), event.idOf('motos', `${raceClass}-m1`)];
    return [
      `update entries set class_id = '${event.idOf('classes', raceClass)}' where id = '${entry}'`,
      `insert into picks (id, event_id, moto_id, entry_id, position)
       values ('${moto}.${entry}', '${event.eventId}', '${moto}', '${entry}', ${position})`,
    ];
  };
}

const submit = (status) => () => `
  insert into results (id, event_id, moto_id, scorer_id, rows, status, submitted_at)
  values ('r', '${event.eventId}', '${event.idOf('motos', 'vet-m1')}', acting_user(), '[]', '${status}', now())`;

const MATRIX = [
  ['check in', DESK, set('entries', 'checked_in = true')],
  ['set a membership status', DESK, set('entries', "membership_status = 'valid'")],
  ['set a transponder status', DESK, set('entries', "transponder_status = 'verified'")],
  ...['first_name', 'last_name', 'number', 'hometown', 'sponsors', 'transponder_id', 'notes'].map(
    (column) => [`change ${column}`, DESK, set('racers', `${column} = '9'`)],
  ),
  ['change a member number', DESK, set('member_cards', "member_number = '9'")],
  [
    'change the bike',
    [...DESK, 'stager'],
    set('racers', "bike_brand = 'KTM', frame_number = 'VBK'"),
  ],
  ['set presence', ['promoter', 'stager'], set('picks', "presence = 'present'")],
  ['transfer to an open gate', DESK, transferTo('vet', 4)],
  ['transfer to the front of a gate', NOBODY, transferTo('vet', 1)],
  ['seat a 41st rider', ['promoter'], transferTo('full', 41)],
  ['submit a result', ['promoter', 'scorer'], submit('submitted')],
  ['submit a result as accepted', NOBODY, submit('accepted')],
  ['accept a result', NOBODY, set('results', "status = 'accepted'")],
  ['rewrite a result', NOBODY, set('results', "rows = '[]'")],
  ['reorder picks', NOBODY, set('picks', 'position = position + 1')],
  ['drop picks', NOBODY, wipe('picks')],
  ['delete entries', NOBODY, wipe('entries')],
  ['withdraw an entry', NOBODY, set('entries', 'withdrawn = true')],
  ["set a moto's status", NOBODY, set('motos', "status = 'racing'")],
  ['resize a gate', NOBODY, set('classes', 'gate_capacity = 9')],
  ['change a sighting', NOBODY, set('sightings', "seen_at = '2020-01-01'")],
  [
    'rename the event',
    NOBODY,
    () => `update events set name = 'Mine' where id = '${event.eventId}'`,
  ],
  ['mark the log applied', NOBODY, set('change_log', 'applied_by_desktop = true')],
  ['erase the log', NOBODY, wipe('change_log')],
  ['promote', ['promoter'], set('staff', "role = 'promoter'")],
  ['change the join code', ['promoter'], set('join_codes', "code = 'AAAAAA'")],
  ...['classes', 'racers', 'entries', 'motos', 'picks', 'sightings', 'staff'].map((table) => [
    `read ${table}`,
    ROLES,
    read(table),
  ]),
  ['read results', ROLES, read('results')],
  ['read dropped picks', ROLES, read('dropped_picks')],
  ['read a conflict notice about a member number', DESK, read('lost_edits')],
  ['read the event', ROLES, () => `select from events where id = '${event.eventId}'`],
  ['read member cards', DESK, read('member_cards')],
  ['read the join code', ['promoter'], read('join_codes')],
  [
    "read the desk's receipt",
    ['checkin'],
    () => `select from receipts where user_id = '${crew.checkin.user.id}'`,
  ],
  ['erase a receipt', NOBODY, wipe('receipts')],
  [
    'add themselves to the staff',
    NOBODY,
    () => `insert into staff values ('${event.eventId}', acting_user(), 'promoter', now())`,
  ],
  [
    "make a promoter's code",
    NOBODY,
    () => `insert into promoter_codes values ('x', '${event.eventId}', now())`,
  ],
  ['rewrite the rules', NOBODY, () => "update field_rules set roles = '{announcer}'"],
  ['read the log', ['promoter'], read('change_log')],
  ["read the desktop's copies", NOBODY, read('desktop_copies')],
  ...['users', 'sessions', 'sign_in_codes', 'desktops', 'attempts'].map((table) => [
    `read ${table}`,
    NOBODY,
    () => `select from ${table}`,
  ]),
];

/** A read is only shown to be denied if its table has a row. */
async function populateRemainingTables() {
  const { write, client } = crew.promoter;
  const { idOf } = event;
  // Populates dropped_picks, results, lost_edits and sign_in_codes, in that order.
  await write('transferClass', idOf('entries', 'women-07'), { classId: idOf('classes', 'pit') });
  await write('submitResult', idOf('motos', 'women-m1'), {
    rows: [{ entryId: idOf('entries', 'women-118'), place: 1, flag: 'finished' }],
  });
  await write('editRacer', idOf('racers', 'r7'), {
    fields: { memberNumber: '5500001' },
    seen: { memberNumber: 'outdated' },
  });
  await client.requestCode('pending@example.com');
}

asEachDatabaseUser((world) => {
  beforeAll(async () => {
    track = world.track;
    event = await track.publish();
    for (const role of ROLES) crew[role] = await event.hire(role);
    crew.outsider = await (await track.publish()).hire('promoter');
    crew.anonymous = undefined;
    crew.removed = await event.hire('promoter');
    await crew.promoter.client.removeMember(event.eventId, crew.removed.user.id);
    crew.otherDesktop = { key: (await track.publish()).key };
    await crew.checkin.write('checkIn', event.idOf('entries', 'open-7'), { checkedIn: true });
    await populateRemainingTables();
    await event.desktop.reportSightings([
      { transponderId: '1', seenAt: track.now().toISOString() },
    ]);
  });

  test.each(MATRIX)('who can %s: %j', async (_what, expected, sql) => {
    const allowed = [];
    for (const [who, member] of Object.entries(crew)) {
      if (await isAllowed(track, member, ...[sql()].flat())) allowed.push(who);
    }
    expect(allowed).toEqual(expected);
  });

  test('a direct write is logged field by field', async () => {
    const { rows } = await tryAs(
      track,
      crew.promoter,
      `update racers set bike_brand = 'KTM', notes = '' where id = '${event.idOf('racers', 'r23')}'`,
      `select field, new_value, user_id from change_log
       where entity_id = '${event.idOf('racers', 'r23')}' order by field`,
    );
    expect(rows).toEqual([
      { field: 'bikeBrand', new_value: 'KTM', user_id: crew.promoter.user.id },
      { field: 'notes', new_value: '', user_id: crew.promoter.user.id },
    ]);
  });

  test.each(['events', 'racers', 'member_cards', 'entries', 'change_log', 'receipts'])(
    'the sign-in role gatehand_door cannot read %s',
    async (table) => {
      const statements = ['set local role gatehand_door', `select from ${table}`];
      expect(await isAllowed(track, crew.promoter, ...statements)).toBe(false);
    },
  );

  test('every table that names an event has row security', async () => {
    const tables = await track.sql(
      `select relname, relrowsecurity from pg_class join pg_attribute on attrelid = pg_class.oid
     where relkind = 'r' and attname = 'event_id'`,
    );
    expect(tables.length).toBeGreaterThan(10);
    expect(tables.filter((table) => !table.relrowsecurity)).toEqual([]);
  });
});
