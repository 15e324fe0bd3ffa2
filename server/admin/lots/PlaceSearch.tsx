import SearchIcon from '@mui/icons-material/Search';
import { Autocomplete, ListItemText, TextField } from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api, getData, type Schemas } from '../api/client.ts';

type Place = Schemas['Place'];

const MAX_QUERY_LENGTH = 200;

export function PlaceSearch({ onSelect }: { onSelect: (place: Place) => void }) {
  const [text, setText] = useState('');
  const q = text.trim().slice(0, MAX_QUERY_LENGTH);
  const {
    data: places = [],
    error,
    isLoading,
  } = useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => getData(api.GET('/geo/search', { params: { query: { q } }, signal })),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
  const noMatchText = error?.message ?? 'No match. Click the map to place the pin.';

  return (
    <Autocomplete
      value={null}
      options={q === '' ? [] : places}
      filterOptions={(options) => options}
      getOptionKey={(place) => `${place.label} ${place.lat} ${place.lng}`}
      inputValue={text}
      onInputChange={(_event, newText) => setText(newText)}
      onChange={(_event, place) => place && onSelect(place)}
      // Enter in this field must not save the form around it.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      loading={isLoading}
      noOptionsText={q === '' ? 'Type an address, an intersection or a stop.' : noMatchText}
      popupIcon={<SearchIcon />}
      slotProps={{ popupIndicator: { style: { transform: 'none' } } }}
      autoHighlight
      blurOnSelect
      renderInput={(inputProps) => <TextField {...inputProps} label="Find an address" />}
      renderOption={({ key, ...optionProps }, place) => (
        <li key={key} {...optionProps}>
          <ListItemText primary={place.label} secondary={place.detail} sx={{ my: 0 }} />
        </li>
      )}
    />
  );
}
