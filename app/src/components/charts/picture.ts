import type {Caption, Drawing} from './drawing';

/** Drawings stacked from the top, inside a margin, on one ground. */
export interface Picture {
  width: number;
  height: number;
  margin: number;
  ground: string;
  layers: (Drawing & {top: number})[];
}

export interface PictureSaverProps {
  /** Without an extension. */
  name: string;
  picture: Picture;
  onSaved(): void;
  onFailure(error: unknown): void;
}

export function stack(drawings: Drawing[], width: number, ground: string, margin = 32): Picture {
  let height = margin;
  const layers = drawings.map(drawing => {
    const top = height;
    height += drawing.height + margin;
    return {...drawing, top};
  });
  return {width: width + 2 * margin, height: Math.ceil(height), margin, ground, layers};
}

/** A caption as SVG text, which has no box: it is anchored, and cut to about the length that fits. */
export function asSvgText({text, x, y, width, align, color, size, bold}: Caption) {
  const letters = [...text].filter(letter => letter >= ' ');
  const room = Math.floor(width / (size * 0.52));
  return {
    text: letters.length > room ? `${letters.slice(0, room - 1).join('')}…` : letters.join(''),
    x: x + {left: 0, center: width / 2, right: width}[align],
    y: y + size,
    textAnchor: ({left: 'start', center: 'middle', right: 'end'} as const)[align],
    fill: color,
    fontSize: size,
    fontWeight: bold ? '700' : '400',
  };
}

const escaped = (text: string) => text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`);

export function svgOf({width, height, margin, ground, layers}: Picture): string {
  const groups = layers.map(({top, shapes, captions}) => {
    const paths = shapes.map(
      ({path, fill = 'none', stroke = 'none', strokeWidth = 1, dashes = 'none', opacity = 1}) =>
        `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${dashes}" opacity="${opacity}"/>`,
    );
    const texts = captions
      .map(asSvgText)
      .map(
        ({text, x, y, textAnchor, fill, fontSize, fontWeight}) =>
          `<text x="${x}" y="${y}" text-anchor="${textAnchor}" fill="${fill}" font-size="${fontSize}" font-weight="${fontWeight}">${escaped(text)}</text>`,
      );
    return `<g transform="translate(${margin} ${top})">${paths.join('')}${texts.join('')}</g>`;
  });
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" font-family="system-ui, sans-serif">` +
    `<rect width="100%" height="100%" fill="${ground}"/>${groups.join('')}</svg>`
  );
}
