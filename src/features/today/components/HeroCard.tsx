import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** The window height, divided by the text scale, that fits a picture above the text and Start. */
const TALL_WINDOW_HEIGHT = 560;
const STACKED_PICTURE_HEIGHT_RATIO = 0.2;
const WIDE_PICTURE_HEIGHT_RATIO = 0.38;

type HeroCardProps = PropsWithChildren<{
  overline: string;
  title: string;
  details: readonly string[];
  illustration: ReactNode;
}>;

/** `children` are the actions. A short, compact window omits the picture to keep them in view. */
export function HeroCard({
  overline,
  title,
  details,
  illustration,
  children,
}: HeroCardProps): ReactElement {
  const { isCompact, isWide, textScale } = useTheme();
  const { height } = useWindowDimensions();
  const isTall = height / textScale >= TALL_WINDOW_HEIGHT;
  const usesLargerType = isWide && isTall;

  const text = (
    <View style={styles.stack}>
      <Text variant={usesLargerType ? 'bodyStrong' : 'captionStrong'} color="accent">
        {overline}
      </Text>
      <Heading variant={usesLargerType ? 'title' : 'heading'}>{title}</Heading>
      <Text variant={usesLargerType ? 'body' : 'caption'} color="secondaryText">
        {details.join('\n')}
      </Text>
    </View>
  );
  const actions = children && <View style={styles.stack}>{children}</View>;

  if (isWide) {
    return (
      <Card variant="hero" style={styles.wideCard}>
        <View style={[styles.sharedWidth, styles.wideContent]}>
          {text}
          {actions}
        </View>
        <View
          aria-hidden
          style={[styles.sharedWidth, { minHeight: height * WIDE_PICTURE_HEIGHT_RATIO }]}
        >
          {illustration}
        </View>
      </Card>
    );
  }

  if (isCompact) {
    return (
      <Card variant="hero">
        {isTall && (
          <View aria-hidden style={{ height: height * STACKED_PICTURE_HEIGHT_RATIO }}>
            {illustration}
          </View>
        )}
        {text}
        {actions}
      </Card>
    );
  }

  return (
    <Card variant="hero">
      <View style={styles.row}>
        <View style={styles.sharedWidth}>{text}</View>
        <View aria-hidden style={styles.picture}>
          {illustration}
        </View>
      </View>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  sharedWidth: { flex: 1 },
  picture: { width: '40%', maxWidth: 220, aspectRatio: 0.8 },
  wideCard: { flexDirection: 'row', paddingLeft: SPACING.xxl },
  wideContent: { justifyContent: 'center', gap: SPACING.md },
});
