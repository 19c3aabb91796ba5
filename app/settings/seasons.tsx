export { SeasonsScreen as default } from '@/components/settings/SeasonsScreen';
