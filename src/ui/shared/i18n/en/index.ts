import type { ErrorCode } from '@data/api/types';
import { account, accountErrors } from './account';
import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { friends } from './friends';
import { invites } from './invites';
import { me } from './me';
import { safety } from './safety';
import { teams, teamsErrors } from './teams';

const errors = {
  ...accountErrors,
  ...authErrors,
  ...commonErrors,
  ...teamsErrors,
} satisfies Record<ErrorCode, string>;

export const en = { account, auth, common, friends, invites, me, safety, teams, errors };
