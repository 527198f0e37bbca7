import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { Fraunces_900Black } from '@expo-google-fonts/fraunces/900Black';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';

export const FONT_ASSETS = {
  Fraunces_700Bold,
  Fraunces_900Black,
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
};
