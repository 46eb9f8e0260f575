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
