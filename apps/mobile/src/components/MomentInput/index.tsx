import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Labelled, useInputLook } from '../FormInput';
import { Tappable } from '../Tappable';
import { Body } from '../Type';
import type { MomentInputProps } from './types';

const PATTERNS = { date: { stored: 'yyyy-MM-dd', shown: 'EEE d MMM yyyy' }, time: { stored: 'HH:mm', shown: 'HH:mm' } };

/** The phone's own date or time picker: a dialog on Android, unfolding in place on iOS. */
export function MomentInput({ kind, label, value, onChange, hint, error, autoOpen = false }: MomentInputProps) {
  const [unfolded, setUnfolded] = useState(autoOpen && Platform.OS === 'ios');
  const look = useInputLook(error);
  const moment = value === null ? new Date() : parseISO(kind === 'date' ? value : `2001-01-15T${value}`);
  const shown = value === null ? `Choose a ${kind}` : format(moment, PATTERNS[kind].shown);
  const picker = {
    mode: kind,
    value: moment,
    onValueChange: (_event: unknown, picked: Date) => onChange(format(picked, PATTERNS[kind].stored)),
  };
  const open = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setUnfolded(!unfolded));

  const openOnArrival = useEffectEvent(
    () => autoOpen && Platform.OS === 'android' && DateTimePickerAndroid.open(picker),
  );
  useEffect(() => void openOnArrival(), []);

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Tappable aria-label={`${label}: ${shown}`} onPress={open} style={look}>
        <Body soft={value === null}>{shown}</Body>
      </Tappable>
      {unfolded && <DateTimePicker {...picker} display={kind === 'date' ? 'inline' : 'spinner'} />}
    </Labelled>
  );
}
