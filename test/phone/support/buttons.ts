import { fireEventAsync, screen } from '@testing-library/react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: string | RegExp) {
  return fireEventAsync.press(getButton(name));
}
