import type { Resource } from '../api/types';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** How long a stored response stays readable offline. */
export const STORED_QUERY_LIFETIME_MS = 45 * DAY_MS;

/** How long an unused response that is not stored stays in memory, so its screen reopens at once. */
export const IN_MEMORY_QUERY_LIFETIME_MS = DAY_MS;

type CachePolicy = { staleTimeMs: number; isStored: boolean };

const STORED: CachePolicy = { staleTimeMs: 30 * SECOND_MS, isStored: true };
const IN_MEMORY: CachePolicy = { staleTimeMs: 30 * SECOND_MS, isStored: false };

/** A query key starts with its resource, which selects its policy here. */
export const CACHE_POLICIES: Record<Resource, CachePolicy> = {
  activities: STORED,
  bookings: STORED,
  cities: { staleTimeMs: DAY_MS, isStored: false },
  conversations: STORED,
  dreamTeams: STORED,
  events: STORED,
  fixtures: STORED,
  friends: STORED,
  home: STORED,
  leagues: STORED,
  me: STORED,
  messages: { staleTimeMs: 0, isStored: true },
  notifications: STORED,
  players: STORED,
  proPlayers: { staleTimeMs: DAY_MS, isStored: false },
  rankings: { staleTimeMs: 5 * MINUTE_MS, isStored: false },
  ratings: STORED,
  reminders: { staleTimeMs: 0, isStored: true },
  search: IN_MEMORY,
  slots: { staleTimeMs: 0, isStored: false },
  stats: STORED,
  teams: STORED,
  venues: STORED,
};
