import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { createPost } from '../../fixtures/news';
import { createOpening } from '../../fixtures/vanpools';
import type { PreviewDevice } from '../createPreviewDevice';
import { Select } from './Select';

const aqiOptions = {
  '42': '42, Good',
  '84': '84, Moderate',
  '112': '112, USG',
  '165': '165, Unhealthy',
  '240': '240, Very Unhealthy',
  '540': '540, Hazardous',
};

interface Publisher {
  publishForecast(aqi: number): Promise<void>;
  publishPost(): Promise<void>;
  publishOpening(): Promise<void>;
}

function createServerPublisher(apiUrl: string): Publisher {
  async function callRoute(path: string, body: object = {}) {
    const response = await fetch(`${apiUrl}/dev/${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`POST /dev/${path} failed with status ${response.status}`);
    }
  }
  return {
    publishForecast: (aqi) => callRoute('forecasts', { aqi }),
    publishPost: () => callRoute('news'),
    publishOpening: () => callRoute('vanpools'),
  };
}

function createFixturePublisher({ fixtureApi, services: { clock } }: PreviewDevice): Publisher {
  return {
    publishForecast: async (aqi) => fixtureApi.publishForecast(aqi),
    publishPost: async () =>
      fixtureApi.publishPost(
        createPost(createUuid(), { publishedAt: new Date(clock.now()).toISOString() }),
      ),
    publishOpening: async () => fixtureApi.publishOpening(createOpening(createUuid(), clock.now())),
  };
}

/** Publishes as staff would. The phone shows the alert if its switch is on. */
export function PublishControls({ device }: { device: PreviewDevice }) {
  const [aqi, setAqi] = useState<keyof typeof aqiOptions>('112');
  const [result, setResult] = useState('Turn on alerts under More > Notifications first.');
  const publisher =
    device.settings.api === 'fixture'
      ? createFixturePublisher(device)
      : createServerPublisher(device.services.configuration.apiUrl);

  function reportResult(publication: Promise<void>, contentName: string) {
    publication.then(
      () => setResult(`Published ${contentName}.`),
      (error) => setResult(String(error)),
    );
  }

  return (
    <fieldset>
      <legend>Publish</legend>
      <Select label="Tomorrow's AQI" options={aqiOptions} value={aqi} onChange={setAqi} />
      <button
        type="button"
        onClick={() => reportResult(publisher.publishForecast(Number(aqi)), 'a forecast')}
      >
        Publish a forecast
      </button>
      <button type="button" onClick={() => reportResult(publisher.publishPost(), 'a news post')}>
        Publish a news post
      </button>
      <button type="button" onClick={() => reportResult(publisher.publishOpening(), 'an opening')}>
        Publish a vanpool opening
      </button>
      <output aria-label="Publishing result">{result}</output>
    </fieldset>
  );
}
