import { create } from 'zustand';

/** Whom a map keeps in view. `people` with one id is a chosen person. */
export type MapFocus =
  | { kind: 'all' }
  | { kind: 'group'; groupId: string }
  | { kind: 'people'; ids: string[] }
  | { kind: 'unplaced' };

/** By course, and outside the Map tab, so that the safety board can point it at someone. */
export const useMapFocusStore = create<Record<string, MapFocus | undefined>>(() => ({}));

export const focusMap = (courseId: string, focus: MapFocus): void =>
  useMapFocusStore.setState({ [courseId]: focus });
