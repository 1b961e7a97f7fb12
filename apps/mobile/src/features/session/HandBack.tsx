import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Cat, Loot } from '@/components/cat/Cat';

const SIZE = 150;
const REACH = 26;

/** The cat lets go of the apps, and they come towards the student. With reduced motion they are there at once. */
export function HandBack() {
  const given = useSharedValue(0);
  useEffect(() => given.set(withDelay(350, withSpring(1, { duration: 700, dampingRatio: 0.5 }))), [given]);
  const travel = useAnimatedStyle(() => ({
    transform: [{ translateY: given.get() * (REACH - 20) }, { scale: 1 + given.get() * 0.6 }],
  }));
  return (
    <View aria-hidden style={styles.stage}>
      <Cat mood="delighted" size={SIZE} />
      <Animated.View style={[StyleSheet.absoluteFill, travel]}>
        <Svg width={SIZE} height={SIZE} viewBox="0 0 200 200">
          <Loot />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ stage: { marginBottom: REACH } });
