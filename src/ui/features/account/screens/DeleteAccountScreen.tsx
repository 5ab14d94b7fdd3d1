import type { ReactNode } from 'react';
import { useDeleteAccount, useSoleRoles } from '@data/queries/account';
import {
  Button,
  ConfirmSheet,
  Header,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { SoleRoleRow } from '../components/SoleRoleRow';

export function DeleteAccountScreen(): ReactNode {
  const rolesQuery = useSoleRoles();
  const deleteAccount = useDeleteAccount();
  const confirmSheet = useDisclosure();
  const closingNames = rolesQuery.data
    ?.filter(role => !role.successor)
    .map(role => role.name)
    .join(', ');

  return (
    <Screen
      header={<Header title={t('account.deletion.title')} />}
      footer={
        rolesQuery.data && (
          <Button
            label={t('account.deletion.action')}
            variant="danger"
            isBusy={deleteAccount.isPending}
            onPress={confirmSheet.open}
          />
        )
      }
    >
      <QueryView query={rolesQuery}>
        {roles => (
          <ScrollContent>
            <ListGroup>
              <ListRow
                icon="eraser"
                titleColor="danger"
                title={t('account.deletion.erasedTitle')}
                subtitle={t('account.deletion.erasedText')}
              />
              <ListRow
                icon="incognito"
                title={t('account.deletion.keptTitle')}
                subtitle={t('account.deletion.keptText')}
              />
            </ListGroup>
            {roles.length > 0 && (
              <Section title={t('account.deletion.rolesTitle')}>
                <Text color="secondaryText">{t('account.deletion.rolesMessage')}</Text>
                <ListGroup>
                  {roles.map(role => (
                    <SoleRoleRow key={role.id} role={role} />
                  ))}
                </ListGroup>
              </Section>
            )}
          </ScrollContent>
        )}
      </QueryView>
      <ConfirmSheet
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        title={t('account.deletion.confirmTitle')}
        message={
          closingNames
            ? t('account.deletion.confirmClosing', { names: closingNames })
            : t('account.deletion.confirmMessage')
        }
        confirmLabel={t('account.deletion.confirm')}
        onConfirm={deleteAccount.mutate}
      />
    </Screen>
  );
}
