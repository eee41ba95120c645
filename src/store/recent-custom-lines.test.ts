import { createTestStore } from '@test/create-test-store';

import { getRecentCustomLines, setCustomLine } from './recent-custom-lines';

async function getRecentLinesAfter(lines: (string | null)[]) {
  const { store } = await createTestStore();
  for (const line of lines) setCustomLine(store, line);
  return getRecentCustomLines(store);
}

it('keeps the last eight lines, newest first', async () => {
  expect(await getRecentLinesAfter(Array.from('123456789'))).toEqual(Array.from('98765432'));
});

it('moves a reused line to the front', async () => {
  expect(await getRecentLinesAfter(['Before', 'After', 'Before'])).toEqual(['Before', 'After']);
});

it('keeps the recent lines when the custom line is cleared', async () => {
  expect(await getRecentLinesAfter(['Before', null])).toEqual(['Before']);
});

it('omits an invalid stored line and keeps the others', async () => {
  const { store } = await createTestStore();

  store.data.setValue('recentCustomLines', ['Before', 7, '', 'After']);

  expect(getRecentCustomLines(store)).toEqual(['Before', 'After']);
});
