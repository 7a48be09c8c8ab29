import { useStore } from 'zustand';

import { formatLocalDate } from '../domain/common/dates';
import { useAppStores } from './useAppStores';

export function useNow(): Date {
  return useStore(useAppStores().time, ({ now }) => now);
}

export function useToday(): string {
  return useStore(useAppStores().time, ({ now }) => formatLocalDate(now));
}
