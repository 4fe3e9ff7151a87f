import type { Chart } from '@storelog/domain/chart/chart';
import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { COLOURS, tint } from '../../theme/colours';
import { FONTS } from '../../theme/type';
import { MARK_LOOKS, type Mark } from './markLooks';

const LABEL = { fontFamily: FONTS.medium, fontSize: 14, fill: COLOURS.hint };
/** From the middle of a label to its baseline. */
const BASELINE = 5;

interface ChartDrawingProps {
  chart: Chart;
  width: number;
  height: number;
}

/** A dozen paths, however many readings there are. */
export const ChartDrawing = memo(function ChartDrawing({ chart, width, height }: ChartDrawingProps): ReactElement {
  const { plot, valueTicks, dateTicks } = chart;
  const grid = [
    ...valueTicks.map(({ y }) => `M${plot.left},${y}H${plot.right}`),
    ...dateTicks.map(({ x }) => `M${x},${plot.top}V${plot.bottom}`),
  ].join('');
  return (
    <Svg width={width} height={height}>
      <Path d={grid} stroke={COLOURS.divider} />
      <Path d={chart.band} fill={tint('done')} />
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Path d={chart.limits} stroke={COLOURS.done} strokeOpacity={0.6} />
        <Path d={`M${plot.left},${plot.bottom}H${plot.right}`} stroke={COLOURS.edge} />
        <Path d={chart.gaps} stroke={COLOURS.hint} strokeWidth={1.5} strokeDasharray="1 5" />
        <Path d={chart.line} stroke={COLOURS.ink} strokeWidth={chart.isDense ? 1.25 : 2} />
      </G>
      {(Object.keys(MARK_LOOKS) as Mark[]).map((mark) => (
        <Path key={mark} testID={`${mark}-marks`} d={chart.marks[mark]} {...MARK_LOOKS[mark]} />
      ))}
      {valueTicks.map(({ y, text }) => (
        <Text key={text} {...LABEL} x={plot.left - 8} y={y + BASELINE} textAnchor="end">
          {text}
        </Text>
      ))}
      {dateTicks.map(({ labelX, text }) => (
        <Text key={labelX} {...LABEL} x={labelX} y={height - BASELINE} textAnchor="middle">
          {text}
        </Text>
      ))}
      {chart.wild.map(({ x, y, text, anchor }) => (
        <Text key={`${x} ${y}`} {...LABEL} fill={COLOURS.range} x={x} y={y + BASELINE} textAnchor={anchor}>
          {text}
        </Text>
      ))}
    </Svg>
  );
});
