import { create } from 'zustand';

import { playChime } from './sounds';
import type { LocalNotification } from './types';

/** The notices waiting in the open app. The first urgent and the first quiet one are on show. */
export const useBannerStore = create<{ banners: LocalNotification[] }>(() => ({ banners: [] }));

/** A class joining in one minute must not leave minutes of banners behind it. */
const QUIET_BACKLOG = 3;

export const showBanner = (banner: LocalNotification): void => {
  const all = [banner, ...useBannerStore.getState().banners.filter(({ id }) => id !== banner.id)];
  const quiet = all.filter(({ priority }) => priority === 'normal');
  const loud = all.filter(({ priority }) => priority !== 'normal');
  useBannerStore.setState({ banners: [...loud, ...quiet.slice(0, QUIET_BACKLOG)] });
  if (banner.priority !== 'normal') playChime();
};

export const dismissBanner = (id: string): void =>
  useBannerStore.setState(({ banners }) => ({ banners: banners.filter(one => one.id !== id) }));

export const clearBanners = (): void => useBannerStore.setState({ banners: [] });
