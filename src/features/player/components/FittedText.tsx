import { type ReactElement, useState } from 'react';
import {
  type LayoutRectangle,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { ScrollArea } from '@/components/ui/ScrollArea';
import { Text, type TextProps } from '@/components/ui/Text';

import { fitFontSize, getLineHeight } from '../model/fitFontSize';

const NUMBER_WIDTH_EM = 1.25;

export type FittedTextProps = Omit<TextProps, 'children'> & {
  text: string;
  /** Other texts that the box shows. They share one size, so it does not change between them. */
  alternateTexts?: readonly string[];
  /** Shows each line of `text` as a numbered item with a hanging indent. */
  isNumbered?: boolean;
  maxFontSize: number;
  /** Must give the box a size that does not depend on its content. */
  boxStyle: StyleProp<ViewStyle>;
};

/** Text as large as its box allows. It scrolls only if it overflows at the smallest size. */
export function FittedText({
  text,
  alternateTexts = [],
  isNumbered,
  maxFontSize,
  boxStyle,
  testID,
  ...textProps
}: FittedTextProps): ReactElement {
  const [box, setBox] = useState<LayoutRectangle>();
  const indentEm = isNumbered ? NUMBER_WIDTH_EM : 0;
  const fontSize = box
    ? fitFontSize([text, ...alternateTexts], box, maxFontSize, indentEm)
    : maxFontSize;
  const textStyle = { fontSize, lineHeight: getLineHeight(fontSize) };
  return (
    <ScrollArea
      testID={testID}
      style={boxStyle}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      {isNumbered ? (
        text.split('\n').map((line, index) => (
          <View key={line} accessible style={styles.item}>
            <Text
              style={[textStyle, { width: indentEm * fontSize }]}
              {...textProps}
            >{`${index + 1}.`}</Text>
            <Text style={[textStyle, styles.itemText]} {...textProps}>
              {line}
            </Text>
          </View>
        ))
      ) : (
        <Text style={textStyle} {...textProps}>
          {text}
        </Text>
      )}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  item: { flexDirection: 'row' },
  itemText: { flex: 1 },
});
