import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { RecordMaps } from '../domain/records/records';
import type { CardCollection } from '../domain/review/studyQueue';
import { getSetting, type Settings } from '../domain/settings/settings';
import { selectIsOnboarded, selectIsUnlocked } from '../store/selectors';
import { useAppStores } from './useAppStores';

export function useRecords<Value>(selector: (records: RecordMaps) => Value): Value {
  return useStore(useAppStores().records.state, selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useRecords(({ settings }) => getSetting(settings, name));
}

export function useIsUnlocked(): boolean {
  return useRecords(selectIsUnlocked);
}

export function useIsOnboarded(): boolean {
  return useRecords(selectIsOnboarded);
}

export function useCardCollection(): CardCollection {
  const { wordBank } = useAppStores();
  const cards = useRecords((records) => records.cards);
  const isUnlocked = useIsUnlocked();
  return useMemo(() => ({ wordBank, cards, isUnlocked }), [wordBank, cards, isUnlocked]);
}
