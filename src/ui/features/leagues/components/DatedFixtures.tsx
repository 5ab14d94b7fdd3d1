import type { ReactNode } from 'react';
import type { Fixture } from '@data/queries/fixtures';
import { ListGroup } from '@ui/shared/components';
import { FixtureRow } from './FixtureRow';

/** A short list in which each fixture shows its own date. */
export function DatedFixtures({ fixtures }: { fixtures: Fixture[] }): ReactNode {
  return (
    <ListGroup>
      {fixtures.map(fixture => (
        <FixtureRow key={fixture.id} fixture={fixture} hasDate />
      ))}
    </ListGroup>
  );
}
