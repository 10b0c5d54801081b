export { EchoAction } from './EchoAction';
export { EchoView } from './EchoView';
export { legendOf, strokesOf } from './Legend';
export { OverlayDrawing } from './OverlayDrawing';
export { sharesOf } from './readings';
export { SearchedEcho, ShapeEcho } from './SearchedEcho';
