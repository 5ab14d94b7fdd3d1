import type { ErrorCode } from '@data/api/types';
import { account, accountErrors } from './account';
import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { teams, teamsErrors } from './teams';

const errors = {
  ...accountErrors,
  ...authErrors,
  ...commonErrors,
  ...teamsErrors,
} satisfies Record<ErrorCode, string>;

export const en = { account, auth, common, teams, errors };
