import { splitLinks } from './links';

test.each([
  ['Map: https://maps.example/a?b=1.', ['https://maps.example/a?b=1']],
  ['(see www.club.example)', ['https://www.club.example']],
  ['Https://club.example', ['https://club.example']],
  ['https://wiki.example/Marsh_(club)', ['https://wiki.example/Marsh_(club)']],
  ['file:///notes and 10.30am', []],
])('finds the links in %s', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
});

test('keeps the text around a link', () => {
  expect(splitLinks('At www.a.example, 7pm').map(segment => segment.text)).toEqual([
    'At ',
    'www.a.example',
    ', 7pm',
  ]);
});
