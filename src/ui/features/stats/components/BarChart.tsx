import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createLinearScale, getBandCenter } from '@domain/chartScales';
import { Pressable, Row, Text } from '@ui/shared/components';
import { radius, spacing, useTheme } from '@ui/shared/theme';
import { statsOpacities, statsSizes } from '@ui/shared/theme/features/stats';

// With more bars than this, only the selected bar has room for its value.
const MAX_LABELED_BAR_COUNT = 6;
const DENSE_LABEL_INTERVAL = 3;

/** `description` is the bar's text alternative. */
export type Bar = { value: number; label: string; description: string };

type BarChartProps = { bars: Bar[]; selectedIndex: number; onSelect(index: number): void };

export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { chartHeight, valueLabelHeight, minBarHeight, maxBarWidth, barWidthRatio } = statsSizes;
  const barWidth = Math.min(maxBarWidth, (barWidthRatio * width) / bars.length);
  const getBarHeight = createLinearScale(
    [0, Math.max(1, ...bars.map(bar => bar.value))],
    [minBarHeight, chartHeight - valueLabelHeight],
  );
  const isDense = bars.length > MAX_LABELED_BAR_COUNT;
  const cornerRadius = isDense ? spacing.xs : radius.badge;

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.plot}>
        <Canvas style={{ width, height: chartHeight }}>
          {bars.map((bar, index) => (
            // The bottom corners fall outside the canvas, which leaves the base square.
            <RoundedRect
              key={index}
              x={getBandCenter(index, bars.length, width) - barWidth / 2}
              y={chartHeight - getBarHeight(bar.value)}
              width={barWidth}
              height={getBarHeight(bar.value) + cornerRadius}
              r={cornerRadius}
              color={colors.primary}
              opacity={index === selectedIndex ? 1 : statsOpacities.unselectedBar}
            />
          ))}
        </Canvas>
      </View>
      <Row role="radiogroup" gap="none" align="stretch">
        {bars.map((bar, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Pressable
              key={index}
              role="radio"
              label={bar.description}
              aria-checked={isSelected}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              <View
                style={[styles.value, { paddingBottom: getBarHeight(bar.value) + spacing.xxs }]}
              >
                {(!isDense || isSelected) && (
                  <Text variant="badge" align="center" isTabular isCompact>
                    {bar.value}
                  </Text>
                )}
              </View>
              <View style={styles.label}>
                {(!isDense || index % DENSE_LABEL_INTERVAL === 1) && (
                  <Text
                    variant="caption"
                    color={isSelected ? 'text' : 'secondaryText'}
                    align="center"
                    isCompact
                  >
                    {bar.label}
                  </Text>
                )}
              </View>
            </Pressable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', pointerEvents: 'none' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  value: {
    width: statsSizes.labelWidth,
    height: statsSizes.chartHeight,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  label: { width: statsSizes.labelWidth, pointerEvents: 'none' },
});
