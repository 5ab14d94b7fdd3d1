import type { Schemas } from '@data/api/types';

export type SafetyRouteParams = {
  Report: { targetType: Schemas['ReportTargetType']; targetId: string };
  BlockedPlayers: undefined;
  CommunityRules: undefined;
};
