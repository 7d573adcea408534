import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '@/constants/theme';
import { type FoundWindow, zoomOnto } from '@/lib/zoom-focus';

import { IconButton } from './Button';

const MAX_SCALE = 10;
const STEP_SCALE = 2.5;

/** Light on dark, so that it shows on any dial. */
function Outline({ ocrWindow, width, height }: FoundWindow): ReactElement | null {
  if (!ocrWindow) return null;
  const points = ocrWindow.map(({ x, y }) => `${x * width},${y * height}`).join(' ');
  const line = Math.max(width, height) / 400;
  return (
    <View aria-hidden testID="ocr-window" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Polygon points={points} fill="none" stroke={colors.teal} strokeWidth={line * 2} />
        <Polygon points={points} fill="none" stroke={colors.white} strokeWidth={line} />
      </Svg>
    </View>
  );
}

type ZoomableProps = { found?: FoundWindow | null; children: ReactNode };

/** Fills its parent. Pinch, or press the button, to zoom; drag to look around. */
export default function Zoomable({ found, children }: ZoomableProps): ReactElement {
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

  const zoomIn = (view: typeof size): void => {
    const focus = (found && zoomOnto(found, view, MAX_SCALE)) ?? { scale: STEP_SCALE, x: 0, y: 0 };
    scale.set(withTiming(focus.scale));
    x.set(focus.x);
    y.set(focus.y);
    setZoomed(true);
  };

  const lay = (view: typeof size): void => {
    setSize(view);
    if (found?.ocrWindow && view.width > 0 && view.width !== size.width) zoomIn(view);
  };

  const toggle = (): void => {
    if (!zoomed) return zoomIn(size);
    scale.set(withTiming(1));
    setZoomed(false);
  };

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={(event) => lay(event.nativeEvent.layout)}
        >
          <Animated.View style={[StyleSheet.absoluteFill, style]}>
            {children}
            {found && <Outline {...found} />}
          </Animated.View>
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
