/** A small event with a case for each rule. Ids are the desktop's own. */

const OPEN_RIDERS = [
  {
    number: '23',
    firstName: 'Jo',
    lastName: 'Smith',
    transponderId: '1234567',
    hometown: 'Millville, MN',
    bikeBrand: 'Honda',
    frameNumber: 'JH2PE07',
    sponsors: 'Mom and Dad, Dirt Works',
    notes: 'Back from a broken wrist',
  },
  {
    number: '7',
    firstName: 'José',
    lastName: 'Muñoz',
    transponderId: '2000007',
    memberNumber: '4400771',
    memberExpiry: '2025-12-31',
    bikeBrand: 'Yamaha',
  },
  {
    number: '07',
    firstName: 'Ada',
    lastName: 'Berg',
    memberNumber: '4400772',
    memberExpiry: '2025-01-31',
  },
  { number: '7X', firstName: 'Lee', lastName: "O'Neal" },
  { number: '41', firstName: 'Sam', lastName: 'Okafor' },
  { number: '52', firstName: 'Kit', lastName: 'Larsen' },
  { number: '68', firstName: 'Max', lastName: 'Dubois' },
  { number: '77', firstName: 'Noa', lastName: 'Tanaka' },
  { number: '118', firstName: 'Ivy', lastName: 'Novak' },
  { number: '905', firstName: 'Rex', lastName: 'Hale' },
];

const FULL_RIDERS = Array.from({ length: 40 }, (_, index) => ({
  number: String(200 + index),
  firstName: ['Alex', 'Blake', 'Casey', 'Drew', 'Eli'][index % 5],
  lastName: ['Finch', 'Grant', 'Hayes', 'Irwin', 'Jung', 'Keane', 'Lowe', 'Marsh'][index % 8],
}));

const ENTERED = {
  open: OPEN_RIDERS,
  vet: [OPEN_RIDERS[0], OPEN_RIDERS[4], OPEN_RIDERS[5]],
  full: FULL_RIDERS,
  women: [OPEN_RIDERS[2], OPEN_RIDERS[8]],
};

const entryIds = (classId) => ENTERED[classId].map(({ number }) => `${classId}-${number}`);

/**
 * Open A has 10 riders, Vet 30+ 3, 250 C a full gate of 40, Women 2, and Pit Bike no motos. Races 1
 * to 4 are their first motos (`open-m1`…) and 5 to 8 their second. Entries are `open-23`, racers `r23`.
 */
export function smallEvent() {
  return structuredClone({
    name: 'Summer Classic',
    date: '2025-06-14',
    track: 'Cedar Ridge MX',
    classes: Object.entries({
      open: 'Open A',
      vet: 'Vet 30+',
      full: '250 C',
      women: 'Women',
      pit: 'Pit Bike',
    }).map(([id, name]) => ({ id, name, gateCapacity: 40 })),
    racers: [...OPEN_RIDERS, ...FULL_RIDERS].map((rider) => ({ id: `r${rider.number}`, ...rider })),
    entries: Object.entries(ENTERED).flatMap(([classId, riders]) =>
      riders.map(({ number }) => ({ id: `${classId}-${number}`, racerId: `r${number}`, classId })),
    ),
    motos: [1, 2].flatMap((heat) =>
      Object.keys(ENTERED).map((classId, index) => ({
        id: `${classId}-m${heat}`,
        classId,
        order: (heat - 1) * 4 + index + 1,
        label: `Moto ${heat}`,
        picks: entryIds(classId),
      })),
    ),
  });
}

/** The small event with some rows changed, such as `{ racers: { r23: { hometown: 'Elko' } } }`. */
export function smallEventWith(patches) {
  const event = smallEvent();
  for (const [key, patch] of Object.entries(patches)) {
    if (!Array.isArray(event[key])) {
      event[key] = patch;
      continue;
    }
    for (const [id, fields] of Object.entries(patch)) {
      const row = event[key].find((each) => each.id === id);
      if (row) Object.assign(row, fields);
      else event[key].push({ id, ...fields });
    }
  }
  return event;
}
