export function CostsTab(): null {
  return null;
}
