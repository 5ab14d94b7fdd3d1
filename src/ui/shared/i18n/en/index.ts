import type { ErrorCode } from '@data/api/types';
import { account, accountErrors } from './account';
import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { friends } from './friends';
import { invites } from './invites';
import { leagues, leaguesErrors } from './leagues';
import { me } from './me';
import { safety } from './safety';
import { teams, teamsErrors } from './teams';

const errors = {
  ...accountErrors,
  ...authErrors,
  ...commonErrors,
  ...leaguesErrors,
  ...teamsErrors,
} satisfies Record<ErrorCode, string>;

export const en = { account, auth, common, friends, invites, leagues, me, safety, teams, errors };
