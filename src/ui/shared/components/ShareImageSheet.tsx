import { useMutation } from '@tanstack/react-query';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { usePlatform } from '../hooks/usePlatform';
import { t } from '../i18n';
import { getErrorMessage } from '../i18n/formatters';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetStateProps } from './Sheet';

const IMAGE_WIDTH_PIXELS = 1080;

type ShareImageSheetProps = SheetStateProps & {
  title: string;
  fileName: string;
  /** Width divided by height. Without it, the image is as tall as its content. */
  aspectRatio?: number;
  /** The card to capture. It needs an opaque background and square corners. */
  children: ReactNode;
};

/** Previews a card, and shares it as a PNG that is 1080 pixels wide. */
export function ShareImageSheet({
  fileName,
  aspectRatio,
  children,
  ...sheet
}: ShareImageSheetProps): ReactNode {
  const { shareSheet } = usePlatform();
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const measuredAspectRatio = useRef(1);

  const shareImage = useMutation({
    async mutationFn() {
      // react-native-view-shot takes points on iOS and pixels on Android.
      const width = IMAGE_WIDTH_PIXELS / (Platform.OS === 'ios' ? PixelRatio.get() : 1);
      const height = width / (aspectRatio ?? measuredAspectRatio.current);
      const dataUri = await captureRef(cardRef, {
        format: 'png',
        result: 'data-uri',
        width,
        height,
      });
      await shareSheet.shareImage({ dataUri, fileName });
    },
    meta: { hasInlineError: true },
  });

  return (
    <Sheet {...sheet}>
      <View
        ref={cardRef}
        collapsable={false}
        style={{ aspectRatio }}
        onLayout={({ nativeEvent: { layout } }) => {
          measuredAspectRatio.current = layout.width / layout.height;
        }}
      >
        {children}
      </View>
      {shareImage.error && <ErrorBanner message={getErrorMessage(shareImage.error)} />}
      <Button
        label={t('common.share')}
        icon="share-variant"
        isBusy={shareImage.isPending}
        onPress={shareImage.mutate}
      />
    </Sheet>
  );
}
