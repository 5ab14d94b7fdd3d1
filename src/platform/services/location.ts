import type { Coordinates } from '@domain/mapPacks';

export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export type Location = {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Asks for the permission if it is needed. */
  getPosition(): Promise<PositionResult>;
};
