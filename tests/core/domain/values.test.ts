import { isId } from '@/domain/ids';
import { isDay, isMoment } from '@/domain/time';

const twoDigits = (number) => String(number).padStart(2, '0');
const upTo = (last) => Array.from({ length: last + 1 }, (_, number) => number);

test.each([
  [2026, 28],
  [2028, 29],
  [2000, 29],
  [2100, 28],
])('the dates of %i are those on its calendar, with %i in February', (year, february) => {
  const lengths = [0, 31, february, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 0];
  const calendar = lengths.map((length) => upTo(length).slice(1));
  const daysTakenBy = (accepts) =>
    upTo(13).map((month) =>
      upTo(40).filter((day) => accepts(`${year}-${twoDigits(month)}-${twoDigits(day)}`)),
    );
  expect(daysTakenBy(isDay)).toEqual(calendar);
  expect(daysTakenBy((day) => isMoment(`${day}T02:30:00-02:30`))).toEqual(calendar);
});

test('an id has 1 to 64 letters, digits, hyphens or underscores', () => {
  const ids = ['a', 'A-9_z', 'x'.repeat(64)];
  expect([...ids, '', 'x'.repeat(65), 'a b', 'a\n', 'ä'].filter(isId)).toEqual(ids);
});
