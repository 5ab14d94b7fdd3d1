import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { type Formation, type FormationSlot, getFormationSlots } from '@domain/formations';
import { radius, sizes } from '@ui/shared/theme';
import { pitchColors, scoutingSizes } from '@ui/shared/theme/features/scouting';

// On a 360 by 440 grid that stretches to the pitch's size.
const STRIPES_PATH = 'M0 55h360v55H0Zm0 110h360v55H0Zm0 110h360v55H0Zm0 110h360v55H0Z';
const MARKINGS_PATH =
  'M10 10h340v420H10ZM10 220h340M100 10v56h160V10M142 10v24h76V10M100 430v-56h160v56M142 430v-24h76v24';
const lineProps = { fill: 'none', stroke: pitchColors.line, strokeWidth: sizes.thickBorder };

type PitchProps = {
  formation: Formation;
  renderSlot(slot: FormationSlot, index: number): ReactNode;
};

/** Fills its parent with a pitch, and centres each slot's content on the slot, smaller on a short pitch. */
export function Pitch({ formation, renderSlot }: PitchProps): ReactNode {
  const [height, setHeight] = useState(0);
  const scale = Math.min(1, height / scoutingSizes.fullSizePitchHeight);
  return (
    <View style={styles.pitch} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 440" preserveAspectRatio="none">
          <Rect width={360} height={440} fill={pitchColors.grass} />
          <Path d={STRIPES_PATH} fill={pitchColors.stripe} />
          <Path d={MARKINGS_PATH} {...lineProps} />
        </Svg>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Circle cx="50%" cy="50%" r="11%" {...lineProps} />
        </Svg>
      </View>
      {getFormationSlots(formation).map((slot, index) => (
        <View
          key={index}
          style={[
            styles.slot,
            {
              left: `${(slot.x - slot.width / 2) * 100}%`,
              top: `${slot.y * 100}%`,
              width: `${slot.width * 100}%`,
              transform: [{ scale }],
            },
          ]}
        >
          {renderSlot(slot, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: pitchColors.grass,
  },
  slot: {
    position: 'absolute',
    height: scoutingSizes.markerHeight,
    marginTop: -scoutingSizes.markerHeight / 2,
  },
});
