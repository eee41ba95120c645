import { act, fireEvent, screen } from 'expo-router/testing-library';

import { TRANSITION_DURATION_MS } from '@/ui/theme';

/** React runs effects when an act() scope ends, and their promises and timers need another scope. */
const EFFECT_CHAIN_LENGTH = 4;

/** Advances the fake timers, then runs the promises, zero-delay timers and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let index = 0; index < EFFECT_CHAIN_LENGTH; index++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Presses the control, and advances the time to the end of the transition that it starts. */
export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(TRANSITION_DURATION_MS);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the content of the text field. */
export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
