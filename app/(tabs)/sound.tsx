export { SoundScreen as default } from '@/src/screens/SoundScreen';
