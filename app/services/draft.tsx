export { DraftRecoveryScreen as default } from '@/components/service/DraftRecoveryScreen';
