import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAccessError } from '@data/api/errors';
import { useConversation } from '@data/queries/conversations';
import { MAX_MESSAGE_LENGTH, useDraft } from '@data/realtime/chat';
import { Icon, Input, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import {
  createThemedStyles,
  opacities,
  radius,
  sizes,
  spacing,
  textVariants,
} from '@ui/shared/theme';
import { chatSizes } from '@ui/shared/theme/features/chat';

const COUNTER_START_LENGTH = MAX_MESSAGE_LENGTH - 200;

/** A Screen's footer, which keeps it above the keyboard. */
export function MessageComposer({ conversationId }: { conversationId: string }): ReactNode {
  const styles = useStyles();
  const { data: conversation, error } = useConversation(conversationId);
  const { text, setText, sendDraft } = useDraft(conversationId);
  const isExcluded = isAccessError(error);
  const isSendDisabled = !conversation || text.trim() === '';

  if (isExcluded || conversation?.canSend === false) {
    return (
      <Row justify="center" style={styles.notice}>
        <Icon name="lock-outline" size="sm" color="secondaryText" />
        <Text color="secondaryText">
          {t(isExcluded ? 'chat.composer.notParticipant' : 'chat.composer.cannotSend')}
        </Text>
      </Row>
    );
  }
  return (
    <>
      {text.length >= COUNTER_START_LENGTH && (
        <Text variant="small" color="secondaryText" align="right" isTabular>
          {t('chat.composer.length', { length: text.length, maxLength: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row align="flex-end">
        <View style={styles.field}>
          {/* An invisible copy of the text sets the field's height, also for a restored draft. */}
          <Text aria-hidden style={[styles.text, styles.sizer]}>{`${text} `}</Text>
          <Input
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            value={text}
            onChangeText={setText}
            maxLength={MAX_MESSAGE_LENGTH}
            multiline
            style={[StyleSheet.absoluteFill, styles.text]}
          />
        </View>
        <Pressable
          role="button"
          label={t('chat.composer.send')}
          disabled={isSendDisabled}
          onPress={sendDraft}
          style={[styles.sendButton, isSendDisabled && styles.disabled]}
        >
          <Icon name="arrow-up" color="onPrimary" />
        </Pressable>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: { minHeight: sizes.touchTarget },
  field: {
    flex: 1,
    maxHeight: chatSizes.composerMaxHeight,
    overflow: 'hidden',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.raised,
  },
  text: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: textVariants.body.lineHeight,
  },
  sizer: { opacity: 0 },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: opacities.disabled },
}));
