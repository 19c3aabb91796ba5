export { GarageCostsScreen as default } from '@/components/cost/GarageCostsScreen';
