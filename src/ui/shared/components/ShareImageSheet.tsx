import { useMutation } from '@tanstack/react-query';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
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
  /** Lays the card out at this width on every phone, and scales it to the preview and the image. Needs aspectRatio. */
  layoutWidth?: number;
  /** The card to capture. It needs an opaque background and square corners. */
  children: ReactNode;
};

type ScaledBoxProps = { layoutWidth: number; aspectRatio: number; children: ReactNode };

/** Lays its children out at layoutWidth, and scales them to its own width. */
function ScaledBox({ layoutWidth, aspectRatio, children }: ScaledBoxProps): ReactNode {
  const [scale, setScale] = useState(1);
  return (
    <View
      style={[styles.clipped, { aspectRatio }]}
      onLayout={event => setScale(event.nativeEvent.layout.width / layoutWidth)}
    >
      <View
        style={[
          styles.scaled,
          { width: layoutWidth, height: layoutWidth / aspectRatio, transform: [{ scale }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

/** Previews a card, and shares it as a PNG that is 1080 pixels wide. */
export function ShareImageSheet({
  fileName,
  aspectRatio,
  layoutWidth,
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

  const scaledCard = layoutWidth && aspectRatio && (
    <ScaledBox layoutWidth={layoutWidth} aspectRatio={aspectRatio}>
      {children}
    </ScaledBox>
  );
  const footer = (
    <>
      {shareImage.error && <ErrorBanner message={getErrorMessage(shareImage.error)} />}
      <Button
        label={t('common.share')}
        icon="share-variant"
        isBusy={shareImage.isPending}
        onPress={shareImage.mutate}
      />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {scaledCard ? (
        <>
          {scaledCard}
          {/* This copy is as many pixels wide as the image, so the capture is not enlarged. */}
          <View aria-hidden style={styles.offscreen}>
            <View
              ref={cardRef}
              collapsable={false}
              style={{ width: IMAGE_WIDTH_PIXELS / PixelRatio.get() }}
            >
              {scaledCard}
            </View>
          </View>
        </>
      ) : (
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
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  scaled: { position: 'absolute', transformOrigin: 'top left' },
  offscreen: { position: 'absolute', right: '100%', bottom: 0 },
});
