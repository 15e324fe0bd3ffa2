import { Box, Card, Stack, Typography } from '@mui/material';
import { useCallback } from 'react';
import { maxValue, minValue, NumberInput, required } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';

import { LOT_FIELD_LABELS, roundDegrees } from '../../src/lots/lotFields.ts';
import type { Schemas } from '../api/client.ts';
import { DraggablePin } from './map/DraggablePin.tsx';
import { MapView, type MapPosition } from './map/MapView.tsx';
import { PlaceSearch } from './PlaceSearch.tsx';

const MAX_DEGREES = { lat: 90, lng: 180 };
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function DegreesInput({ source }: { source: keyof MapPosition }) {
  const max = MAX_DEGREES[source];
  return (
    <NumberInput
      source={source}
      label={LOT_FIELD_LABELS[source]}
      validate={[required('Place the pin'), minValue(-max), maxValue(max)]}
    />
  );
}

/** Returns the field's value if it is a valid number of degrees. */
function useDegrees(name: keyof MapPosition): number | undefined {
  const value: unknown = useWatch({ name });
  return typeof value === 'number' && Math.abs(value) <= MAX_DEGREES[name] ? value : undefined;
}

export function LocationCard() {
  const { getValues, setValue } = useFormContext();
  const lat = useDegrees('lat');
  const lng = useDegrees('lng');

  const movePin = useCallback(
    (position: MapPosition) => {
      setValue('lat', roundDegrees(position.lat), SET_VALUE_OPTIONS);
      setValue('lng', roundDegrees(position.lng), SET_VALUE_OPTIONS);
    },
    [setValue],
  );

  function selectPlace(place: Schemas['Place']) {
    movePin(place);
    if (place.kind === 'intersection' && !getValues('intersection')) {
      setValue('intersection', place.label, SET_VALUE_OPTIONS);
    }
  }

  return (
    <Card>
      <Box sx={{ px: 2.5, pt: 2.5, pb: 1.5 }}>
        <Typography variant="h2">Location</Typography>
        <Typography variant="body2" color="textSecondary" sx={{ mb: 1 }}>
          Search or click the map, then drag the pin to the lot’s entrance. Where the map shows no
          streets, type the latitude and longitude.
        </Typography>
        <PlaceSearch onSelect={selectPlace} />
      </Box>
      <MapView label="Map for placing the pin" height={460}>
        <DraggablePin lat={lat} lng={lng} onMove={movePin} />
      </MapView>
      <Stack direction="row" sx={{ gap: 1.5, px: 2.5, pt: 2 }}>
        <DegreesInput source="lat" />
        <DegreesInput source="lng" />
      </Stack>
    </Card>
  );
}
