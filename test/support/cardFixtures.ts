import { indexRecords } from '../../src/domain/records/records';
import { createCard, getCardState } from '../../src/domain/review/reviewCard';
import { TEST_NOW } from './testTime';

/** A card that is due at TEST_NOW unless `overrides` says otherwise. */
export function createTestCard(overrides = {}) {
  return {
    ...createCard('garden-noun', TEST_NOW),
    state: getCardState(overrides.intervalDays ?? 0),
    ...overrides,
  };
}

export function createTestCards(overridesList) {
  return indexRecords(overridesList.map(createTestCard));
}
