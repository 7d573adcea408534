import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './Button';

const MAX_SCALE = 6;
const STEP_SCALE = 2.5;

/** Fills its parent. Pinch, or press the button, to zoom; drag to look around. */
export default function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const within = (offset: number, side: number): number => {
    'worklet';
    const slack = (side * (scale.get() - 1)) / 2;
    return clamp(offset, -slack, slack);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(setZoomed, scale.get() > 1));
  // Off until zoomed, so that a drag on the photo still scrolls the page.
  const pan = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX, size.width));
      y.set(within(y.get() + changeY, size.height));
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), size.width) },
      { translateY: within(y.get(), size.height) },
      { scale: scale.get() },
    ],
  }));

  const toggle = (): void => {
    scale.set(withTiming(zoomed ? 1 : STEP_SCALE));
    setZoomed(!zoomed);
  };

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
          <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-2 right-2">
        <IconButton
          onDark
          icon={zoomed ? ZoomOut : ZoomIn}
          label={t(zoomed ? 'common.photo.zoomOut' : 'common.photo.zoomIn')}
          onPress={toggle}
        />
      </View>
    </GestureHandlerRootView>
  );
}
