import { layOutArticle } from './layOutArticle';

test('a token of a later paragraph is indexed from the start of the text', () => {
  expect(layOutArticle('One.\n\nTwo.')[1].tokens[0]).toMatchObject({ text: 'Two', startIndex: 6 });
});

test('a paragraph of 2,000 characters is split between sentences', () => {
  expect(layOutArticle('This is a sentence. '.repeat(100))).toHaveLength(3);
});
