import { useWindowDimensions, type ScaledSize } from 'react-native';
import { useFontScale } from './fontScale';

export default function useScaledWindowDimensions(): ScaledSize {
  return { ...useWindowDimensions(), fontScale: useFontScale() };
}
