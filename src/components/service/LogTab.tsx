export function LogTab(): null {
  return null;
}
