import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

interface PreviewState {
  clockOffsetMs: number;
  isCameraAllowed: boolean;
}

/** The simulated phone's settings. The panel changes them, and they survive a reload. */
export const previewState = createStore<PreviewState>()(
  persist((): PreviewState => ({ clockOffsetMs: 0, isCameraAllowed: true }), { name: 'preview' }),
);
