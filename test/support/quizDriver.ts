import { fireEvent, screen, within } from '@testing-library/react-native';

import { getMeaning, getSpokenText } from '../../src/domain/words/word';
import { advanceTime, pressControls, pressElement } from './appDriver';
import { fullWordBank } from './fullWordBank';

const allWords = fullWordBank.listWordIds({}).map(fullWordBank.getWord);

/** The words of a locked B1 learner's first session, in order. */
export const firstSessionWords = allWords
  .filter((word) => word.freeTier && word.level === 'B1')
  .slice(0, 10);

export function getOptionLabels() {
  return screen.queryAllByTestId('answer-option').map((option) => option.props.accessibilityLabel);
}

function sortTiles(tiles) {
  return tiles.toSorted().join(' ');
}

async function arrangeSentence() {
  const tileArea = within(screen.getByTestId('available-tiles'));
  const sortedTiles = sortTiles(
    tileArea.getAllByRole('button').map((tile) => tile.props.accessibilityLabel),
  );
  const answerTiles = allWords
    .map((word) => word.examples[1].split(' '))
    .find((tiles) => sortTiles(tiles) === sortedTiles);
  answerTiles.forEach((tile) => fireEvent.press(tileArea.getAllByLabelText(tile)[0]));
  await pressControls('Check');
}

/** Works out the right option from what the learner can see and hear. */
function findCorrectOption(services) {
  const options = getOptionLabels();
  const candidates = allWords.filter((word) => options.includes(word.headword));
  if (screen.queryByText('What do you hear?')) {
    return candidates.find(
      (word) => getSpokenText(word) === services.deviceVoice.utterances.at(-1).text,
    ).headword;
  }
  if (screen.queryByText('Choose the meaning')) {
    const headword = screen.getByTestId('headword').props.children;
    const meanings = allWords
      .filter((word) => word.headword === headword)
      .flatMap((word) => [getMeaning(word, 'es'), word.definition]);
    return options.find((option) => meanings.includes(option));
  }
  const isShown = (text) => screen.queryByText(text, { includeHiddenElements: true });
  return candidates.find((word) => isShown(word.definition) || isShown(word.examples[0])).headword;
}

export async function answerCorrectly(services) {
  if (screen.queryByTestId('available-tiles')) return arrangeSentence();
  await pressElement(
    screen.getAllByTestId('answer-option')[getOptionLabels().indexOf(findCorrectOption(services))],
  );
}

export async function answerCards(services, cardCount) {
  for (let index = 0; index < cardCount; index += 1) {
    await answerCorrectly(services);
    await pressControls('Continue');
  }
}

export async function holdMicrophone(services, result, durationMs = 1000) {
  services.speechRecognizer.getResult = () => result;
  fireEvent(screen.getByLabelText('Record'), 'pressIn');
  await advanceTime(durationMs);
  fireEvent(screen.getByLabelText('Stop recording'), 'pressOut');
  await advanceTime();
}

/** Plays the sentence of the speaking card, then says exactly what was played. */
export async function repeatSentence(services) {
  await pressControls('Listen');
  await holdMicrophone(services, { text: services.deviceVoice.utterances.at(-1).text });
}
