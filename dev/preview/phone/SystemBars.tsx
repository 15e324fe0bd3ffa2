import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useEffect, useState } from 'react';

import { formatInZone } from '../../../src/i18n/formatter';
import { fixtureProgram } from '../../fixtures/program';
import type { PreviewDevice } from '../createPreviewDevice';
import { useObservable } from '../useObservable';

const CLOCK_INTERVAL_MS = 1000;
const ONLINE_ICONS = ['signal', 'wifi', 'battery'] as const;
const OFFLINE_ICONS = ['airplane', 'battery'] as const;

export function SystemBars({ device }: { device: PreviewDevice }) {
  const { clock } = device.services;
  const { network } = useObservable(device.scenario);
  const [nowMs, setNowMs] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <>
      <div className="status-bar" aria-hidden>
        <time>{formatInZone(nowMs, 'h:mm', fixtureProgram.timeZone)}</time>
        {(network === 'online' ? ONLINE_ICONS : OFFLINE_ICONS).map((name) => (
          <MaterialDesignIcons key={name} name={name} size={16} color="white" />
        ))}
      </div>
      <div className="home-indicator" />
    </>
  );
}
