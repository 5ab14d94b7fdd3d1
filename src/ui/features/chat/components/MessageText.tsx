import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { splitLinks } from '@domain/links';
import { showErrorToast, Text, type TextProps } from '@ui/shared/components';

/** A message's text, with tappable links. */
export function MessageText({
  text,
  color = 'text',
  ...props
}: TextProps & { text: string }): ReactNode {
  return (
    <Text color={color} {...props}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={color === 'text' ? 'accent' : color}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
