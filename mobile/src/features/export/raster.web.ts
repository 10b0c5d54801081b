import type Svg from 'react-native-svg';

export async function rasterisePng(svg: Svg, side: number): Promise<Uint8Array<ArrayBuffer>> {
  const { canvas } = await paint(svg, side);
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!blob) throw new Error('The picture was empty.');
  return new Uint8Array(await blob.arrayBuffer());
}

export async function rasteriseRgba(svg: Svg, side: number): Promise<Uint8Array> {
  return new Uint8Array((await paint(svg, side)).getImageData(0, 0, side, side).data.buffer);
}

/** An SVG drawn as an image cannot see the page's fonts, so the canvas writes its text instead. */
async function paint(svg: Svg, side: number): Promise<CanvasRenderingContext2D> {
  const shown = (svg as unknown as { elementRef: { current: SVGSVGElement } }).elementRef.current;
  const shapes = shown.cloneNode(true) as SVGSVGElement;
  for (const text of shapes.querySelectorAll('text')) text.remove();
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(shapes))}`;
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('There is no canvas to draw on.');
  context.drawImage(image, 0, 0, side, side);
  const toPixels = new DOMMatrix().scale(side / shown.width.baseVal.value);
  for (const text of shown.querySelectorAll('text')) {
    const { fill, fontFamily, fontSize } = getComputedStyle(text);
    const { x, y } = text.getStartPositionOfChar(0);
    context.setTransform(toPixels.multiply(text.getCTM() ?? undefined));
    context.font = `${fontSize} ${fontFamily}`;
    context.fillStyle = fill;
    context.fillText(text.textContent, x, y);
  }
  return context;
}
