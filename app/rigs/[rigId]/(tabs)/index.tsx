export { TasksTab as default } from '@/components/task/TasksTab';
