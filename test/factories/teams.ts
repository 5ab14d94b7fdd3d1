import type { Team } from '@data/queries/teams';
import { LONDON } from './users';

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: 'team-1',
    name: 'Marsh Athletic',
    crestUrl: null,
    city: LONDON,
    memberCount: 16,
    isRecruiting: false,
    myRole: 'player',
    inviteCode: null,
    inviteCodeExpiresAt: null,
    ...overrides,
  };
}
