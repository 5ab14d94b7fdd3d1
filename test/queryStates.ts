import { screen } from '@testing-library/react-native';
import { createFakeApi } from './api/createFakeApi';
import type { ApiPath } from './api/FakeRouter';
import { renderScreen } from './renderScreen';

type QueryStateOptions = { screenPath: string; apiPath: ApiPath<'get'> };

/** Declares the loading, error and offline tests of a screen whose content comes from apiPath. */
export function testQueryStates({ screenPath, apiPath }: QueryStateOptions): void {
  describe(`query states of /${screenPath}`, () => {
    test('shows a skeleton while loading', async () => {
      const api = createFakeApi();
      api.setPending('get', apiPath);

      await renderScreen(screenPath, { api });

      expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    test('offers a retry after an error', async () => {
      const api = createFakeApi();
      api.setError('get', apiPath, { status: 500, code: 'internal_error' });

      await renderScreen(screenPath, { api });

      expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    });

    test('shows the offline state without cached data', async () => {
      const api = createFakeApi();
      api.isOffline = true;

      await renderScreen(screenPath, { api });

      expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
    });
  });
}
