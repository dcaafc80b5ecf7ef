export { TabLayout as default } from '@/src/screens/TabLayout';
