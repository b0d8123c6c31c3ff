import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import stageLights from '@assets/stage-lights.jpg';
import { brandGradient, withOpacity } from '@/theme/colors';

const [, middleViolet, darkViolet] = brandGradient;

/** Fills its parent with stage lights that fade into violet. Text on it needs the dark theme. */
export function StageBackdrop() {
  return (
    <>
      <Image
        accessibilityIgnoresInvertColors
        alt=""
        source={stageLights}
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[withOpacity(middleViolet, 0.1), withOpacity(darkViolet, 0.85), darkViolet]}
        locations={[0, 0.6, 1]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
