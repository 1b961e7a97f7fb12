import { Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { useTask } from '@/components/useTask';
import { shield } from '@/lib/shield';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { enforceLocks } from './actions';
import { selectLockConfig, selectShieldStatus } from './selectors';
import { enforcementEnded } from './slice';
import { useAppPicker } from './useAppPicker';

/** Says why the locks are not doing what the settings ask, with the way to mend it. */
export function LockBanner() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectShieldStatus);
  const trouble = useAppSelector((state) => state.lock.trouble);
  const { enabled, selection } = useAppSelector(selectLockConfig);
  const { pick, chooser } = useAppPicker();
  const [run] = useTask();
  const action = (label: string, work: () => Promise<unknown>) => ({ label, onPress: () => void run(work) });
  const retry = action('Try again', () => dispatch(enforceLocks()).then(() => dispatch(enforcementEnded(null))));

  if (!status || !enabled) return null;
  if (status.driver === 'missing')
    return <Banner message="This build cannot lock apps, because it has no lock module. Sessions still work." />;
  if (status.permission === 'denied' || status.permission === 'not-asked')
    return (
      <Banner
        message="Screen-time permission is off, so nothing is locked."
        actions={[
          action('Ask again', shield.requestPermission),
          action('Open phone settings', () => shield.openSettings(status.missing[0] ?? 'app')),
        ]}
      />
    );
  if (!selection || status.needsPick)
    return (
      <>
        <Banner message="No apps are picked, so nothing is locked." actions={[{ label: 'Pick apps', onPress: pick }]} />
        {chooser}
      </>
    );
  if (trouble) return <Banner tone="bad" message={`The locks could not be updated. ${trouble}`} actions={[retry]} />;
  if (!status.stalled) return null;
  return Platform.OS === 'android' ? (
    <Banner
      message="Android stopped the lock in the background. Let Pilfer run without battery limits."
      actions={[action('Battery settings', () => shield.openSettings('battery'))]}
    />
  ) : (
    <Banner message="The phone refused to schedule the next lock." actions={[retry]} />
  );
}
