import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_400Regular_Italic } from '@expo-google-fonts/nunito-sans/400Regular_Italic';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { useFonts } from 'expo-font';

/** Loads the bundled fonts. True once they are in, or have failed and the system's must do. */
export function useTypefaces(): boolean {
  const [loaded, error] = useFonts({
    Fredoka_600SemiBold,
    NunitoSans_400Regular,
    NunitoSans_400Regular_Italic,
    NunitoSans_700Bold,
  });
  return loaded || error !== null;
}
