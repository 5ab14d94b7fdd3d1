import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { avatarSizes } from '@ui/shared/theme';
import type { Comparison } from '../hooks/useComparison';
import { useVersusTheme } from '../hooks/useVersusTheme';

type VersusHeaderProps = { comparison: Comparison; isOnShareCard?: boolean };

/** The two sides' avatars and names. Each ring has the colour of that side's bars. */
export function VersusHeader({ comparison, isOnShareCard }: VersusHeaderProps): ReactNode {
  const { sideColors, primaryText, secondaryText } = useVersusTheme(isOnShareCard);
  const renderSide = (side: 'own' | 'other'): ReactNode => (
    <Column gap="xs" flex>
      <Row justify="center">
        <Avatar player={comparison[side].player} size="lg" ringColor={sideColors[side]} />
      </Row>
      <Column>
        <Text {...primaryText} variant="bodyBold" align="center" numberOfLines={2}>
          {comparison[side].name}
        </Text>
        <Text {...secondaryText} variant="caption" align="center">
          {comparison[side].details}
        </Text>
      </Column>
    </Column>
  );
  return (
    <Row align="stretch">
      {renderSide('own')}
      <Column align="center" justify="center" style={styles.versus}>
        <Text {...secondaryText} variant="captionStrong">
          {t('stats.compare.versus')}
        </Text>
      </Column>
      {renderSide('other')}
    </Row>
  );
}

const styles = StyleSheet.create({
  versus: { position: 'absolute', left: 0, right: 0, height: avatarSizes.lg },
});
