import type { ReactNode } from 'react';
import { Header, Screen } from '../components';

/** Reserves a route whose feature is not implemented. */
export function PendingScreen(): ReactNode {
  return <Screen header={<Header />}>{null}</Screen>;
}
