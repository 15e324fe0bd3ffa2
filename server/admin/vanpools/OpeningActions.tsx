import { Stack } from '@mui/material';
import { Temporal } from 'temporal-polyfill';

import { SendAlertButton } from '../alerts/SendAlertButton.tsx';
import { api, type Schemas } from '../api/client.ts';
import { ConfirmButton } from '../components/ConfirmButton.tsx';
import { useProgramTime } from '../lib/useProgramTime.ts';

type Opening = Schemas['AdminVanpoolOpening'];

const LISTING_DAY_COUNT = 30;

/** Returns the last minute of the day that is one listing period after `start`. */
export function getListingEnd(start: Temporal.ZonedDateTime): string {
  return start.add({ days: LISTING_DAY_COUNT }).withPlainTime('23:59').toInstant().toString();
}

export function OpeningActions({ opening }: { opening: Opening }) {
  const { timeZone, now, formatInstant } = useProgramTime();
  const { id, status, expiresAt } = opening;
  const extendedExpiry = getListingEnd(
    status === 'open' ? Temporal.Instant.from(expiresAt).toZonedDateTimeISO(timeZone) : now,
  );
  const saveOpening = (changes: Partial<Opening>) =>
    api.PUT('/admin/api/vanpools/{id}', {
      params: { path: { id } },
      body: { ...opening, ...changes },
    });
  const extendLabel = status === 'filled' ? 'Reopen' : 'Extend';

  return (
    <Stack direction="row" sx={{ justifyContent: 'flex-end', '& button': { px: 1 } }}>
      {status === 'open' && (
        <ConfirmButton
          label="Mark filled"
          color="secondary"
          title="Mark this opening as filled?"
          successMessage="Marked as filled"
          onConfirm={() => saveOpening({ isFilled: true })}
        >
          It disappears from the app, and phones that have not yet had its alert will not get it.
        </ConfirmButton>
      )}
      <ConfirmButton
        label={extendLabel}
        color="secondary"
        title={`${extendLabel} this opening?`}
        successMessage={`Listed until ${formatInstant(extendedExpiry)}`}
        onConfirm={() => saveOpening({ isFilled: false, expiresAt: extendedExpiry })}
      >
        Riders will see it until <strong>{formatInstant(extendedExpiry)}</strong>. No alert is sent.
        To choose another date, edit the opening.
      </ConfirmButton>
      {status === 'open' && (
        <SendAlertButton type="vanpool" contentId={id} label="Send alert again" />
      )}
    </Stack>
  );
}
