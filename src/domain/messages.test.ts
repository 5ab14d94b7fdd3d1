import { isFirstOfGroup } from './messages';

const previous = { createdAt: '2027-01-08T23:50:00Z', sender: { id: 'user-1' } };

test.each([
  ['2027-01-08T23:55:00Z', 'user-1', false],
  ['2027-01-08T23:55:01Z', 'user-1', true],
  ['2027-01-08T23:51:00Z', 'user-2', true],
])('isFirstOfGroup at %s from %s is %s', (createdAt, id, expected) => {
  expect(isFirstOfGroup({ createdAt, sender: { id } }, previous)).toBe(expected);
});

test('a new day starts a group', () => {
  const beforeMidnight = { ...previous, createdAt: '2027-01-08T23:59:00Z' };

  expect(isFirstOfGroup({ ...previous, createdAt: '2027-01-09T00:00:00Z' }, beforeMidnight)).toBe(
    true,
  );
});
