import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useScanLinesEnabled } from '@/lib/theme/scanLines';
import { useTheme } from '@/lib/theme/useTheme';

/** Covers its parent with scan lines, drawn as one dashed stroke as wide as the parent. */
export function ScanLines() {
  const { colors } = useTheme();
  const isEnabled = useScanLinesEnabled();
  const [size, handleLayout] = useLayoutSize();
  if (!isEnabled) return null;

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.overlay]}
      testID="scan-lines"
    >
      {size && (
        <Svg width={size.width} height={size.height}>
          <Path
            d={`M${size.width / 2} 0V${size.height}`}
            stroke={colors.scanLine}
            strokeWidth={size.width}
            strokeDasharray={[1, 2]}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
