import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { ZillaSlab_600SemiBold } from '@expo-google-fonts/zilla-slab/600SemiBold';
import { loadAsync } from 'expo-font';

import { fonts } from './theme';

/** Resolves once text can be drawn, in the system's font if ours would not load. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.slab]: ZillaSlab_600SemiBold,
    [fonts.sans]: IBMPlexSans_400Regular,
    [fonts.sansBold]: IBMPlexSans_600SemiBold,
  }).catch(() => {});
}
