import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outcome } from '@domain/fixtures';
import { Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { fixedColors, radius, spacing } from '@ui/shared/theme';
import { leagueSizes } from '@ui/shared/theme/features/leagues';
import { formatForm } from '../formatters';

function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: fixedColors[outcome] }]}>
      <Text variant="small" color="heroText" isCompact>
        {t(`leagues.outcomeLetters.${outcome}`)}
      </Text>
    </View>
  );
}

/** A team's latest outcomes, oldest first. */
export function FormBadges({ form }: { form: readonly Outcome[] }): ReactNode {
  if (form.length === 0) {
    return null;
  }
  return (
    <Row accessible role="img" aria-label={formatForm(form)} gap="xxs">
      {form.map((outcome, index) => (
        <OutcomeBadge key={index} outcome={outcome} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: leagueSizes.formBadge,
    height: leagueSizes.formBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge - spacing.xxs,
  },
});
