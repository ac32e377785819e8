/** A made-up Sunday's entry list: 350 riders with 600 entries in 28 classes, one of them full. */

import { en, Faker } from '@faker-js/faker';

/** Riders enter only the classes of their own group. Each class has its number of entries. */
const GROUPS = [
  { riders: 38, classes: { '50cc 4-6': 14, '50cc 7-8': 18, '50cc Open': 20, 'E-Bike 4-8': 8 } },
  { riders: 36, classes: { '65cc 7-9': 19, '65cc 10-11': 21, '65cc Open': 24 } },
  { riders: 48, classes: { '85cc 9-11': 22, '85cc 12-15': 26, Supermini: 23, 'Mini Open': 15 } },
  { riders: 72, classes: { '250 C': 40, '450 C': 33, 'Open C': 29, Beginner: 22 } },
  { riders: 55, classes: { '250 B': 31, '450 B': 25, Schoolboy: 24, Collegeboy: 17 } },
  { riders: 28, classes: { '250 A': 18, '450 A': 16, 'Open Pro': 15 } },
  { riders: 61, classes: { 'Vet 30+': 32, 'Senior 40+': 30, 'Masters 50+': 21, 'Two-Stroke': 25 } },
  { riders: 12, classes: { Women: 7, 'Girls 11-16': 5 }, sex: 'female' as const },
];

const BIKES = ['KTM', 'Yamaha', 'Honda', 'Kawasaki', 'Husqvarna', 'GasGas', 'Suzuki'];
const STATES = ['MN', 'MN', 'MN', 'WI', 'IA', 'SD', 'ND'];
const TRADES = [
  'Powersports',
  'Excavating',
  'Suspension',
  'Roofing',
  'Graphics',
  'Auto Body',
  'Farms',
];
const NOTES = [
  'Leads the series by four points',
  'First race in this class',
  'Back from a broken collarbone',
  'Birthday today',
  'Third generation to race here',
];

export function sampleEntries(year: number) {
  const faker = new Faker({ locale: en, seed: 23 });
  const { arrayElement, maybe, multiple } = faker.helpers;
  let transponder = 4_100_000;

  function rider(sex?: 'female') {
    transponder += faker.number.int({ min: 1, max: 9000 });
    const isMember = faker.datatype.boolean(0.8);
    const expiry = faker.datatype.boolean(0.02) ? `${year - 1}-10-31` : `${year}-12-31`;
    return {
      'No.': `${faker.number.int({ min: 1, max: 999 })}${maybe(() => 'X', { probability: 0.04 }) ?? ''}`,
      'First Name': faker.person.firstName(
        sex ?? maybe(() => 'male' as const, { probability: 0.85 }),
      ),
      'Last Name': faker.person.lastName(),
      Hometown: `${faker.location.city()}, ${arrayElement(STATES)}`,
      Bike: arrayElement(BIKES),
      'Frame Number': faker.vehicle.vin(),
      Sponsors: multiple(() => `${faker.person.lastName()} ${arrayElement(TRADES)}`, {
        count: { min: 0, max: 4 },
      }).join(', '),
      Transponder: String(transponder),
      'Member Number': isMember
        ? faker.string.numeric({ length: 7, allowLeadingZeros: false })
        : '',
      Expires: isMember ? expiry : '',
      Notes: maybe(() => arrayElement(NOTES), { probability: 0.12 }) ?? '',
    };
  }

  return GROUPS.flatMap((group) => {
    const waiting = multiple(() => rider(group.sex), { count: group.riders });
    return Object.entries(group.classes).flatMap(([name, entries]) => {
      const entered = waiting.splice(0, entries);
      waiting.push(...entered);
      return entered.map((each) => ({ Class: name, ...each }));
    });
  });
}
