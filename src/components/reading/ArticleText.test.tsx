import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { layOutArticle } from '../../domain/reading/layOutArticle';
import { ArticleText } from './ArticleText';

test('a highlight step re-renders only its own paragraph', () => {
  const renderedIndexes = new Set();
  const paragraphs = layOutArticle('One two.\n\nThree four.\n\nFive six.').map(
    ({ tokens, ...range }, index) =>
      Object.defineProperty(range, 'tokens', {
        get() {
          renderedIndexes.add(index);
          return tokens;
        },
      }),
  );
  const props = {
    paragraphs,
    learningKeys: new Set(),
    followedIndex: null,
    onPressWord: jest.fn(),
  };
  const createArticleElement = (highlight) => (
    <SafeAreaInsetsContext value={{ bottom: 0 }}>
      <ArticleText {...props} highlight={highlight} />
    </SafeAreaInsetsContext>
  );

  render(createArticleElement({ startIndex: 10, endIndex: 15 }));
  renderedIndexes.clear();
  screen.rerender(createArticleElement({ startIndex: 16, endIndex: 20 }));
  expect([...renderedIndexes]).toEqual([1]);
});
