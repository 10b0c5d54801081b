export { AxisFont, dateBaseline, GridLines, ValueAxis } from './Axes';
export { EchoAction } from './EchoAction';
export { EchoView } from './EchoView';
export { bandLegend, dotPath, Legend, legendOf, strokesOf, SWATCH } from './Legend';
export { OverlayDrawing } from './OverlayDrawing';
export { axisLabels, candleX, plotIn, useAxisFontSize, type Plot } from './plot';
export { sharesOf } from './readings';
export { SearchedEcho, ShapeEcho } from './SearchedEcho';
export { echoMoveText, filtersText, spanText, subjectName } from './wording';
