import type { PermissionStatus } from '../../src/services/types';
import type { Observable } from './observable';
import type { Scenario } from './scenario';

export type PermissionName = 'locationPermission' | 'notificationPermission';

/** Stands in for the system prompt, and resolves to the user's answer. */
export type PermissionPrompt = (name: PermissionName) => Promise<'granted' | 'denied'>;

export function createFakePermission(
  name: PermissionName,
  scenario: Observable<Scenario>,
  showPrompt: PermissionPrompt,
) {
  return {
    getPermission: async (): Promise<PermissionStatus> => scenario.get()[name],

    async requestPermission(): Promise<PermissionStatus> {
      if (scenario.get()[name] === 'undetermined') {
        scenario.update({ [name]: await showPrompt(name) });
      }
      return scenario.get()[name];
    },
  };
}
