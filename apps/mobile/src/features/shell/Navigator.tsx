import { Stack } from 'expo-router';
import { usePalette } from '@/theme';

export function Navigator() {
  const { ground } = usePalette();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
