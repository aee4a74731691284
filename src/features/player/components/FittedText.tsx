import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ScrollArea } from '@/components/ui/ScrollArea';
import { Text, type TextProps } from '@/components/ui/Text';

import { fitFontSize, getLineHeight } from '../model/fitFontSize';

export type FittedTextProps = Omit<TextProps, 'children'> & {
  text: string;
  /** Texts that take turns in the box. They share one size, so it does not change between them. */
  alternateTexts?: readonly string[];
  maxFontSize: number;
  /** Must give the box a size that does not depend on its content. */
  boxStyle: StyleProp<ViewStyle>;
};

/** Text as large as its box allows. It scrolls only if it overflows at the smallest size. */
export function FittedText({
  text,
  alternateTexts = [],
  maxFontSize,
  boxStyle,
  ...textProps
}: FittedTextProps): ReactElement {
  const [box, setBox] = useState<LayoutRectangle>();
  const fontSize = box ? fitFontSize([text, ...alternateTexts], box, maxFontSize) : maxFontSize;
  return (
    <ScrollArea
      style={boxStyle}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      <Text style={{ fontSize, lineHeight: getLineHeight(fontSize) }} {...textProps}>
        {text}
      </Text>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
