import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SPACING } from '@/theme/metrics';

export function Stage({ children }: PropsWithChildren): ReactElement {
  return (
    <Card testID="stage" variant="hero" style={styles.stage}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: 0, padding: SPACING.sm },
});
