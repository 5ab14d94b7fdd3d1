import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function RulesNotice(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="handshake-outline"
        title={t('safety.rules.title')}
        subtitle={t('auth.rulesNotice')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
    </ListGroup>
  );
}
