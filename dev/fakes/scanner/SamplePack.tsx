import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

/** The widths, in modules, of the alternating bars and spaces of an EAN-13 symbol. */
const ELEMENT_WIDTHS = '11132113211112311233211112311111321132112221321122212122111';
const MODULE_WIDTH = 1.8;

function createBarsPath(): string {
  let offset = 0;
  return [...ELEMENT_WIDTHS]
    .map((moduleCount, index) => {
      const width = Number(moduleCount) * MODULE_WIDTH;
      offset += width;
      return index % 2 === 0 ? `M${offset} 0v78h-${width}V0Z` : '';
    })
    .join('');
}

/** A drawing of a box held in front of shop shelves. */
export function SamplePack({ isTorchOn }: { isTorchOn: boolean }): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width='100%' height='100%' viewBox='0 0 360 620' preserveAspectRatio='xMidYMid slice'>
        <Rect width={360} height={620} fill='#39352F' />
        <Path d='M0 40h70v130H0ZM250 230h110v150H250ZM0 450h90v140H0Z' fill='#5B4A3A' />
        <Path d='M84 20h110v150H84ZM0 240h80v140H0ZM270 440h90v150h-90Z' fill='#3F5560' />
        <Path d='M210 56h150v114H210ZM110 470h140v120H110Z' fill='#56603F' />
        <Path d='M0 178h360M0 388h360M0 598h360' stroke='#7B756A' strokeWidth={16} />
        <G transform='rotate(-3 180 310)'>
          <Path d='m322 112 20 16v392l-20 14Z' fill='#B98F45' />
          <Rect x={34} y={112} width={290} height={422} rx={4} fill='#E6BE6E' />
          <Path d='M34 112h290v70c-90 34-190-20-290 18Z' fill='#28506B' />
          <Circle cx={82} cy={150} r={22} fill='#F7E9C8' />
          <Path
            d='M124 140h150M124 162h96'
            stroke='#F7E9C8'
            strokeWidth={11}
            strokeLinecap='round'
          />
          <Rect x={78} y={254} width={204} height={112} rx={6} fill='#FFFDF7' />
          <Path d={createBarsPath()} transform='translate(94 266)' fill='#1D1B18' />
          <Path d='M100 353h160' stroke='#1D1B18' strokeWidth={7} strokeDasharray='6 6.8' />
          <Path
            d='M60 420h238M60 438h226M60 456h238M60 474h204M60 500h132'
            stroke='#7A5B22'
            strokeWidth={6}
            strokeLinecap='round'
            strokeDasharray='34 12 18 12 46 12'
          />
        </G>
        <Rect width={360} height={620} fill='#000' opacity={isTorchOn ? 0 : 0.22} />
      </Svg>
    </View>
  );
}
