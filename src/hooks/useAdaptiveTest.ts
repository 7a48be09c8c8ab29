import { useState } from 'react';
import { useStore } from 'zustand';

import type { TestKind } from '../domain/assessment/testResult';
import { type AssessmentState, createAssessmentStore } from '../store/assessmentStore';
import { useAppStores } from './useAppStores';

export function useAdaptiveTest(kind: TestKind): AssessmentState {
  const stores = useAppStores();
  const [store] = useState(() => createAssessmentStore(stores, kind));
  return useStore(store);
}
