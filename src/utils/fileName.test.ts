import { sanitizeFileName } from './fileName';

it.each([
  ['Big Blue', 'Big Blue'],
  ['Möwe 🚐', 'Möwe 🚐'],
  ['../../a/b: "c"?', 'a b c'],
  ['///', 'Chockbook'],
  ['🚐'.repeat(80), '🚐'.repeat(50)],
])('converts "%s" to "%s"', (text, expected) => {
  expect(sanitizeFileName(text)).toBe(expected);
});
