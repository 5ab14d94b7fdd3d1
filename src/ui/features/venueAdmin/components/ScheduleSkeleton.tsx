import type { ReactNode } from 'react';
import { Column, Row, SkeletonBlock } from '@ui/shared/components';
import { fieldsSizes } from '@ui/shared/theme/features/fields';

const HOUR_COUNT = 6;
const PITCH_COUNT = 3;

export function ScheduleSkeleton(): ReactNode {
  return (
    <Column gap="xs">
      {Array.from({ length: HOUR_COUNT }, (_hour, hourIndex) => (
        <Row key={hourIndex} gap="xs" align="flex-start">
          <SkeletonBlock width={fieldsSizes.scheduleAxis} />
          {Array.from({ length: PITCH_COUNT }, (_pitch, pitchIndex) => (
            <Column key={pitchIndex} flex>
              <SkeletonBlock height={fieldsSizes.scheduleHour} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
