import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard, Logo, Text } from '@ui/shared/components';
import { useIsShortScreen } from '@ui/shared/hooks/useIsShortScreen';
import { t } from '@ui/shared/i18n';
import { spacing } from '@ui/shared/theme';

export function WelcomeCard(): ReactNode {
  const isCompact = useIsShortScreen();
  return (
    <HeroCard style={[styles.card, !isCompact && styles.fullSizeCard]}>
      <Logo />
      <Text
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color="heroText"
        style={!isCompact && styles.fullSizeHeadline}
      >
        {t('auth.headline')}
      </Text>
      <Text color="heroSecondaryText">{t('auth.tagline')}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  fullSizeCard: { padding: spacing.xxl },
  fullSizeHeadline: { marginTop: spacing.xxxl + spacing.xl },
});
