import { textProblem } from '../../src/services/results.js';

test('a length limit counts what a person sees as characters', () => {
  expect(textProblem('👨‍👩‍👧🇯🇵', { max: 2 })).toBeNull();
  expect(textProblem('ﾊﾟｽ', { max: 2 })).toBeNull();
  expect(textProblem('病院へ', { max: 2 })).toEqual({
    key: 'common.errors.tooLong',
    values: { max: 2 },
  });
});

test('only a required text may not be empty', () => {
  expect(textProblem('', { max: 2 })).toBeNull();
  expect(textProblem('', { required: true, max: 2 }).key).toBe('common.errors.required');
});
