import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AVAILABILITY_ANSWERS,
  type AvailabilityAnswer,
  type AvailabilitySummary,
} from '@domain/availability';
import { Row } from '@ui/shared/components';
import { type ColorName, radius, sizes, useTheme } from '@ui/shared/theme';

const ANSWER_COLORS: Record<AvailabilityAnswer, ColorName> = {
  yes: 'primary',
  no: 'danger',
  maybe: 'amber',
};

export function AvailabilityBar({ summary }: { summary: AvailabilitySummary }): ReactNode {
  const { colors } = useTheme();
  const segments = [
    ...AVAILABILITY_ANSWERS.map(answer => ({
      flex: summary.availabilityCounts[answer],
      backgroundColor: colors[ANSWER_COLORS[answer]],
    })),
    { flex: summary.noReplyCount, backgroundColor: colors.raised },
  ].filter(segment => segment.flex > 0);
  if (segments.length === 0) {
    return null;
  }
  return (
    <Row aria-hidden gap="xxs">
      {segments.map(segment => (
        <View key={segment.backgroundColor} style={[styles.segment, segment]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { height: sizes.bar, borderRadius: radius.pill },
});
