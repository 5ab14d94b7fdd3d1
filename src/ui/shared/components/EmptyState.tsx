import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { sizes, spacing, type Tone, toneColors, useTheme } from '../theme';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const DRAWING_ASPECT_RATIO = 240 / 152;
const PLAYER_COORDINATES = [
  [66, 40],
  [174, 40],
  [66, 112],
  [174, 112],
];

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
};

type PitchDrawingProps = { icon: IconName; tone: Tone; isCompact: boolean };

function PitchDrawing({ icon, tone, isCompact }: PitchDrawingProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const width = isCompact ? sizes.compactDrawing : sizes.drawing;
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={width} height={width / DRAWING_ASPECT_RATIO} viewBox="0 0 240 152">
        <Rect width={240} height={152} rx={16} fill={colors[background]} />
        <G fill="none" stroke={colors[foreground]} strokeWidth={2}>
          <G strokeOpacity={0.5}>
            <Rect x={14} y={14} width={212} height={124} rx={6} />
            <Path d="M120 14v28m0 68v28M14 46h32v60H14m212-60h-32v60h32" />
            <Circle cx={120} cy={76} r={34} />
          </G>
          {PLAYER_COORDINATES.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={10} strokeDasharray="4 3.85" />
          ))}
        </G>
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name={icon} size={isCompact ? 'lg' : 'xl'} color={foreground} />
      </Column>
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const isCompact = useIsShortScreen();
  return (
    <Column
      gap={isCompact ? 'lg' : 'xxl'}
      style={[styles.container, isCompact && styles.compactContainer]}
    >
      <PitchDrawing icon={icon} tone={tone} isCompact={isCompact} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="md">
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xxxl, paddingBottom: spacing.lg },
  compactContainer: { paddingTop: spacing.lg },
  drawing: { alignSelf: 'center' },
  text: { paddingHorizontal: spacing.lg },
});
