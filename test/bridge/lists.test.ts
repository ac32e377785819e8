import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { understand } from '../../bridge/commands/read';
import { readSaved } from '../../bridge/folder/readSaved';
import { splitName } from '../../bridge/lists/riderNames';
import { problemLine } from '../../bridge/sheets/problems';
import { BLANK_DETAILS } from '../../domain/fields';
import { eventFolder } from './support/eventFolder';

function read(content, habits = {}) {
  const { text } = readSaved(eventFolder({ 'Open.csv': content }).at('Open.csv'));
  const { entries, problems } = understand('Open.csv', text, { columns: {}, ...habits });
  return { entries, problems: problems.map(problemLine) };
}

describe('one list, however it is saved', () => {
  const FIELDS = [
    'number',
    'className',
    'firstName',
    'lastName',
    'hometown',
    'transponderId',
    'memberNumber',
    'memberExpiry',
  ];
  const HEADER = [
    'No',
    'Class',
    'First Name',
    'Last Name',
    'Hometown',
    'Transponder',
    'Member Number',
    'Expires',
  ];
  const ROWS = [
    ['23', '250 B', 'Mary Jo', 'Smith', 'Millville, MN', '1234567', '4400771', '2025-12-31'],
    ['07', '250 B', 'José', 'Muñoz', 'Española, NM', '2000007', '4400772', '2025-03-04'],
    ['515a', 'Vet 30+', 'René', 'van der Berg', 'Montréal, QC', '3456789', '4400773', '2026-01-15'],
  ];
  const ENTRIES = ROWS.map((row) => ({
    ...BLANK_DETAILS,
    ...Object.fromEntries(FIELDS.map((field, index) => [field, row[index]])),
  }));

  const csv = (rows = [HEADER, ...ROWS], options) =>
    `${Papa.unparse(rows, { newline: '\n', ...options })}\n`;
  const reshaped = (header, cellsOf) => csv([header, ...ROWS.map(cellsOf)]);
  const dated = (spelling) => csv().replace(/(\d{4})-(\d\d)-(\d\d)/g, spelling);
  const datedIn = (locale, dateStyle) =>
    dated(
      (date) => `"${new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' })}"`,
    );
  const named = (spelling) =>
    reshaped(HEADER.toSpliced(2, 2, 'Rider'), (row) =>
      row.toSpliced(2, 2, spelling(row[2], row[3])),
    );

  test.each(
    Object.entries({
      'with commas': csv(),
      'with semicolons': csv(undefined, { delimiter: ';' }),
      'with tabs': csv(undefined, { delimiter: '\t' }),
      'with a space after each comma': csv(undefined, { delimiter: ', ' }),
      'with a BOM and every cell quoted': `\ufeff${csv(undefined, { quotes: true })}`,
      'with mixed line ends and none at the end': csv()
        .replace('\n', '\r\n')
        .replace('31\n', '31\r')
        .trimEnd(),
      'in Windows-1252': iconv.encode(csv(), 'windows-1252'),
      'in UTF-16': iconv.encode(csv(undefined, { delimiter: '\t' }), 'utf-16le', { addBOM: true }),
      'with accents as separate characters': csv().normalize('NFD'),
      'with no-break spaces': csv().replaceAll(' ', '\u00a0'),
      'under titles': `sep=;\nSunday Series, Round 6, Cedar Ridge\nName;Entries\n\n${csv(undefined, { delimiter: ';' })}`,
      'with blank rows': csv().replaceAll('\n', '\n\n,,,,\n  \n'),
      'with the header on each page': csv([
        HEADER,
        ROWS[0],
        HEADER.toReversed(),
        ...ROWS.slice(1).map((row) => row.toReversed()),
      ]),
      'with headers in capitals': csv([HEADER.map((cell) => cell.toUpperCase()), ...ROWS]),
      'with everyday headers': csv([
        [
          'Plate #',
          'Category',
          'given_name',
          'Surname',
          'Location',
          'Tx ID',
          'AMA #',
          'AMA Exp. Date',
        ],
        ...ROWS,
      ]),
      'from a web form': csv([
        [
          'Bike Number',
          'Division',
          'Name (First)',
          'Name (Last)',
          'City/State',
          'Transponder # (if any)',
          'Member ID',
          'Expiry (YYYY-MM-DD)',
        ],
        ...ROWS,
      ]),
      'with city and state apart': reshaped(HEADER.toSpliced(4, 1, 'City', 'State'), (row) =>
        row.toSpliced(4, 1, ...row[4].split(', ')),
      ),
      'with one name column': named((first, last) => `${first} ${last}`),
      'with Last, First': named((first, last) => `${last}, ${first}`),
      'with # before the plates': reshaped(HEADER, (row) => row.with(0, `#${row[0]}`)),
      'with numbers formatted by a spreadsheet': reshaped(HEADER, (row) =>
        row.with(5, `${row[5]}.0`).with(6, Number(row[6]).toLocaleString('en-US')),
      ),
      'month first': dated('$2/$3/$1'),
      'day first': dated('$3.$2.$1'),
      'with short years': datedIn('en-US', 'short'),
      'with months in words': datedIn('en-GB', 'medium'),
      'with weekdays': datedIn('en-US', 'full'),
      'with times': dated('$&T00:00:00'),
      'with serial dates': dated((date) => Date.parse(date) / 86_400_000 + 25_569),
    }),
  )('%s', (_way, content) => {
    expect(read(content)).toEqual({ entries: ENTRIES, problems: [] });
  });
});

describe('the shapes of scoring programs', () => {
  test('Orbits competitors, with the Additional columns that the club assigned', () => {
    const list = `No,Class,FirstName,LastName,CarRegistration,DriverRegistration,Transponder1,Transponder2,Additional1,Additional2
23X,250 B,Jo,Smith,0a1b2c3d,4e5f6a7b,0123456,7654321,Honda,Blue\n`;
    expect(read(list, { columns: { Additional1: 'bikeBrand' } }).entries).toEqual([
      {
        ...BLANK_DETAILS,
        number: '23X',
        className: '250 B',
        firstName: 'Jo',
        lastName: 'Smith',
        transponderId: '0123456',
        bikeBrand: 'Honda',
      },
    ]);
  });

  test('Orbits results', () => {
    const list = `\ufeff"Pos","PIC","No.","Name","Class","Laps","Total Tm","Make/Model","Sponsor","Member Num"
"1","1","00","JO SMITH","250 B","5","10:01.2","KTM 250","Dirt Works","4400771"\n`;
    expect(read(list).entries).toMatchObject([
      {
        number: '00',
        firstName: 'JO',
        lastName: 'SMITH',
        className: '250 B',
        bikeBrand: 'KTM 250',
        sponsors: 'Dirt Works',
        memberNumber: '4400771',
      },
    ]);
  });

  test("a series sheet, whose class is the file's name", () => {
    const list =
      'POS.,#,RIDER,HOMETOWN,BIKE,TEAM/SPONSORS\n1,18,Jo Smith,"Elko, MN",Honda,"Dirt Works/\nMom\n"\n';
    expect(read(list).entries).toMatchObject([
      { number: '18', className: 'Open', sponsors: 'Dirt Works/ Mom' },
    ]);
  });

  test('one row a rider, with a plate and a transponder for each class', () => {
    const list = `Fill in one row for each rider.\nLeave unused classes empty.\n
Family Name,Given Name,Licence Number,Licence Expiry,Class Name 1,Class Plate 1,Class Transponder 1,Class Name 2,Class Plate 2,Class Transponder 2
Smith,Jo,771,31/12/2025,MX1,23,111,Vets,23X,222
Berg,Ada,772,03/04/2025,MX2,7,333,,,\n`;
    expect(read(list)).toMatchObject({
      entries: [
        { className: 'MX1', number: '23', transponderId: '111', memberNumber: '771' },
        { className: 'Vets', number: '23X', transponderId: '222', lastName: 'Smith' },
        { className: 'MX2', number: '7', memberExpiry: '2025-04-03' },
      ],
      problems: [],
    });
  });

  test('one row a rider, with one plate for all classes', () => {
    const { entries } = read('No,Name,Class,Class 2,Class 3\n23,Jo Smith,MX1,,Vets\n');
    expect(entries.map(({ number, className }) => `${number} ${className}`)).toEqual([
      '23 MX1',
      '23 Vets',
    ]);
  });
});

test.each([
  ['Jo Smith Jr.', 'Jo', 'Smith Jr.'],
  ['Jo Smith, III', 'Jo', 'Smith III'],
  ['Smith, Jr., Jo', 'Jo', 'Smith Jr.'],
  ['Ana de la Cruz', 'Ana', 'de la Cruz'],
  ['Van Martin', 'Van', 'Martin'],
  ['DE WOLF Kay', 'Kay', 'DE WOLF'],
  ['RJ Hale', 'RJ', 'Hale'],
  ['JESS McCOY', 'JESS', 'McCOY'],
  ['Smith', '', 'Smith'],
])('%s is %s and %s', (whole, firstName, lastName) => {
  expect(splitName(whole)).toEqual({ firstName, lastName });
});

test('rows with one name and number are one rider, unless the transponder or the frame differs', () => {
  const { entries, problems } = read(`No,Name,Class,Bike,Transponder,Frame,Hometown
23,Jo Smith,A,Honda,111,,
23,JO SMITH,B,KTM,0111,F1,Elko
23,Jo Smith,A,honda,111,,
23,Jo Smith,C,Beta,222,,
23,Jo Smith,D,Sherco,111,F2,\n`);
  expect(
    entries.map(({ className, bikeBrand, hometown }) => [className, bikeBrand, hometown]),
  ).toEqual([
    ['A', 'Honda / KTM', 'Elko'],
    ['B', 'Honda / KTM', 'Elko'],
    ['C', 'Beta', ''],
    ['D', 'Sherco', ''],
  ]);
  expect(problems).toEqual(['Open.csv, row 4: #23 Jo Smith is already in A, and counts once.']);
});

test('a bad optional cell is named and costs only itself, and a row that gives no rider is named too', () => {
  const { entries, problems } = read(`Entries\n\nNo,Name,Transponder,AMA #,Expires
1,Jo Smith,12345678,4.40077E+06,soon
2,Ada Berg,#REF!,pending,n/a
12345,Rex Hale,,,
,Total: 3,,,\n`);
  expect(entries).toMatchObject(
    ['1', '2'].map((number) => ({
      number,
      transponderId: '',
      memberNumber: '',
      memberExpiry: null,
    })),
  );
  expect(problems).toEqual([
    'Open.csv, row 4: Transponder ID "12345678" is left out. Transponder ID can have at most 7 digits.',
    'Open.csv, row 4: Member number "4.40077E+06" is left out. The spreadsheet has rounded this number. Format its column as text.',
    'Open.csv, row 4: Membership expiry "soon" is left out. It is not a date.',
    'Open.csv, row 5: Transponder ID "#REF!" is left out. It is a spreadsheet error.',
    'Open.csv, row 5: Member number "pending" is left out. A member number needs a digit.',
    'Open.csv, row 6: "12345 Rex Hale" is not entered. Race number can have at most 4 characters.',
    'Open.csv, row 7: "Total: 3" is not entered. Race number is required.',
  ]);
});

test('a totals row is skipped, but a rider with the last name Total is entered', () => {
  expect(read('No,Name\n23,Jo Total\n1,Total\n')).toMatchObject({
    entries: [{ number: '23', lastName: 'Total' }],
    problems: ['Open.csv, row 3: This row is a total, so it is not entered.'],
  });
});

test("dates are not guessed where the column can't tell, and the column outranks an old answer", () => {
  const list = 'No,Name,Expires\n1,Jo Smith,03/04/2025\n';
  const firstExpiry = (...reading) => read(...reading).entries[0].memberExpiry;
  expect(read(list).problems).toEqual([
    expect.stringContaining('could be day-first or month-first'),
  ]);
  expect(firstExpiry(list)).toBeNull();
  expect(firstExpiry(`${list}2,A B,31/12/2025\n3,C D,12/31/2025\n`)).toBeNull();
  expect(firstExpiry(list, { dates: 'day-first' })).toBe('2025-04-03');
  expect(firstExpiry(`${list}2,A B,12/31/2025\n`, { dates: 'day-first' })).toBe('2025-03-04');
});

test.each(
  [
    ['The file is empty.', ''],
    ['There are no riders below the header.', 'No,Name\n'],
    [
      'No column is headed as the rider\'s number, among "Startnummer", "Name".',
      'Startnummer,Name\n1,Jo\n',
    ],
    ['does not end with one', 'No,Name\n1,"Bubba Smith\n2,Ada Berg\n'],
    ['save it as CSV', Buffer.from('504b030414000600', 'hex')],
    ['the limit of 8 MB', Buffer.alloc(8 * 2 ** 20 + 1)],
    ['at most 500 columns', `No,Name${',x'.repeat(499)}\n`],
    ['at most 10000 entries', `No,Name\n${'1,Jo\n'.repeat(10_001)}`],
    ['at most 60000 rows', `No,Name\n${'1,Jo\n'.repeat(60_000)}`],
  ].map(([message, content]) => ({ message, content })),
)('a file is refused: $message', ({ message, content }) => {
  expect(() => read(content)).toThrow(message);
});
