export function ChecklistsTab(): null {
  return null;
}
