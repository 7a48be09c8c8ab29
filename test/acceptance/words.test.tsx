import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressControls, pressElement, typeText } from '../support/appDriver';
import { fullWordBank } from '../support/fullWordBank';

const decision = fullWordBank.getWord('decision-noun');

async function searchWords(query, learner) {
  const services = await launchApp({ isUnlocked: true, ...learner });
  await pressControls('Search words');
  await typeText('Search words', query);
  return services;
}

async function openDecision() {
  const services = await searchWords('decision');
  await pressControls(/^decision,/);
  return services;
}

test('search finds a word by its translation', async () => {
  await searchWords('jardin');
  expect(screen.getByLabelText('garden, jardín')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await searchWords('(.*');
  expect(screen.getByText('No words found')).toBeOnTheScreen();
});

test('the state filter keeps only words in that state', async () => {
  await searchWords('', {
    prepare: ({ actions }) => actions.recordAnswer('garden-noun', 'wt', true),
  });
  await pressControls('Learning');
  expect(screen.getByText('1 word')).toBeOnTheScreen();
});

test('the level filter removes words of other levels', async () => {
  await searchWords('jardin');
  await pressControls('C2');
  expect(screen.queryByLabelText('garden, jardín')).toBeNull();
});

describe('after marking two words as known in the list', () => {
  beforeEach(async () => {
    await searchWords('decisi');
    await pressControls(
      'Select words you know',
      /^decision,/,
      /^decisively,/,
      'I already know these (2)',
    );
  });

  test('both are mastered', () => {
    expect(screen.getAllByLabelText(/, Mastered$/)).toHaveLength(2);
  });

  test('Undo makes them new again', async () => {
    await pressControls('Undo');
    expect(screen.queryByLabelText(/, (Mastered|Learning)$/)).toBeNull();
  });
});

test('Word detail contrasts a collocation with a learner error', async () => {
  await openDecision();
  expect(screen.getByLabelText('Wrong: do a decision')).toBeOnTheScreen();
});

test('a family member opens its own detail', async () => {
  await openDecision();
  await pressControls('decide');
  expect(screen.getByTestId('headword')).toHaveTextContent('decide');
});

test('the slider sets the playback speed', async () => {
  const services = await openDecision();
  fireEvent(screen.getByLabelText('Speech speed'), 'valueChange', 0.5);
  await pressElement(screen.getAllByLabelText('Listen')[0]);
  expect(services.deviceVoice.utterances).toEqual([{ text: 'decision', rate: 0.5 }]);
});

test('a playing example highlights the spoken word', async () => {
  await openDecision();
  await pressControls('Listen');
  expect(screen.getByTestId('highlighted-word')).toHaveTextContent(
    decision.examples[1].split(' ')[1],
  );
});

test('“Add to review” makes the word due', async () => {
  await openDecision();
  await pressControls('Add to review', 'Back', 'Back');
  expect(screen.getByLabelText('1 review due')).toBeOnTheScreen();
});
