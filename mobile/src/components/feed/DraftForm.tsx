import { useState } from 'react';
import { z } from 'zod';

import { Banner, Button, Screen, TextField } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import {
  changeDraft,
  discardDraft,
  draftKey,
  type Draft,
  type DraftSlot,
} from '@/services/feed/drafts';
import { confirm } from '@/store/overlayStore';
import { FEED_LIMITS, newPostSchema } from '@outdoor/contract/feed';
import { countCharacters } from '@outdoor/contract/fields';

import { DraftInvitation } from './DraftInvitation';
import { DraftPreview } from './DraftPreview';
import { MediaChooser } from './MediaChooser';
import { PictureAndWords } from './PictureAndWords';
import { PlaceField } from './PlaceField';

const wordsSchema = newPostSchema.pick({ caption: true, placeName: true });

interface DraftFormProps {
  slot: DraftSlot;
  draft: Draft;
  /** Why the last attempt to post it failed. */
  problem: string | null;
  onPost: () => void;
}

/** Each change goes straight into the stored draft, so leaving the screen loses nothing. */
export const DraftForm = ({ slot, draft, problem, onPost }: DraftFormProps) => {
  const key = draftKey(slot);
  const [tried, setTried] = useState(false);
  const { error } = wordsSchema.safeParse(draft);
  const errors = error && z.flattenError(error).fieldErrors;

  const post = (): void => {
    setTried(true);
    if (draft.media && !error) onPost();
  };
  const discard = useAction(async () => {
    if (!(await confirm({ title: 'Discard this draft?', action: 'Discard', destructive: true }))) {
      return;
    }
    setTried(false);
    await discardDraft(key);
  });

  const picture = (
    <>
      {draft.media ? (
        <DraftPreview key={draft.media.name} media={draft.media} />
      ) : (
        <DraftInvitation forTask={!!slot.taskId} />
      )}
      <MediaChooser slot={slot} compact={!!draft.media} />
    </>
  );

  const words = (
    <>
      <TextField
        label="Caption"
        kind="multiline"
        placeholder="What did you find?"
        value={draft.caption}
        onChangeText={caption => void changeDraft(key, { caption })}
        hint={`${countCharacters(draft.caption)} of ${FEED_LIMITS.caption} characters`}
        error={errors?.caption?.[0]}
      />
      <PlaceField slot={slot} draft={draft} error={errors?.placeName?.[0]} />
      {tried && !draft.media && <Banner tone="danger" message="Add a photo or a video first." />}
      {!!problem && <Banner tone="danger" message={problem} />}
      <Button title="Post" icon="paper-plane" onPress={post} />
      {(!!draft.media || !!draft.caption) && (
        <Button title="Discard draft" variant="plain" onPress={discard.run} />
      )}
    </>
  );

  return (
    <Screen wide>
      <PictureAndWords picture={picture} words={words} />
    </Screen>
  );
};
