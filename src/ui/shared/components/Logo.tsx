import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { t } from '../i18n';
import { avatarSizes, fixedColors } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

/** The corner flag and the app's name, for the hero card. */
export function Logo({ isSmall }: { isSmall?: boolean }): ReactNode {
  const width = isSmall ? avatarSizes.xs : avatarSizes.md;
  return (
    <Row gap={isSmall ? 'sm' : 'md'}>
      <Svg width={width} height={width} viewBox="0 0 44 44">
        <Rect width={44} height={44} rx={12} fill={fixedColors.brand} />
        <Path d="M15 8.5 33 15l-18 6.5Z" fill={fixedColors.heroText} />
        <Path
          d="M14 9v26h21M14 26a9 9 0 0 1 9 9"
          fill="none"
          stroke={fixedColors.onBrand}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant={isSmall ? 'bodyBold' : 'title'} color="heroText" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
