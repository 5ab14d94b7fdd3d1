import type { ReactNode } from 'react';
import { HeroCard } from './HeroCard';
import { type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

type IntroCardProps = { icon: IconName; title: string; message: string };

/** A hero card that says what a short form or page is for. */
export function IntroCard({ icon, title, message }: IntroCardProps): ReactNode {
  return (
    <HeroCard>
      <IconTile name={icon} tone="hero" />
      <Column gap="xs">
        <Text variant="title" color="heroText">
          {title}
        </Text>
        <Text color="heroSecondaryText">{message}</Text>
      </Column>
    </HeroCard>
  );
}
