import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Tone } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../Icon';

const WIDTH = 180;
const HEIGHT = 140;

/** Two ledger cards on a tinted disc; the front card carries `icon`. */
export function Illustration({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={90} cy={70} r={66} fill={colors[`${tone}Tint`]} />
        <G transform="rotate(-11 90 70)">
          <Rect x={44} y={26} width={72} height={88} rx={14} fill={colors.track} />
        </G>
        <Rect
          x={54}
          y={24}
          width={76}
          height={94}
          rx={14}
          fill={colors.card}
          stroke={colors.border}
        />
        <Rect x={68} y={86} width={48} height={6} rx={3} fill={colors.track} />
        <Rect x={76} y={98} width={32} height={6} rx={3} fill={colors.border} />
        <Path
          d="M152 22v14M145 29h14"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={22} cy={98} r={4} fill={colors.accent} />
        <Circle cx={160} cy={104} r={5} fill="none" stroke={colors.track} strokeWidth={2.5} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={38} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT },
  icon: { position: 'absolute', top: 37, left: 54, width: 76, alignItems: 'center' },
});
