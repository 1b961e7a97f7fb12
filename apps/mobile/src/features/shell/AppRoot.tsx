import { randomUUID } from 'expo-crypto';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '@/components/Confirm';
import { Toasts } from '@/components/Toasts';
import { api } from '@/lib/api';
import { entries } from '@/lib/entries';
import { files } from '@/lib/files';
import { createAppStore } from '@/store/create';
import { openRecords } from '@/store/records';
import { PaletteContext, useSystemPalette } from '@/theme';
import { useAppFonts } from '@/theme/useAppFonts';
import { Navigator } from './Navigator';
import { StorageRefusal } from './StorageRefusal';
import { WATCHERS } from './watchers';

export function AppRoot() {
  const [store] = useState(() => createAppStore({ entries, files, api, now: () => Date.now(), newId: randomUUID }));
  const [status, setStatus] = useState(store.getState().records.status);
  const [attempt, setAttempt] = useState(0);
  const fontsSettled = useAppFonts();
  const palette = useSystemPalette();

  useEffect(() => {
    void store.dispatch(openRecords()).then(() => setStatus(store.getState().records.status));
  }, [store, attempt]);

  useEffect(() => {
    if (status !== 'ready') return;
    const stops = WATCHERS.map((watch) => watch(store));
    return () => stops.forEach((stop) => stop());
  }, [store, status]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.ground }}>
      <StatusBar style="auto" />
      <PaletteContext value={palette}>
        <Provider store={store}>
          <ConfirmProvider>
            {fontsSettled && status === 'ready' && <Navigator />}
            {fontsSettled && (status === 'too-new' || status === 'unreadable') && (
              <StorageRefusal cause={status} onRetry={() => setAttempt(attempt + 1)} />
            )}
          </ConfirmProvider>
        </Provider>
        <Toasts />
      </PaletteContext>
    </GestureHandlerRootView>
  );
}
