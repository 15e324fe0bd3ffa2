import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** A refresh control has no role or label, so it is found by its type. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
