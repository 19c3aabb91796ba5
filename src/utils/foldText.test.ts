import { foldText } from './foldText';

it('replaces full-width characters', () => {
  expect(foldText('ＲＶ１２')).toBe('rv12');
});
