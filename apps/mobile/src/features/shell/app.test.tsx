import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

jest.mock('@/theme/useAppFonts', () => ({ useAppFonts: () => true }));

const PATIENT = { timeout: 20_000 };
async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name }, PATIENT);
  // A handler may wait for the next press, as the app picker's does, so its promise is not awaited.
  await act(async () => void fireEvent.press(control));
}

test('the phone build goes through onboarding to Add material, and saves the course', async () => {
  renderRouter('./app');
  await press('Get started');
  await press('Allow screen time');
  await press('Pick apps');
  await press('Scrollo', 'checkbox');
  await press('Guard 1 app');
  await press('Next');
  fireEvent.changeText(await screen.findByLabelText('Course name', {}, PATIENT), 'Statics');
  await press('Save course');
  await press('Skip for now');

  expect(await screen.findByText('Paste text', {}, PATIENT)).toBeOnTheScreen();
  const courseKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('pilfer/course/'));
  const stored = await AsyncStorage.multiGet(courseKeys);
  expect(stored.map(([, value]) => JSON.parse(value).row.name)).toEqual(['Statics']);
}, 300_000);
