import { describeDeletion } from './describe-deletion';

test.each([
  [{ isInHistory: true, isInArchive: false }, "A copy stays in your repository's history"],
  [{ isInHistory: false, isInArchive: true }, 'A copy stays on GitHub inside an archive'],
])('names the remaining copy for %j', (copies, expectedText) => {
  expect(describeDeletion(1, copies)).toContain(expectedText);
});

test('mentions no copy when none remains', () => {
  expect(describeDeletion(1, { isInHistory: false, isInArchive: false })).not.toContain('copy');
});
