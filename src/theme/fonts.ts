import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { loadAsync } from 'expo-font';

import { MONO_FONT_FAMILY } from './typography';

/** Never rejects: the flute is playable with the system font. */
export async function loadFonts(): Promise<void> {
  await Promise.allSettled([
    loadAsync({ [MONO_FONT_FAMILY]: JetBrainsMono_500Medium, ...MaterialCommunityIcons.font }),
  ]);
}
