import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';

type TeacherContainerProps = {
  mirrored: boolean;
  /** Outlines a picture that crops the teacher, so that the crop reads as a close-up. */
  backdropColor?: string;
  testID: string;
  children: ReactNode;
};

/** Fills its parent. Screen readers skip it: the move's name and cues say what it shows. */
export function TeacherContainer({
  mirrored,
  backdropColor,
  testID,
  children,
}: TeacherContainerProps): ReactElement {
  return (
    <View
      aria-hidden
      testID={testID}
      style={[
        styles.container,
        mirrored && styles.mirrored,
        backdropColor !== undefined && [styles.backdrop, { backgroundColor: backdropColor }],
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  backdrop: { borderRadius: RADIUS.sm },
  mirrored: { transform: [{ scaleX: -1 }] },
});
