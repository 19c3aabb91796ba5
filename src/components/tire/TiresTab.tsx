export function TiresTab(): null {
  return null;
}
