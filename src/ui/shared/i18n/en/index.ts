import type { ErrorCode } from '@data/api/types';
import { account, accountErrors } from './account';
import { auth, authErrors } from './auth';
import { bookings, bookingsErrors } from './bookings';
import { common, commonErrors } from './common';
import { fields, fieldsErrors } from './fields';
import { friends } from './friends';
import { invites } from './invites';
import { leagues, leaguesErrors } from './leagues';
import { me } from './me';
import { safety } from './safety';
import { teams, teamsErrors } from './teams';
import { venueAdmin, venueAdminErrors } from './venueAdmin';

const errors = {
  ...accountErrors,
  ...authErrors,
  ...bookingsErrors,
  ...commonErrors,
  ...fieldsErrors,
  ...leaguesErrors,
  ...teamsErrors,
  ...venueAdminErrors,
} satisfies Record<ErrorCode, string>;

export const en = {
  account,
  auth,
  bookings,
  common,
  fields,
  friends,
  invites,
  leagues,
  me,
  safety,
  teams,
  venueAdmin,
  errors,
};
