import { fullWordBank } from '../../../test/support/fullWordBank';
import { listWordDifferences } from './wordDifferences';

test.each([
  ['rice', 'lice', 'r'],
  ['light', 'right', 'l'],
  ['think', 'sink', 'th'],
  ['thinks', 'sinks', 'th'],
  ['vote', 'boat', 'v'],
  ['ship', 'sheep', 'shortI'],
  ['sheep', 'ship', 'longE'],
  ['card', 'car', 'finalConsonant'],
  ['walked', 'walk', 'finalConsonant'],
  ['ships', 'chips', 'sh'],
  ['garden', 'window', null],
])('"%s" heard as "%s" has the confusion %s', (expected, recognized, confusion) => {
  expect(listWordDifferences(expected, recognized, fullWordBank)).toEqual([
    { expected, recognized, confusion },
  ]);
});

test('a replaced word beside a missing one is paired with its closest word', () => {
  expect(listWordDifferences('eat some rice today', 'eat lice today', fullWordBank)).toMatchObject([
    { expected: 'some', recognized: null },
    { expected: 'rice', recognized: 'lice' },
  ]);
});
