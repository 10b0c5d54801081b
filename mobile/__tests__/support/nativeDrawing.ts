// The phone's drawing, done by resvg: react-native-svg's snapshot and expo-image-manipulator.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as svg from 'react-native-svg';
import { renderSvg, scalePng } from '../../../testing/pictures';
import { File, Paths } from './memoryFiles';

const IOS_DENSITY = 2;
const TAGS = new Map(
  ['G', 'ClipPath', 'Rect', 'Path', 'Line', 'Circle', 'Polyline', 'Polygon', 'Text'].map((name) => [
    svg[name],
    name[0].toLowerCase() + name.slice(1),
  ]),
);

function markupOf(node) {
  if (typeof node === 'string') return '';
  const tag = TAGS.get(node.type);
  const inside = () => node.children.map(markupOf).join('');
  if (!tag) return inside();
  const { children, ...props } = node.props;
  const attributes = Object.entries(props)
    .filter(([, value]) => typeof value === 'string' || typeof value === 'number' || Array.isArray(value))
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
  const content =
    tag === 'text'
      ? [children]
          .flat()
          .join('')
          .replace(/[&<]/g, (c) => `&#${c.charCodeAt(0)};`)
      : inside();
  return `<${tag} ${attributes.join(' ')}>${content}</${tag}>`;
}

export function previewedSvg() {
  return screen.getByLabelText('Preview of the export').findByType(svg.Svg);
}

/** Android fits the picture to the pixels asked for. iOS draws it at the view's size, into that many points. */
export function toDataURL(_tag, { width, height }, callback) {
  const view = previewedSvg();
  const density = Platform.OS === 'ios' ? IOS_DENSITY : 1;
  const side = Platform.OS === 'ios' ? view.props.width * density : width;
  const content = `<svg width="${side}" height="${side}" viewBox="${view.props.viewBox}">${markupOf(view)}</svg>`;
  callback(Buffer.from(renderSvg(width * density, height * density, content).asPng()).toString('base64'));
}

export function manipulate(dataUrl) {
  let png = Buffer.from(dataUrl.replace('data:image/png;base64,', ''), 'base64');
  const saveAsync = async ({ format }) => {
    const file = new File(Paths.cache, `manipulated.${format}`);
    file.write(png);
    return { uri: file.uri };
  };
  return {
    resize({ width, height }) {
      png = scalePng(png, width, height).asPng();
      return this;
    },
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
}
