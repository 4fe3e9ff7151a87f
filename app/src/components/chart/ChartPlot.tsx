import { chartOf, type ChartInput } from '@storelog/domain/chart/chart';
import type { Spot } from '@storelog/domain/chart/paths';
import { pointAt } from '@storelog/domain/chart/picking';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { stopSidewaysFlings } from '../../services/flings';
import { ChartDrawing } from './ChartDrawing';

/** A glove rolls as it lands, so a touch may wander this far before it is a drag or a scroll. */
const SLIP = 12;
const RING = 24;

interface ChartPlotProps extends Omit<ChartInput, 'width'> {
  /** What the chart shows, in words. */
  label: string;
  picked: UnitReading | undefined;
  /** Must keep its identity. */
  onPick: (reading: UnitReading) => void;
}

/** A tap or a sideways drag picks a reading. A drag up or down is left to scroll the page. */
export function ChartPlot(props: ChartPlotProps): ReactElement {
  const { store, unit, readings, from, to, height, label, picked, onPick } = props;
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () => (width > 0 ? chartOf({ store, unit, readings, from, to, width, height }) : undefined),
    [store, unit, readings, from, to, width, height],
  );

  const touches = useMemo(() => {
    const pick = (touch: Spot): void => {
      const point = chart && pointAt(chart.points, touch);
      if (point) onPick(point.reading);
    };
    const drag = Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX([-SLIP, SLIP])
      .failOffsetY([-2 * SLIP, 2 * SLIP]);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * SLIP)
      .maxDuration(60_000);
    return Gesture.Race(drag.onStart(pick).onUpdate(pick), tap.onStart(pick));
  }, [chart, onPick]);

  const point = chart?.points.find(({ reading }) => reading === picked);
  return (
    <GestureDetector gesture={touches} touchAction="pan-y">
      <View
        ref={stopSidewaysFlings}
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={{ height }}
        // A screen that is lower in the stack measures 0, and keeps its drawing for the way back.
        onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
      >
        {chart && (
          <View className="absolute" style={{ pointerEvents: 'none' }}>
            {point && (
              <View
                className="absolute w-px bg-edge"
                style={{ left: point.x - 0.5, top: chart.plot.top, height: chart.plot.bottom - chart.plot.top }}
              />
            )}
            <ChartDrawing chart={chart} width={width} height={height} />
            {point && (
              <View
                className="absolute rounded-full border-2 border-action"
                style={{ left: point.x - RING / 2, top: point.y - RING / 2, width: RING, height: RING }}
              />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
