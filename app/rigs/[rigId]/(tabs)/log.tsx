export { LogTab as default } from '@/components/service/LogTab';
