import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import type { TextVariant } from '@/constants/theme';
import { formatTotals } from '@/domain/cost/costText';
import type { CurrencyTotal } from '@/domain/cost/costTotals';
import { useTextContext } from '@/hooks/useGarage';

interface AmountsProps {
  totals: readonly CurrencyTotal[];
  variant: TextVariant;
  /** The variant of each currency after the first. */
  secondaryVariant?: TextVariant;
  align?: 'right';
}

/** One line per currency. */
export function Amounts({
  totals,
  variant,
  secondaryVariant = variant,
  align,
}: AmountsProps): ReactNode {
  const textContext = useTextContext();
  return formatTotals(totals, textContext).map((amount, index) => (
    <AppText key={amount} variant={index === 0 ? variant : secondaryVariant} align={align}>
      {amount}
    </AppText>
  ));
}
