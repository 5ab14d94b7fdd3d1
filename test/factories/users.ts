import type { City, PlayerSummary } from '@data/api/types';
import type { Me } from '@data/queries/me';

export const LONDON: City = {
  id: 2643743,
  name: 'London',
  countryCode: 'GB',
  regionName: 'United Kingdom',
  timezone: 'Europe/London',
  lat: 51.5,
  lng: -0.13,
};

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'user-1',
    email: 'sam@example.com',
    isEmailConfirmed: true,
    signUpCodeExpiresAt: '2026-09-01T12:10:00Z',
    hasPassword: true,
    needsNewPassword: false,
    isProfileComplete: true,
    displayName: 'Sam Okafor',
    photoUrl: null,
    birthYear: 1995,
    position: 'MID',
    foot: 'R',
    city: LONDON,
    visibility: 'public',
    ...overrides,
  };
}

export function buildPlayerSummary(overrides: Partial<PlayerSummary> = {}): PlayerSummary {
  return { id: 'user-2', displayName: 'Leah Novak', photoUrl: null, position: 'FWD', ...overrides };
}
