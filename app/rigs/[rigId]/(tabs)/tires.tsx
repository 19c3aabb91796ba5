export { TiresTab as default } from '@/components/tire/TiresTab';
