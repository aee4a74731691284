import type { ReactElement } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { Frame, SlotName } from '@/figure/drawing/slots';
import type { PaintAttributes } from '@/theme/teacherColors';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A valid path that draws nothing, for a slot that is not in use. */
const EMPTY_PATH = 'M0 0';

type SlotPathProps = {
  frame: DerivedValue<Frame>;
  name: SlotName;
  attributes: PaintAttributes;
};

export function SlotPath({ frame, name, attributes }: SlotPathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: frame.get()[name] || EMPTY_PATH }));
  return <AnimatedPath animatedProps={animatedProps} {...attributes} />;
}
