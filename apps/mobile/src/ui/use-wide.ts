import { useWindowDimensions } from 'react-native';
import { sizes } from './theme';

export function useWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
