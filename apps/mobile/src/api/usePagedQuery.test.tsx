import { act, waitFor } from '@testing-library/react-native';

import { createPendingResponse, failWithNetworkError } from '../../tests/fakeApi';
import { buildPage } from '../../tests/fixtures';
import { renderPagedQuery } from '../../tests/renderPagedQuery';
import { removeCachedItems } from './cachedPages';
import { discardAllQueries, invalidateAllQueries, queryClient } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

const queryKey = ['list'];

/** Returns the `fetchPage` of an endless list with one item on each page. */
function createPageSource(text) {
  return async (cursor = '0') => ({
    data: buildPage([{ id: cursor, text }], String(Number(cursor) + 1)),
  });
}

async function renderList(pageCount) {
  const fetchPage = jest.fn(createPageSource('old'));
  const result = await renderPagedQuery(() => usePagedQuery({ queryKey, fetchPage }), pageCount);
  return { result, fetchPage };
}

function waitForTexts(result, expected) {
  return waitFor(() => expect(result.current.items.map(({ text }) => text)).toEqual(expected));
}

it('loads a next page that was requested during a refetch', async () => {
  const { result } = await renderList(1);

  void result.current.refetch();
  result.current.fetchNextPage();

  await waitFor(() => expect(result.current.items).toHaveLength(2));
});

describe('a refresh', () => {
  it('replaces the list with its first page', async () => {
    const { result, fetchPage } = await renderList(2);
    fetchPage.mockImplementation(createPageSource('new'));

    await act(() => result.current.refresh());

    await waitForTexts(result, ['new']);
  });

  it('does not limit a later refetch to one page', async () => {
    const { result, fetchPage } = await renderList(1);
    await act(() => result.current.refresh());
    result.current.fetchNextPage();
    await waitForTexts(result, ['old', 'old']);
    fetchPage.mockImplementation(createPageSource('new'));

    invalidateAllQueries();

    await waitForTexts(result, ['new', 'new']);
  });
});

describe('a failed refresh', () => {
  async function failRefresh(runDuringRequest) {
    const { result, fetchPage } = await renderList(2);
    const response = createPendingResponse();
    fetchPage.mockClear().mockImplementation(() => response.then(failWithNetworkError));
    const pendingRefresh = result.current.refresh();
    await waitFor(() => expect(fetchPage).toHaveBeenCalled());

    runDuringRequest?.();
    response.resolve();
    await pendingRefresh;
    return result;
  }

  const listCachedIds = () =>
    queryClient.getQueryData(queryKey)?.pages.flatMap(({ items }) => items.map(({ id }) => id));

  it('keeps every loaded page', async () => {
    await failRefresh();

    expect(listCachedIds()).toEqual(['0', '1']);
  });

  it('leaves the list in its error state', async () => {
    const result = await failRefresh();

    await waitFor(() => expect(result.current.isError).toBe(true));
  });

  it('does not restore an item that was removed meanwhile', async () => {
    await failRefresh(() => removeCachedItems(queryKey, ({ id }) => id === '0'));

    expect(listCachedIds()).toEqual(['1']);
  });

  it('does not restore the list of a session that ended meanwhile', async () => {
    await failRefresh(discardAllQueries);

    expect(listCachedIds()).toBeUndefined();
  });
});

describe('invalidateAllQueries', () => {
  it('updates every page of a short list', async () => {
    const { result, fetchPage } = await renderList(3);
    fetchPage.mockImplementation(createPageSource('new'));

    invalidateAllQueries();

    await waitForTexts(result, ['new', 'new', 'new']);
  });

  it('requests five pages of a long list and drops the others', async () => {
    const { result, fetchPage } = await renderList(8);
    fetchPage.mockClear().mockImplementation(createPageSource('new'));

    invalidateAllQueries();

    await waitForTexts(result, ['new', 'new', 'new', 'new', 'new']);
    expect(fetchPage).toHaveBeenCalledTimes(5);
  });
});
