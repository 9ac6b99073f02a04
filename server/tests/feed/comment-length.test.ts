import { expect } from 'vitest';

import { commentsApi } from '@outdoor/contract/feed';

import { refusal, test } from '../support/fixtures';
import { postPhoto } from '../support/posts';

test('a comment has 1 to 300 characters, and an emoji is one', async ({ school }) => {
  const { pupil, course } = await school.outing();
  const params = { id: (await postPhoto(pupil, course.id)).id };
  const comment = (text: string) => pupil.call(commentsApi.create, { params, body: { text } });

  for (const text of ['', '  ', 'a'.repeat(301)]) {
    await expect(comment(text)).rejects.toMatchObject(refusal(400, { field: 'text' }));
  }
  for (const text of ['a', '👨‍👩‍👧'.repeat(300)]) {
    expect(await comment(text)).toMatchObject({ text });
  }
});
