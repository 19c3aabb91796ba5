import type { Settings } from '@/domain/settings/settings';
import type { Formatter } from '@/utils/formatter';

/** The inputs of a function that describes a record in the owner's locale, units and currency. */
export interface TextContext {
  formatter: Formatter;
  settings: Settings;
}
