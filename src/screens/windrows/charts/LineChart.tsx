import {SvgChart, SVGRenderer} from '@wuba/react-native-echarts';
import * as echarts from 'echarts/core';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../../theme/usePalette';
import {chartOption, type Plot} from './chartOption';

echarts.use([SVGRenderer]);

const height = 220;

/** Fills its parent's width. `label` is what a screen reader says in its place. */
export const LineChart = ({plot, label}: {plot: Plot; label: string}) => {
  const palette = usePalette();
  const surface = useRef(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0) {
      return;
    }
    const chart = echarts.init(surface.current, null, {
      renderer: 'svg',
      width,
      height,
    });
    chart.setOption(chartOption(plot, palette));
    return () => chart.dispose();
  }, [plot, palette, width]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}>
      <SvgChart ref={surface} handleGesture={false} />
    </View>
  );
};

const styles = StyleSheet.create({chart: {height}});
