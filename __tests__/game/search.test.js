import { createSearchEntry, findExcerpt, matchesTerms, parseQuery } from '../../src/game/search';

const entry = createSearchEntry({
  intention: 'Should I move to Zürich?',
  reflections: [{ text: 'More than anything else I would miss the café downstairs (c++).' }],
});

test.each(['zurich', ' CAFE ', 'cafe move', '(c++)'])('matches the query "%s"', (query) => {
  expect(matchesTerms(entry, parseQuery(query))).toBe(true);
});

test('requires every word of the query', () => {
  expect(matchesTerms(entry, parseQuery('cafe paris'))).toBe(false);
});

test('starts the excerpt shortly before the match', () => {
  expect(findExcerpt(entry, parseQuery('cafe'))).toBe('…I would miss the café downstairs (c++).');
});

test('starts the excerpt shortly before the match in a script without spaces', () => {
  const japaneseEntry = createSearchEntry({
    intention: '引っ越すべき？',
    reflections: [{ text: '朝からずっと考えていました。いちばん気になるのは母の健康です。' }],
  });

  expect(findExcerpt(japaneseEntry, parseQuery('健康'))).toBe('…気になるのは母の健康です。');
});
