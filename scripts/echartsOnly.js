// checkBundles.ts bundles this file with Metro and runs the result in Node.
import 'echarts/core';
import 'echarts/lib/chart/line';
