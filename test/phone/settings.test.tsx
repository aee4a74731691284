import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './support/buttons';
import { renderApp } from './support/renderApp';
import { createTestServices } from '../stand-ins/createTestServices';

test('only Android warns that a reminder at 21:00 may arrive in quiet hours', async () => {
  await renderApp('/settings', { reminder: { time: '21:00' } });

  await pressButton(/Reminder time/);

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(screen.queryAllByText(/may arrive after 10:00/)).toHaveLength(expectedCount);
});

test("the reminder time follows the device's 24-hour setting", async () => {
  const services = createTestServices();
  services.device.regionalSettings.uses24HourClock = true;

  await renderApp('/settings', { reminder: { time: '18:30' } }, services);

  expect(screen.getByText('18:30')).toBeOnTheScreen();
});

test('Test voice speaks a sample', async () => {
  const { services } = await renderApp('/settings');

  await pressButton(/Test voice/);

  expect(services.voice.spokenTexts).toEqual(['Breathe in slowly, and let your shoulders soften.']);
});

test("Test voice gives the platform's instructions when no voice is installed", async () => {
  const { services } = await renderApp('/settings');
  services.voice.isAvailable = false;

  await pressButton(/Test voice/);

  const expectedText = Platform.OS === 'ios' ? /Spoken Content/ : /text-to-speech/;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a double tap on Export opens one share sheet', async () => {
  const { services, advanceTime } = await renderApp('/settings/backup');
  const button = screen.getByRole('button', { name: 'Export a backup' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(100);

  expect(services.files.sharedFiles).toHaveLength(1);
});

test('a double tap on Reset all data cannot also confirm it', async () => {
  const { storage, advanceTime } = await renderApp('/settings');
  const storedValues = storage.getValues();

  await pressButton(/Reset all data/);
  await advanceTime(300);
  await pressButton(/Delete everything/);
  await advanceTime(100);

  expect(storage.getValues()).toEqual(storedValues);
});

test('a reset returns to the first launch', async () => {
  const { advanceTime } = await renderApp('/settings');

  await pressButton(/Reset all data/);
  await advanceTime(1000);
  await pressButton(/Delete everything/);
  await advanceTime(100);

  expect(screen.getByRole('heading', { name: 'Welcome to Quiet Crane' })).toBeOnTheScreen();
});
