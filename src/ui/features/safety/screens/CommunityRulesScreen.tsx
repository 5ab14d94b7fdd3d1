import type { ReactNode } from 'react';
import {
  Header,
  IntroCard,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

const RULES = [
  { name: 'respect', icon: 'heart-outline' },
  { name: 'content', icon: 'message-check-outline' },
  { name: 'identity', icon: 'account-check-outline' },
  { name: 'ratings', icon: 'star-outline' },
  { name: 'minors', icon: 'shield-check-outline' },
  { name: 'reporting', icon: 'flag-outline' },
] as const;

export function CommunityRulesScreen(): ReactNode {
  return (
    <Screen header={<Header title={t('safety.rules.title')} />}>
      <ScrollContent>
        <IntroCard
          icon="handshake-outline"
          title={t('safety.rules.headline')}
          message={t('safety.rules.message')}
        />
        <ListGroup>
          {RULES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`safety.rules.${name}Title`)}
              subtitle={t(`safety.rules.${name}Text`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
