import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { skipToken, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { z } from 'zod';

import { call } from '@/services/api/client';
import { serverInfoApi } from '@outdoor/contract/server-info';
import { HOUR, SECOND } from '@outdoor/contract/time';

const TIMEOUT_MS = 10 * SECOND;
const ENTITIES: Record<string, string> = { '&copy;': '©', '&amp;': '&', '&nbsp;': ' ' };

export interface MapTiles {
  style: StyleSpecification;
  credit: string;
  creditUrl: string | null;
}

const sourceSchema = z.looseObject({
  url: z.string().optional(),
  attribution: z.string().optional(),
});
const styleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.record(z.string(), sourceSchema),
  layers: z.array(z.looseObject({ type: z.string() })),
});

// Not the app's client: a tile provider must never get our token, nor switch on the offline bar.
const download = async (url: string): Promise<unknown> =>
  (await axios.get<unknown>(url, { timeout: TIMEOUT_MS })).data;

const creditOf = async ({ attribution, url }: z.infer<typeof sourceSchema>): Promise<string> =>
  attribution ??
  (url?.startsWith('http') ? (sourceSchema.parse(await download(url)).attribution ?? '') : '');

const loadTiles = async (styleUrl: string): Promise<MapTiles> => {
  const style = styleSchema.parse(await download(styleUrl));
  const html = [...new Set(await Promise.all(Object.values(style.sources).map(creditOf)))].join(
    ' '
  );
  return {
    style: style as StyleSpecification,
    credit: html
      .replace(/<[^<>]*>/g, '')
      .replace(/&\w+;/g, entity => ENTITIES[entity] ?? entity)
      .trim(),
    creditUrl: [...html.matchAll(/href=["'](https:[^"']+)/g)].at(-1)?.[1] ?? null,
  };
};

/**
 * The school's map style, or null while there is none to draw. The map never waits for it: it
 * opens on the plain grid. It is kept on the device, so that cached tiles still show offline.
 */
export const useMapTiles = (): { tiles: MapTiles | null; expected: boolean } => {
  const { data: config } = useQuery({
    queryKey: ['config'],
    queryFn: () => call(serverInfoApi.config, {}),
    meta: { persist: true },
  });
  const url = config?.mapStyleUrl;
  const { data, isError } = useQuery({
    queryKey: ['map-style', url],
    queryFn: url ? () => loadTiles(url) : skipToken,
    staleTime: HOUR,
    meta: { persist: true },
  });
  return { tiles: data ?? null, expected: !!url && !isError };
};
