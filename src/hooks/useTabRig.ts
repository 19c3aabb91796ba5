import { createContext, useContext } from 'react';

import type { Rig } from '@/domain/rig/rig';

export const TabRigContext = createContext<Rig | null>(null);

/** Returns the rig whose detail screen contains the calling tab. */
export function useTabRig(): Rig {
  const rig = useContext(TabRigContext);
  if (!rig) throw new Error('useTabRig requires a RigDetailScreen ancestor.');
  return rig;
}
