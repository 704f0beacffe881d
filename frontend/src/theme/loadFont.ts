import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { loadAsync } from 'expo-font';
import type { Font } from './typography';

const FILES = {
  standard: { Inter_400Regular, Inter_600SemiBold, Inter_700Bold },
  readable: { Lexend_400Regular, Lexend_600SemiBold },
};

export const loadFont = (font: Font): Promise<unknown> => loadAsync(FILES[font]);
