import { router, Stack, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { selectOnboarded } from '@/features/lock/selectors';
import { notices, type NoticeTarget } from '@/lib/notices';
import { useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme';

export function Navigator() {
  const { ground } = usePalette();
  const onboarded = useAppSelector(selectOnboarded);
  const path = usePathname();

  const follow = useEffectEvent((target: NoticeTarget) => {
    if (path !== '/session') router.navigate(target === 'session' ? '/session' : '/');
  });
  useEffect(() => (onboarded ? notices.onOpen((target) => follow(target)) : undefined), [onboarded]);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="onboarding" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
