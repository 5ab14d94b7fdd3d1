import type { ReactNode } from 'react';
import { Header, ListGroup, ListRow, Screen, ScrollContent } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

const CREDITS = [
  { name: 'cities', icon: 'city-variant-outline' },
  { name: 'maps', icon: 'map-outline' },
  { name: 'proPlayers', icon: 'soccer' },
  { name: 'font', icon: 'format-font' },
  { name: 'icons', icon: 'shape-outline' },
] as const;

export function DataCreditsScreen(): ReactNode {
  return (
    <Screen header={<Header title={t('account.credits.title')} />}>
      <ScrollContent>
        <ListGroup>
          {CREDITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`account.credits.${name}Title`)}
              subtitle={t(`account.credits.${name}Text`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
