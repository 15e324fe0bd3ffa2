import { SearchInput, SelectInput } from 'react-admin';

export const SEARCH_FILTER = <SearchInput key="q" source="q" alwaysOn />;

/** Returns a filter on the field `source`, whose values are the keys of `options`. */
export function createSelectFilter(source: string, options: Record<string, { label: string }>) {
  const choices = Object.entries(options).map(([id, { label }]) => ({ id, name: label }));
  return <SelectInput key={source} source={source} choices={choices} emptyText="All" alwaysOn />;
}
