import { foldText } from '@/utils/foldText';

/** Returns "service date" for "ServiceDate", "service_date" and "SERVICE DATE:". */
export function toWords(text: string): string {
  return foldText(text.replace(/([a-z])(?=[A-Z][a-z])/g, '$1 '))
    .replace(/[^a-z\d#]+/g, ' ')
    .trim();
}

/** Returns "odometer" for "Odometer (mi.)": a key for comparing names exactly. */
export function toKey(text: string): string {
  return foldText(text).replace(/\(.*|[^a-z\d]/g, '');
}

/** Returns a key that is equal for "Truck", "TRUCK" and "truck.", in any script. */
export function toVehicleKey(name: string): string {
  return foldText(name).replace(/[\s.]/g, '');
}
