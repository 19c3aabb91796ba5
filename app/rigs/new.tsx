export { RigFormScreen as default } from '@/components/rig/RigFormScreen';
