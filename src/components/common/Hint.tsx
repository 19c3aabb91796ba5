import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface HintProps {
  children: ReactNode;
  align?: 'center' | 'right';
}

/** Secondary text: a subtitle, a label or an explanation. */
export function Hint({ children, align }: HintProps): ReactNode {
  return (
    <AppText variant="detail" color="secondaryText" align={align}>
      {children}
    </AppText>
  );
}
