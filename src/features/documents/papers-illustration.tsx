import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';

const VIEW_BOX_WIDTH = 260;
const VIEW_BOX_HEIGHT = 240;
const TEXT_LINE_WIDTHS = [84, 68, 52, 84, 64];

/** A passport, a bill with its due date marked, and a bell. The papers keep their colours in the dark theme. */
export function PapersIllustration({ height }: { height: number }) {
  const colors = useColors();
  const { light, dark } = COLORS;
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Circle cx={130} cy={120} r={118} fill={colors.accentTint} />
        <G transform="rotate(-13 72 124)">
          <Rect x={22} y={59} width={104} height={142} rx={12} fill={colors.shadow} />
          <Rect x={20} y={53} width={104} height={142} rx={12} fill={light.violet} />
          <G fill="none" stroke={light.violetTint} strokeWidth={3} strokeLinecap="round">
            <Circle cx={62} cy={110} r={20} />
            <Ellipse cx={62} cy={110} rx={9} ry={20} />
            <Path d="M42 110h40M44 152h36M52 163h20" />
          </G>
        </G>
        <G transform="rotate(6 160 112)">
          <Rect x={92} y={32} width={134} height={172} rx={14} fill={colors.shadow} />
          <Rect x={96} y={26} width={128} height={172} rx={12} fill={light.surface} />
          <Rect x={112} y={43} width={42} height={12} rx={4} fill={light.accent} />
          {TEXT_LINE_WIDTHS.map((width, index) => (
            <Rect
              key={index}
              x={112}
              y={70 + index * 15}
              width={width}
              height={5}
              rx={2.5}
              fill={light.border}
            />
          ))}
          <Rect
            x={110}
            y={152}
            width={70}
            height={24}
            rx={7}
            fill={light.warningTint}
            stroke={dark.warning}
            strokeWidth={2}
          />
          <Path d="M122 164h8m8 0h8m8 0h14" stroke={light.warning} strokeWidth={4} strokeLinecap="round" />
        </G>
        <Circle cx={218} cy={195} r={31} fill={colors.shadow} />
        <Circle cx={218} cy={190} r={30} fill={dark.warning} />
        <Path
          d="M206 197h24c-2.5-3-4-5.5-4-12a8 8 0 0 0-16 0c0 6.5-1.5 9-4 12Zm9.5 5a3 3 0 0 0 5 0"
          fill="none"
          stroke={dark.warningTint}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
