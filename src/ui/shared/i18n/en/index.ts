import type { ErrorCode } from '@data/api/types';
import { account, accountErrors } from './account';
import { activities, activitiesErrors } from './activities';
import { auth, authErrors } from './auth';
import { bookings, bookingsErrors } from './bookings';
import { chat, chatErrors } from './chat';
import { common, commonErrors } from './common';
import { events, eventsErrors } from './events';
import { fields, fieldsErrors } from './fields';
import { friends } from './friends';
import { home } from './home';
import { invites } from './invites';
import { leagueAdmin } from './leagueAdmin';
import { leagues, leaguesErrors } from './leagues';
import { me } from './me';
import { notifications } from './notifications';
import { offline } from './offline';
import { players } from './players';
import { rankings } from './rankings';
import { ratings, ratingsErrors } from './ratings';
import { safety } from './safety';
import { scouting, scoutingErrors } from './scouting';
import { stats } from './stats';
import { teams, teamsErrors } from './teams';
import { venueAdmin, venueAdminErrors } from './venueAdmin';

const errors = {
  ...accountErrors,
  ...activitiesErrors,
  ...authErrors,
  ...bookingsErrors,
  ...chatErrors,
  ...commonErrors,
  ...eventsErrors,
  ...fieldsErrors,
  ...leaguesErrors,
  ...ratingsErrors,
  ...scoutingErrors,
  ...teamsErrors,
  ...venueAdminErrors,
} satisfies Record<ErrorCode, string>;

export const en = {
  account,
  activities,
  auth,
  bookings,
  chat,
  common,
  events,
  fields,
  friends,
  home,
  invites,
  leagueAdmin,
  leagues,
  me,
  notifications,
  offline,
  players,
  rankings,
  ratings,
  safety,
  scouting,
  stats,
  teams,
  venueAdmin,
  errors,
};
