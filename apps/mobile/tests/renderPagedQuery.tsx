import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '../src/api/queryClient';

function QueryProvider({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Renders the hook of a list that has one item on each page, and loads `pageCount` pages. */
export async function renderPagedQuery(useListQuery, pageCount) {
  const { result } = renderHook(useListQuery, { wrapper: QueryProvider });
  await waitFor(() => expect(result.current.items).toHaveLength(1));
  for (let loadedCount = 1; loadedCount < pageCount; loadedCount++) {
    result.current.fetchNextPage();
    await waitFor(() => expect(result.current.items).toHaveLength(loadedCount + 1));
  }
  return result;
}
