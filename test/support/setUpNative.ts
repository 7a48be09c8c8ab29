import { TEST_NOW } from './testTime';

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
});
