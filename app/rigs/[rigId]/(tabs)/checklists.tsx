export { ChecklistsTab as default } from '@/components/checklist/ChecklistsTab';
