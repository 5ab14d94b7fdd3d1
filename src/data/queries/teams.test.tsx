import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { configureTestEnvironment } from '@test/renderScreen';
import { queryClient } from './queryClient';
import { useCreateTeam } from './teams';

test("creating a team invalidates a league's cached team candidates", async () => {
  await configureTestEnvironment();
  const queryKey = ['search', 'teamCandidates', 'league-1', ''] as const;
  queryClient.setQueryData(queryKey, { items: [] });
  const { result } = await renderHook(useCreateTeam, {
    wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
  });

  await result.current.mutateAsync({ name: 'Bow United', cityId: 2643743 });

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
