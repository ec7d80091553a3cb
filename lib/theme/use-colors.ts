import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/shared/colors';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

/** The colors of the phone's light or dark setting, for the provider of ColorsContext. */
export function useSystemColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
