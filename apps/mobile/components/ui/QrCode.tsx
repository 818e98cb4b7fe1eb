import createQrCode from 'qrcode-generator';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createGridPath } from '@/components/arcade/gridPath';
import { RADIUS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

// ISO/IEC 18004 requires a light margin of four modules.
const QUIET_ZONE_MODULES = 4;

interface QrCodeProps {
  /** ASCII text, such as a URL. */
  value: string;
  label: string;
  size?: number;
}

function encodeQrRows(value: string): string[] {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(value);
  qrCode.make();
  const indexes = [...Array(qrCode.getModuleCount()).keys()];
  return indexes.map((row) =>
    indexes.map((column) => (qrCode.isDark(row, column) ? '#' : '.')).join(''),
  );
}

export function QrCode({ value, label, size = 180 }: QrCodeProps) {
  const { colors } = useTheme();
  const rows = useMemo(() => encodeQrRows(value), [value]);
  const extent = rows.length + 2 * QUIET_ZONE_MODULES;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors.qrLight }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`${-QUIET_ZONE_MODULES} ${-QUIET_ZONE_MODULES} ${extent} ${extent}`}
      >
        <Path d={createGridPath(rows, '#')} fill={colors.qrDark} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center', borderRadius: RADIUS } });
