export function TasksTab(): null {
  return null;
}
