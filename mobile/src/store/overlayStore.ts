import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the button that agrees. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

interface OverlayState {
  /** Open sheets, the topmost last. */
  sheets: ReadonlyMap<string, ReactNode>;
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  toast: { message: string; tone: 'success' | 'danger' } | null;
  /** Sheets leave room for the help button while it floats above them. */
  helpButtonShown: boolean;
}

export const useOverlayStore = create<OverlayState>(() => ({
  sheets: new Map(),
  question: null,
  toast: null,
  helpButtonShown: false,
}));

export const setSheet = (id: string, content: ReactNode): void =>
  useOverlayStore.setState(state => {
    const sheets = new Map(state.sheets);
    if (content) sheets.set(id, content);
    else sheets.delete(id);
    return { sheets };
  });

export const dismissQuestion = (): void => useOverlayStore.getState().question?.answer(false);

/** Asks before an action, and resolves to whether the user agreed. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise(resolve => {
    dismissQuestion();
    const answer = (agreed: boolean): void => {
      useOverlayStore.setState({ question: null });
      resolve(agreed);
    };
    useOverlayStore.setState({ question: { ...question, answer } });
  });

export const toast = (message: string, tone: 'success' | 'danger' = 'success'): void =>
  useOverlayStore.setState({ toast: { message, tone } });
