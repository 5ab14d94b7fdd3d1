import type { ReactNode } from 'react';
import { Card, Column, Row, SkeletonBlock } from '@ui/shared/components';
import { sizes } from '@ui/shared/theme';

const CARD_COUNT = 4;
const SLOT_COUNT = 4;

export function VenueListSkeleton(): ReactNode {
  return (
    <Column gap="md">
      {Array.from({ length: CARD_COUNT }, (_card, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="md">
            <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} />
            <Column gap="sm" flex>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="75%" />
            </Column>
          </Row>
          <Row>
            {Array.from({ length: SLOT_COUNT }, (_slot, slotIndex) => (
              <SkeletonBlock key={slotIndex} width="20%" height={sizes.chip} isRound />
            ))}
          </Row>
        </Card>
      ))}
    </Column>
  );
}
