import { Canvas, DashPathEffect, Line, Path } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TeamSummary } from '@data/api/types';
import { calculateAxis, createLinearScale, getBandCenter } from '@domain/chartScales';
import { Card, Column, Crest, RatingBadge, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { sizes, textVariants, useTheme } from '@ui/shared/theme';
import { playerOpacities, playerSizes } from '@ui/shared/theme/features/players';

const AXIS_INTERVAL_COUNT = 5;
const BASELINE_Y = playerSizes.chartHeight - playerSizes.chartInset;

export type RatedGame = { fixtureId: string; opponent: TeamSummary; rating: number };

type PlotProps = { width: number; pointYs: number[]; gridYs: number[]; averageY: number };

function Plot({ width, pointYs, gridYs, averageY }: PlotProps): ReactNode {
  const { colors } = useTheme();
  const points = pointYs.map((y, index) => ({ x: getBandCenter(index, pointYs.length, width), y }));
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const areaPath = `${linePath}V${BASELINE_Y}H${getBandCenter(0, points.length, width)}Z`;
  return (
    <Canvas style={{ width, height: playerSizes.chartHeight }}>
      {gridYs.map(y => (
        <Line
          key={y}
          p1={{ x: 0, y }}
          p2={{ x: width, y }}
          color={colors.border}
          strokeWidth={sizes.border}
        />
      ))}
      <Path path={areaPath} color={colors.primary} opacity={playerOpacities.chartArea} />
      <Line
        p1={{ x: 0, y: averageY }}
        p2={{ x: width, y: averageY }}
        color={colors.inputOutline}
        strokeWidth={sizes.border}
      >
        <DashPathEffect intervals={[playerSizes.chartDash, playerSizes.chartDash]} />
      </Line>
      <Path
        path={linePath}
        color={colors.accent}
        style="stroke"
        strokeWidth={playerSizes.chartLine}
        strokeJoin="round"
      />
    </Canvas>
  );
}

function AverageLegend({ average }: { average: number }): ReactNode {
  const dashStyle = [styles.dash, { backgroundColor: useTheme().colors.inputOutline }];
  return (
    <Row gap="xs">
      <View style={dashStyle} />
      <View style={dashStyle} />
      <View style={dashStyle} />
      <Text variant="caption" color="secondaryText" isCompact>
        {t('players.chart.average', { value: average.toFixed(1) })}
      </Text>
    </Row>
  );
}

/** Plots `games`, oldest first, against the all-time average. Labels and points are views above the canvas. */
export function RatingChart({
  games,
  average,
}: {
  games: RatedGame[];
  average: number;
}): ReactNode {
  const [width, setWidth] = useState(0);
  const ratings = games.map(game => game.rating);
  const axis = calculateAxis(
    Math.min(average, ...ratings),
    Math.max(average, ...ratings),
    AXIS_INTERVAL_COUNT,
  );
  const getY = createLinearScale(axis.domain, [BASELINE_Y, playerSizes.chartInset]);
  const label = t('players.chart.label', {
    values: ratings.map(rating => rating.toFixed(1)).join(', '),
  });
  return (
    <Card gap="xs">
      <Row gap="xs" justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {t('players.chart.title')}
        </Text>
        <AverageLegend average={average} />
      </Row>
      <View accessible role="img" aria-label={label} style={styles.chart}>
        {axis.ticks.map(tick => (
          <Text
            key={tick}
            variant="small"
            color="secondaryText"
            allowFontScaling={false}
            style={[styles.tick, { top: getY(tick) - textVariants.small.lineHeight / 2 }]}
          >
            {tick}
          </Text>
        ))}
        <Row gap="none" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          <View style={StyleSheet.absoluteFill}>
            {width > 0 && (
              <Plot
                width={width}
                pointYs={ratings.map(getY)}
                gridYs={axis.ticks.map(getY)}
                averageY={getY(average)}
              />
            )}
          </View>
          {games.map(({ fixtureId, opponent, rating }) => (
            <Column key={fixtureId} align="center" flex style={styles.band}>
              <View style={[styles.point, { top: getY(rating) - playerSizes.chartPoint / 2 }]}>
                <RatingBadge rating={rating} isSmall />
              </View>
              <Crest team={opponent} size="xs" />
            </Column>
          ))}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  dash: { width: playerSizes.chartDash, height: sizes.border },
  chart: { paddingLeft: playerSizes.chartAxis },
  tick: { position: 'absolute', left: 0 },
  band: { paddingTop: playerSizes.chartHeight },
  point: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: playerSizes.chartPoint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
