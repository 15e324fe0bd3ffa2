import { formatCoordinate } from '../../../src/lib/coordinate';
import type { Scenario } from '../../fakes/scenario';
import type { PreviewDevice } from '../createPreviewDevice';
import { coordinateTextSchema, saveSetting } from '../settings';
import { useObservable } from '../useObservable';
import { PublishControls } from './PublishControls';
import { Select } from './Select';

const permissionOptions = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };

function reloadWithSetting(name: 'api' | 'width' | 'textScale', value: string) {
  saveSetting(name, value);
  window.location.reload();
}

function clearAppData() {
  localStorage.clear();
  window.location.reload();
}

export function ScenarioPanel({ device }: { device: PreviewDevice }) {
  const { settings } = device;
  const scenario = useObservable(device.scenario);
  const lastLink = useObservable(device.fakes.links.history).links.at(-1);

  function getSelectProps<Name extends Exclude<keyof Scenario, 'location'>>(name: Name) {
    return {
      value: scenario[name],
      onChange(value: Scenario[Name]) {
        saveSetting(name, value);
        device.scenario.update({ [name]: value });
      },
    };
  }

  function changeLocation(text: string) {
    const location = coordinateTextSchema.safeParse(text).data;
    if (location) {
      saveSetting('location', text);
      device.scenario.update({ location });
    }
  }

  return (
    <aside id="panel" aria-label="Scenario">
      <h1>Lotline preview</h1>

      <fieldset>
        <legend>Device</legend>
        <label className="control">
          Position
          <input
            defaultValue={formatCoordinate(scenario.location)}
            onChange={(event) => changeLocation(event.target.value)}
          />
        </label>
        <Select
          label="GPS"
          options={{ found: 'Has a fix', timeout: 'Times out', unavailable: 'Unavailable' }}
          {...getSelectProps('locationFix')}
        />
        <Select
          label="Location permission"
          options={permissionOptions}
          {...getSelectProps('locationPermission')}
        />
        <Select
          label="Notification permission"
          options={permissionOptions}
          {...getSelectProps('notificationPermission')}
        />
        <Select
          label="Network"
          options={{ online: 'Online', offline: 'Airplane mode' }}
          {...getSelectProps('network')}
        />
        <button type="button" onClick={clearAppData}>
          Clear app data
        </button>
      </fieldset>

      <fieldset>
        <legend>Server</legend>
        <Select
          label="API"
          options={{ server: 'Real server', fixture: 'Fixture API' }}
          value={settings.api}
          onChange={(value) => reloadWithSetting('api', value)}
        />
        <Select
          label="Fixture behavior"
          options={{
            normal: 'Normal',
            delay: 'Slow',
            timeout: 'Never responds',
            fail: 'Fails with 500',
            rateLimited: '429 on feedback',
            empty: 'No content',
          }}
          isDisabled={settings.api !== 'fixture'}
          {...getSelectProps('apiBehavior')}
        />
      </fieldset>

      <PublishControls device={device} />

      <fieldset>
        <legend>Display</legend>
        <Select
          label="Width"
          options={{ '320': '320 pt', '390': '390 pt' }}
          value={settings.width}
          onChange={(value) => reloadWithSetting('width', value)}
        />
        <Select
          label="Text size"
          options={{ '100': '100%', '200': '200%' }}
          value={settings.textScale}
          onChange={(value) => reloadWithSetting('textScale', value)}
        />
      </fieldset>

      <fieldset>
        <legend>Sent to another app</legend>
        <output aria-label="Last opened link">
          {lastLink ? JSON.stringify(lastLink) : 'Nothing yet'}
        </output>
      </fieldset>
    </aside>
  );
}
