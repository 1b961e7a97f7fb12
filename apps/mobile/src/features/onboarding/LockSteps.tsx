import { Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { useTask } from '@/components/useTask';
import { PretendPermission } from '@/features/lock/PretendPhone';
import { selectLockConfig, selectShieldStatus } from '@/features/lock/selectors';
import { useAppPicker } from '@/features/lock/useAppPicker';
import { useScheduleForm } from '@/features/lock/useScheduleForm';
import { describeSelection } from '@/features/lock/words';
import { shield } from '@/lib/shield';
import { useAppSelector } from '@/store/hooks';
import { Step, type StepProps } from './Step';

const WHY =
  Platform.OS === 'android'
    ? 'I need two switches. Usage access tells me which app is open, and showing over other apps lets me sit on it. None of that leaves your phone.'
    : 'I use your phone’s screen-time controls to shut the apps you pick. I never see what you do in them.';

export function PermissionStep(step: StepProps) {
  const status = useAppSelector(selectShieldStatus);
  const [run, busy] = useTask();
  const denied = status?.permission === 'denied';
  const cannotLock = status?.driver === 'missing';
  const ask = () => run(async () => (await shield.requestPermission()) === 'granted' && step.next());
  const footer = cannotLock ? (
    <RaisedButton label="Continue without locks" onPress={step.next} />
  ) : (
    <>
      <RaisedButton label={denied ? 'Try again' : 'Allow screen time'} busy={busy} onPress={ask} />
      {denied && <QuietButton label="Continue without locks" onPress={step.next} />}
    </>
  );
  const toSettings = {
    label: 'Open phone settings',
    onPress: () => void run(() => shield.openSettings(status?.missing[0] ?? 'app')),
  };
  return (
    <Step {...step} mood={denied ? 'sorry' : 'curious'} headline="May I?" message={WHY} footer={footer}>
      {cannotLock && (
        <Banner message="This build cannot lock apps, because it has no lock module. Sessions still work." />
      )}
      {denied && !cannotLock && (
        <Banner
          message="Without that permission I cannot lock anything. You can turn it off again at any time."
          actions={[toSettings]}
        />
      )}
      <PretendPermission />
    </Step>
  );
}

export function AppsStep(step: StepProps) {
  const { selection } = useAppSelector(selectLockConfig);
  const allowed = useAppSelector(selectShieldStatus)?.permission === 'granted';
  const { pick, chooser } = useAppPicker(step.next);
  const footer = (
    <>
      <RaisedButton label="Pick apps" disabled={!allowed} onPress={pick} />
      {(selection || !allowed) && (
        <QuietButton
          label={selection ? `Keep ${describeSelection(selection)}` : 'Pick them later'}
          onPress={step.next}
        />
      )}
    </>
  );
  const message = allowed
    ? 'Pick the ones that eat your evenings. You can change them at any time.'
    : 'You can pick them in Settings once the permission is on.';
  return (
    <Step {...step} mood="smug" headline="What shall I steal?" message={message} footer={footer}>
      {chooser}
    </Step>
  );
}

export function ScheduleStep(step: StepProps) {
  const { fields, save } = useScheduleForm();
  const [run, busy] = useTask();
  const footer = (
    <RaisedButton label="Next" busy={busy} onPress={() => run(async () => (await save()) && step.next())} />
  );
  return (
    <Step
      {...step}
      form
      mood="stern"
      headline="When am I on duty?"
      message="Outside these times your apps open as usual."
      footer={footer}
    >
      {fields}
    </Step>
  );
}
