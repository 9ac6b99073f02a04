import { useMutation } from '@tanstack/react-query';

import { Banner, Button, Text, toast } from '@/components/ui';
import { call } from '@/services/api/client';
import { ApiError, isRefusal, messageOf } from '@/services/api/errors';
import { readTextFile } from '@/services/documents/files';
import { pickDocument } from '@/services/documents/pick';
import { formatCount } from '@/utils/format';
import {
  PLACE_LIMITS,
  PLACES_CREDIT,
  PLACES_FILE_TOO_LONG,
  placesApi,
} from '@outdoor/contract/places';

export const AddPlaces = ({ onAdded }: { onAdded: () => Promise<unknown> }) => {
  const add = useMutation({
    mutationFn: async () => {
      // Systems disagree on the type of a CSV file, so the server judges it.
      const file = await pickDocument(['*/*']);
      if (!file) return;
      if ((file.sizeBytes ?? 0) > PLACE_LIMITS.fileCharacters) {
        throw new ApiError(413, { code: 'too_large', message: PLACES_FILE_TOO_LONG });
      }
      const text = await readTextFile(file.uri);
      const { added, alreadyKnown } = await call(placesApi.add, { body: { text } });
      await onAdded();
      const known = alreadyKnown > 0 ? `, ${alreadyKnown} listed already` : '';
      toast(`${formatCount(added, 'place')} added${known}`);
    },
  });

  return (
    <>
      <Text color="muted">
        A post is tagged with the nearest town. Add the school’s own places, such as a pond or a
        temple, and they are used wherever they are nearer. The file needs the columns Name,
        Latitude and Longitude.
      </Text>
      <Button title="Add from a CSV file" icon="add" busy={add.isPending} onPress={add.mutate} />
      {add.error && (
        <Banner
          tone="danger"
          title={isRefusal(add.error) ? 'Nothing was added' : undefined}
          message={messageOf(add.error)}
        />
      )}
      <Text variant="caption" color="muted">
        {PLACES_CREDIT}
      </Text>
    </>
  );
};
