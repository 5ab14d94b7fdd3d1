import { buildMe, LONDON } from '../../factories/users';
import { buildPage, type FakeRouter } from '../FakeRouter';

export function registerAccountRoutes(router: FakeRouter) {
  const me = buildMe();
  const session = { token: 'token', userId: me.id };

  router.setHandler('post', '/v1/auth/sign-in', () => session);
  router.setHandler('post', '/v1/auth/sign-up', () => session);
  router.setHandler('post', '/v1/auth/code/verify', () => session);
  router.setHandler('post', '/v1/auth/sign-out', () => {});
  router.setHandler('get', '/v1/cities', () => buildPage([LONDON]));
  router.setHandler('get', '/v1/cities/{city_id}/venues', () =>
    buildPage([{ id: 'venue-1', name: 'Canalside Arena', timezone: LONDON.timezone }]),
  );
  router.setHandler('get', '/v1/me', () => me);
  router.setHandler('put', '/v1/me/profile', ({ body }) =>
    Object.assign(me, body, { isProfileComplete: true }),
  );
  return { me };
}
