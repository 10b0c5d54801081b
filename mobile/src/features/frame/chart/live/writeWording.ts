import type { Palette } from '@/constants/palette';
import type { Wording } from './props';

export function writeWording(element: HTMLElement, { text, tone }: Wording, palette: Palette): void {
  // Changing a text node costs the browser less than replacing it.
  const node = element.firstChild ?? element.appendChild(document.createTextNode(''));
  if (node.nodeValue !== text) node.nodeValue = text;
  if (tone) element.style.color = palette[tone];
}
