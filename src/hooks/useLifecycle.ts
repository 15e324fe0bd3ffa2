import { useAppSelector } from '../store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.lifecycle.isOnline);
}

export function useIsForeground(): boolean {
  return useAppSelector((state) => state.lifecycle.isForeground);
}
