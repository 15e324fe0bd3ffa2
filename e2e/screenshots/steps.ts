import type { Locator } from '@playwright/test';

import type { Step } from './tour.ts';

type Role = Parameters<Locator['getByRole']>[0];

export const OPTION_NAME = /^Leave .*, arrive /;

/** Searches the whole page, because dialogs are outside the phone's element. */
export function press(name: string | RegExp, role: Role = 'button'): Step {
  return (phone) => phone.page().getByRole(role, { name, exact: true }).first().click();
}

export function openTab(name: string): Step {
  return press(name, 'tab');
}

export function fillField(label: string, text: string): Step {
  return (phone) =>
    phone.page().getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Changes a control of the scenario panel. */
export function setScenario(label: string, optionLabel: string): Step {
  return (phone) =>
    phone.page().getByLabel(label, { exact: true }).selectOption({ label: optionLabel });
}

export function scrollToText(text: string | RegExp): Step {
  return (phone) => phone.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
}

/** Opens a lot from the Lots tab by its pin, since its row may be outside the rendered list. */
export function openLot(name: string): Step {
  return (phone) =>
    phone.getByRole('button', { name: new RegExp(`^${name}.* lot$`) }).dispatchEvent('click');
}

export function searchPlace(label: string): Step[] {
  return [fillField('Search for a place', label), press(new RegExp(`^${label}`))];
}

export function chooseTripPoint(field: 'Start' | 'End', label: string): Step[] {
  return [press(new RegExp(`^${field}, `)), ...searchPlace(label)];
}

export function chooseTripTime(mode: 'Depart at' | 'Arrive by', date: string, time: string) {
  return [
    press(/^(Depart|Arrive by) /),
    press(mode, 'radio'),
    fillField('Date', date),
    fillField('Time', time),
    press('Done'),
  ];
}

export async function runSteps(phone: Locator, steps: Step[]): Promise<void> {
  for (const step of steps) {
    await step(phone);
  }
}

export const relaunchApp: Step = (phone) => phone.page().reload();
export const goBack = press('Back');
export const goOffline = setScenario('Network', 'Airplane mode');
export const goOnline = setScenario('Network', 'Online');
