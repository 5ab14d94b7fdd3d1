import type { ReactNode } from 'react';
import type { StatsPeriod } from '@data/queries/stats';
import { Button, Row, ShareImageSheet, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { statsSizes } from '@ui/shared/theme/features/stats';
import type { Comparison } from '../hooks/useComparison';
import { ShareCard } from './ShareCard';

type StatsFooterProps = { comparison: Comparison | undefined; period: StatsPeriod };

export function StatsFooter({ comparison, period }: StatsFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const hasLargeText = useHasLargeText();
  const canShare = comparison !== undefined && comparison.own.stats.matches > 0;
  return (
    <>
      {canShare ? (
        <ShareImageSheet
          title={t('stats.share.title')}
          fileName="cornerflag-stats"
          aspectRatio={statsSizes.shareCardAspectRatio}
          layoutWidth={statsSizes.shareCardWidth}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        >
          <ShareCard comparison={comparison} period={period} />
        </ShareImageSheet>
      ) : (
        <Text variant="caption" color="secondaryText" align="center">
          {t(comparison ? 'stats.share.needsMatch' : 'stats.share.needsComparison')}
        </Text>
      )}
      <Row>
        <Button
          label={t('stats.history')}
          icon="history"
          variant="secondary"
          isIconOnly={hasLargeText}
          flex={!hasLargeText}
          onPress={() => navigation.navigate('Activities')}
        />
        <Button
          label={t('common.share')}
          icon="share-variant"
          isDisabled={!canShare}
          flex
          onPress={sheet.open}
        />
      </Row>
    </>
  );
}
