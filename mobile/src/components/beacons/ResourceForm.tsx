import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { EditorScreen } from '@/components/common/EditorScreen';
import { Card, FormField, Section } from '@/components/ui';
import {
  addResource,
  resourceFormOf,
  resourceFormSchema,
  rewriteResource,
} from '@/services/beacons/resources';
import { newId } from '@/utils/newId';
import type { BeaconInput, BeaconResource } from '@outdoor/contract/beacons';

export const ResourceForm = ({ resource }: { resource?: BeaconResource }) => {
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(resourceFormSchema),
    defaultValues: resourceFormOf(resource),
  });
  const { control } = form;
  const save = (input: BeaconInput): Promise<void> =>
    resource ? rewriteResource(resource.id, input) : addResource({ ...input, id });

  return (
    <EditorScreen title={resource ? 'Edit resource' : 'New resource'} form={form} save={save}>
      <Card className="gap-4">
        <FormField control={control} name="title" label="Title" />
        <FormField control={control} name="body" label="Text (optional)" kind="multiline" />
        <FormField
          control={control}
          name="url"
          label="Link (optional)"
          kind="url"
          icon="link-outline"
          placeholder="https://"
        />
      </Card>
      <Section title="Beacon">
        <Card className="gap-4">
          <FormField
            control={control}
            name="beaconUuid"
            label="UUID"
            kind="verbatim"
            hint="Copy all three values from the beacon’s label or its maker’s app."
          />
          <View className="flex-row gap-3">
            <FormField
              control={control}
              name="major"
              label="Major"
              kind="number"
              className="flex-1"
            />
            <FormField
              control={control}
              name="minor"
              label="Minor"
              kind="number"
              className="flex-1"
            />
          </View>
        </Card>
      </Section>
    </EditorScreen>
  );
};
