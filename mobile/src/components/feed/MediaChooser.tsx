import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, View } from 'react-native';

import { PermissionNotice } from '@/components/media/PermissionNotice';
import { WebcamSheet } from '@/components/media/WebcamSheet';
import { Banner, IconTile, Text, type IconName } from '@/components/ui';
import { attachMedia, captureMessageOf } from '@/services/feed/capture';
import { locateDraft } from '@/services/feed/draftPlace';
import { draftKey, type DraftSlot } from '@/services/feed/drafts';
import { pickMedia, recoverPick, type PickRequest, type PickResult } from '@/services/mediaPicker';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';

interface Source extends Pick<PickRequest, 'kind' | 'source'> {
  title: string;
  icon: IconName;
}

const PHOTO: Source = { title: 'Take photo', icon: 'camera', kind: 'photo', source: 'camera' };
const VIDEO: Source = { title: 'Record video', icon: 'videocam', kind: 'video', source: 'camera' };
const ALBUM: Source = { title: 'From album', icon: 'images', kind: 'any', source: 'album' };

interface MediaChooserProps {
  slot: DraftSlot;
  /** Once the draft has its picture, the room is better spent on what follows. */
  compact: boolean;
}

/** The camera and the album, and why the last attempt with either came to nothing. */
export const MediaChooser = ({ slot, compact }: MediaChooserProps) => {
  const key = draftKey(slot);
  const [outcome, setOutcome] = useState<PickResult | null>(null);
  const sources: Source[] = slot.taskId
    ? [PHOTO, { ...ALBUM, kind: 'photo' }]
    : [PHOTO, VIDEO, ALBUM];

  const accept = async (result: PickResult | null): Promise<void> => {
    if (!result) return;
    setOutcome(result);
    if (result.status !== 'picked') return;
    try {
      await attachMedia(key, result.media);
      await locateDraft(slot);
    } catch (error) {
      setOutcome({ status: 'failed', message: captureMessageOf(error) });
    }
  };

  const acceptRecovered = useEffectEvent(accept);
  useEffect(() => void recoverPick(key).then(result => acceptRecovered(result)), [key]);

  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        {sources.map(({ title, icon, kind, source }) => (
          <Pressable
            key={title}
            role="button"
            onPress={() => void pickMedia({ purpose: key, kind, source }).then(accept)}
            className="flex-1 items-center justify-center gap-2 rounded-2xl border border-line bg-card px-1 py-3 active:opacity-70"
          >
            {!compact && <IconTile icon={icon} />}
            <Text
              variant="small"
              bold
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
              className="text-center"
            >
              {title}
            </Text>
          </Pressable>
        ))}
      </View>
      {outcome?.status === 'denied' && <PermissionNotice permission={outcome.permission} />}
      {outcome?.status === 'failed' && <Banner tone="danger" message={outcome.message} />}
      <WebcamSheet />
    </View>
  );
};
