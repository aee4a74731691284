import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface TeacherContainerProps {
  mirrored: boolean;
  testID: string;
  children: ReactNode;
}

/** Fills its parent. Screen readers skip it: the move's name and cues say what it shows. */
export function TeacherContainer({
  mirrored,
  testID,
  children,
}: TeacherContainerProps): ReactElement {
  return (
    <View aria-hidden testID={testID} style={[styles.container, mirrored && styles.mirrored]}>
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
  mirrored: { transform: [{ scaleX: -1 }] },
});
