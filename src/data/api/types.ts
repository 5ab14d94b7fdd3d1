import type { components } from './schema';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorCode'];
export type Resource = Schemas['Resource'];
export type City = Schemas['CitySummary'];
export type PlayerSummary = Schemas['PlayerSummary'];
export type TeamSummary = Schemas['TeamSummary'];
export type Position = Schemas['Position'];
export type VenueSummary = Schemas['VenueSummary'];
