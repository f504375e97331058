import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../tests/fixtures';
import { queryClient } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

async function renderList() {
  const fetchPage = jest.fn(async (cursor) => ({
    data: cursor ? buildPage([{ id: 'second' }]) : buildPage([{ id: 'first' }], 'next'),
  }));
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['list'], fetchPage }), {
    wrapper,
  });
  await waitFor(() => expect(result.current.items).toHaveLength(1));
  return { result, fetchPage };
}

it('loads a next page that was requested during a refetch', async () => {
  const { result } = await renderList();

  void result.current.refetch();
  result.current.fetchNextPage();

  await waitFor(() => expect(result.current.items).toHaveLength(2));
});

it('keeps every loaded page when a refresh fails', async () => {
  const { result, fetchPage } = await renderList();
  result.current.fetchNextPage();
  await waitFor(() => expect(result.current.items).toHaveLength(2));
  fetchPage.mockRejectedValue(new Error('Network Error'));

  await act(() => result.current.refresh());

  await waitFor(() => expect(result.current.items).toHaveLength(2));
});
