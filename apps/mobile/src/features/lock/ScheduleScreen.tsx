import { RaisedButton } from '@/components/Buttons';
import { goBack, Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useTask } from '@/components/useTask';
import { useScheduleForm } from './useScheduleForm';

export function ScheduleScreen() {
  const { fields, save, dirty } = useScheduleForm();
  const release = useLeaveGuard(dirty);
  const [run, busy] = useTask();
  const saveAndLeave = async () => {
    if (!(await save())) return;
    release();
    goBack();
  };
  return (
    <Screen
      title="Schedule"
      back="Settings"
      footer={<RaisedButton label="Save" busy={busy} onPress={() => run(saveAndLeave)} />}
    >
      {fields}
    </Screen>
  );
}
