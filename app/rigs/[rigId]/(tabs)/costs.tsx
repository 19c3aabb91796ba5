export { CostsTab as default } from '@/components/cost/CostsTab';
