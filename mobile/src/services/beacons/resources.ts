import { z } from 'zod';

import { beaconsQuery } from '@/hooks/useBeacons';
import { call } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { holdsAll } from '@/utils/holdsAll';
import { typedNumber } from '@/utils/typedNumber';
import {
  beaconInputSchema,
  beaconsApi,
  type BeaconInput,
  type BeaconResource,
} from '@outdoor/contract/beacons';

const rules = beaconInputSchema.shape;

export const resourceFormSchema = beaconInputSchema.extend({
  major: z.string().transform(typedNumber).pipe(rules.major),
  minor: z.string().transform(typedNumber).pipe(rules.minor),
});

export const resourceFormOf = (resource?: BeaconResource): z.input<typeof resourceFormSchema> => ({
  title: resource?.title ?? '',
  body: resource?.body ?? '',
  url: resource?.url ?? '',
  beaconUuid: resource?.beaconUuid ?? '',
  major: String(resource?.major ?? ''),
  minor: String(resource?.minor ?? ''),
});

export const refreshResources = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: beaconsQuery.queryKey });

export const rewriteResource = (id: string, body: BeaconInput): Promise<void> =>
  call(beaconsApi.update, { params: { id }, body }).then(refreshResources);

export const addResource = async (body: BeaconInput): Promise<void> => {
  const stored = await call(beaconsApi.create, { body });
  await (holdsAll(stored, body) ? refreshResources() : rewriteResource(stored.id, body));
};

export const removeResource = (id: string): Promise<void> =>
  call(beaconsApi.remove, { params: { id } }).then(refreshResources);
