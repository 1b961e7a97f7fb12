import { describe, expect, it } from 'vitest';
import { runModel } from '..';
import { SAMPLE_NOTES } from '../testing';
import { materialOf, standInWithClient } from '../testing/fixtures';

describe('a run', () => {
  it('keeps exactly the 9 sound items of 12', async () => {
    const { model } = await standInWithClient({ malformed: 3 });
    const questions = await runModel(model, await materialOf(SAMPLE_NOTES));
    expect(questions.filter(({ writer }) => writer === 'model')).toHaveLength(9);
  });
});
