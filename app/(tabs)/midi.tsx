export { MidiScreen as default } from '@/src/screens/MidiScreen';
