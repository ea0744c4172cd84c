import { flagColors } from '@bunting/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

const FLAG = 34;
const PITCH = 39;

/** Bunting's mark: a string of flags across the screen. */
export function Flags(): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden>
      <Svg width={width} height={FLAG}>
        {Array.from({ length: Math.ceil(width / PITCH) }, (_, flag) => (
          <Path
            key={flag}
            d={`M${flag * PITCH + 2} 0h${FLAG}l${-FLAG / 2} ${FLAG}z`}
            fill={flagColors[flag % flagColors.length]}
          />
        ))}
      </Svg>
    </View>
  );
}
