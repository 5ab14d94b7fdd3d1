import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@domain/names';
import { Column, HeroCard, Logo, Row, Text } from '@ui/shared/components';
import { type Draft, formatDraftSummary } from '../draft';
import { Pitch } from './Pitch';
import { PlayerMarker } from './PlayerMarker';

export function LineupImage({ draft }: { draft: Draft }): ReactNode {
  return (
    <HeroCard gap="sm" style={styles.image}>
      <Column>
        <Text variant="title" color="heroText" allowFontScaling={false} numberOfLines={2}>
          {draft.name}
        </Text>
        <Text variant="caption" color="heroSecondaryText" allowFontScaling={false}>
          {joinDetails(draft.formation, formatDraftSummary(draft))}
        </Text>
      </Column>
      <Pitch
        formation={draft.formation}
        renderSlot={(slot, index) => (
          <PlayerMarker player={draft.lineup[index] ?? null} slotPosition={slot.position} />
        )}
      />
      <Row justify="center">
        <Logo isSmall />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: 0 },
});
