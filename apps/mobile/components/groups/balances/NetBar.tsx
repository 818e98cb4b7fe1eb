import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getBalanceTone } from '@/lib/ledger/balances';
import { getToneColor } from '@/lib/theme/themes';
import { useTheme } from '@/lib/theme/useTheme';

/** On each side of the axis. */
const MAX_SEGMENT_COUNT = 10;
const SEGMENT_PITCH = 4;
const SEGMENT_WIDTH = 3;
const HALF_WIDTH = MAX_SEGMENT_COUNT * SEGMENT_PITCH + 1;

interface NetBarProps {
  netCents: number;
  /** The absolute net that fills one side. */
  maxCents: number;
}

/** A decorative bar that grows right from a centre axis for a creditor, and left for a debtor. */
export function NetBar({ netCents, maxCents }: NetBarProps) {
  const theme = useTheme();
  const direction = Math.sign(netCents);
  const segmentCount = direction && Math.ceil((Math.abs(netCents) / maxCents) * MAX_SEGMENT_COUNT);
  const path = Array.from(
    { length: segmentCount },
    (_, index) =>
      `M${direction * (index * SEGMENT_PITCH + 1)} 1h${direction * SEGMENT_WIDTH}v1h${-direction * SEGMENT_WIDTH}z`,
  ).join('');

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-HALF_WIDTH} 0 ${2 * HALF_WIDTH} 3`}
        preserveAspectRatio="none"
      >
        <Path d="M-0.35 0h0.7v3h-0.7z" fill={theme.colors.border} />
        {segmentCount > 0 && <Path d={path} fill={getToneColor(theme, getBalanceTone(netCents))} />}
      </Svg>
    </View>
  );
}
