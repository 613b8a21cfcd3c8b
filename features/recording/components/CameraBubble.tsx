import { CameraView } from 'expo-camera';
import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useIsRtl } from '@/lib/i18n';
import { Icon, toast } from '@/shared';
import { radius, size, themedStyles } from '@/theme';
import { useText } from '../strings';

/** The teacher's face, which can be dragged anywhere between the timer and the Reader's capsule. */
export function CameraBubble({ ref }: { ref: Ref<View> }) {
  const t = useText();
  const styles = useStyles();
  const screen = useWindowDimensions();
  const diameter = clamp(Math.min(screen.width, screen.height) * 0.28, 96, 168);
  const room = useSharedValue({ x: 1, y: 1 });
  // From -0.5 to 0.5 of the room about its centre, so that turning the phone keeps the bubble in view.
  const place = useSharedValue({ x: useIsRtl() ? -0.5 : 0.5, y: -0.5 });

  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = place.get();
    place.set({
      x: clamp(x + changeX / room.get().x, -0.5, 0.5),
      y: clamp(y + changeY / room.get().y, -0.5, 0.5),
    });
  });
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: place.get().x * room.get().x }, { translateY: place.get().y * room.get().y }],
  }));

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        room.set({ x: Math.max(1, layout.width - diameter), y: Math.max(1, layout.height - diameter) })
      }
    >
      <GestureDetector gesture={drag}>
        <Animated.View style={[{ width: diameter, height: diameter }, placed]}>
          <View ref={ref} accessible role="img" aria-label={t('bubble')} style={styles.circle}>
            <Icon name="video" size={24} color="muted" />
            <CameraView
              facing="front"
              mute
              style={StyleSheet.absoluteFill}
              onMountError={() => toast(t('cameraFailed'), { kind: 'problem' })}
            />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: size.tabBar,
    pointerEvents: 'box-none',
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.well,
  },
}));
