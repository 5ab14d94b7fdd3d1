import type { ReactNode } from 'react';

export function TeamSchedule(_props: { teamId: string; isManager: boolean }): ReactNode {
  return null;
}
