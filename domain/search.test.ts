import { expect, test } from 'vitest';
import { bestFirst, rankRacer, searchTerms } from './search';

const RACERS = [
  { number: '07', firstName: 'Ada', lastName: 'Berg' },
  { number: '7X', firstName: 'Søren', lastName: "O'Neal" },
  { number: '7', firstName: 'José', lastName: 'Muñoz' },
  { number: '23', firstName: 'Kit', lastName: 'Smith' },
];

function searchRaceNumbers(query) {
  const matches = bestFirst(RACERS, (racer) => rankRacer(racer, searchTerms(query)));
  return matches.map(({ number }) => number);
}

test.each([
  ['7', ['7', '07', '7X']],
  ['07', ['07', '7X', '7']],
])('%j finds every number with the same digits, the exact match first', (query, expected) => {
  expect(searchRaceNumbers(query)).toEqual(expected);
});

test.each([
  ['a leading #', '#23', '23'],
  ['case in a name', 'SMITH', '23'],
  ['case in a number', '7x', '7X'],
  ['accents in a name', 'jose munoz', '7'],
  ['accents in the query', 'Bérg', '07'],
  ['stroked letters and apostrophes', 'soren oneal', '7X'],
])('search ignores %s', (_description, query, expectedNumber) => {
  expect(searchRaceNumbers(query)).toEqual([expectedNumber]);
});
