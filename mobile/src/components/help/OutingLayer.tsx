import type { ReactNode } from 'react';

/** Wraps the signed-in screens with what must show on all of them during an outing. */
export const OutingLayer = ({ children }: { children: ReactNode }) => <>{children}</>;
