import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { useAddVenueOperator } from '@data/queries/venueAdmin';
import { ListGroup, ListRow, PlayerPickerSheet, PlayerRow, Section } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { RemoveButton } from './RemoveButton';

type OperatorsSectionProps = {
  venueId: string;
  operators: PlayerSummary[];
  onRemove(userId: string): void;
};

export function OperatorsSection({
  venueId,
  operators,
  onRemove,
}: OperatorsSectionProps): ReactNode {
  const pickerSheet = useDisclosure();
  const addOperator = useAddVenueOperator(venueId);
  return (
    <Section title={t('venueAdmin.settings.operators')} isMinor>
      <ListGroup>
        {operators.map(operator => (
          <PlayerRow
            key={operator.id}
            player={operator}
            subtitle={null}
            controls={
              operators.length > 1 && (
                <RemoveButton
                  name={operator.displayName}
                  consequence={t('venueAdmin.settings.removeOperatorMessage', {
                    name: operator.displayName,
                  })}
                  onConfirm={() => onRemove(operator.id)}
                />
              )
            }
          />
        ))}
        <ListRow
          icon="account-plus-outline"
          title={t('venueAdmin.settings.addOperator')}
          onPress={pickerSheet.open}
        />
      </ListGroup>
      <PlayerPickerSheet
        title={t('venueAdmin.settings.addOperator')}
        isOpen={pickerSheet.isOpen}
        onClose={pickerSheet.close}
        onSelect={player => addOperator.mutate(player.id)}
      />
    </Section>
  );
}
