// Draws the icon, the favicon and the splash into assets/: a pint, ruled like a ledger.
import { writeFileSync } from 'node:fs';

import initCanvasKit, { type CanvasKit } from 'canvaskit-wasm';

const PAPER = '#F6F0E4';
const INK = '#261D14';
const AMBER = '#E9A126';

// Every shape is on a square of 100.
const BEER = 'M27 34H73L67.2 82.6Q66.6 88 61.2 88H38.8Q33.4 88 32.8 82.6Z';
const HEAD =
  'M26.5 30.5C21.5 25 25.5 15.5 34.5 17C37.5 9.5 49 8.5 53.5 14.5C58.5 11.5 65 13.5 66.5 17.5C75 16.5 78.5 25 73.5 30.5Z';
const RULES = 'M37.5 46H62.5M38.8 57H56M40.1 68H49.5';

interface Picture {
  size: number;
  /** How much of the picture the square of 100 fills. */
  scale: number;
  head: string;
  beer?: string;
  ground?: string;
  corner?: number;
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, scale: 0.9, head: PAPER, ground: INK },
  favicon: { size: 96, scale: 1, head: PAPER, ground: INK, corner: 20 },
  // Android masks all but the middle of these four.
  'adaptive-icon': { size: 1024, scale: 0.6, head: PAPER },
  'adaptive-icon-monochrome': { size: 1024, scale: 0.6, head: '#FFFFFF', beer: '#FFFFFF' },
  'splash-light': { size: 800, scale: 0.8, head: AMBER },
  'splash-dark': { size: 800, scale: 0.8, head: PAPER },
};

function draw(kit: CanvasKit, picture: Picture): Uint8Array {
  const { size, scale, head, beer = AMBER, ground, corner = 0 } = picture;
  const surface = kit.MakeSurface(size, size)!;
  const canvas = surface.getCanvas();
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  const trace = (path: string, colour: string): void => {
    paint.setColor(kit.parseColorString(colour));
    canvas.drawPath(kit.Path.MakeFromSVGString(path)!, paint);
  };

  canvas.translate((size * (1 - scale)) / 2, (size * (1 - scale)) / 2);
  canvas.scale((size * scale) / 100, (size * scale) / 100);
  trace(BEER, beer);
  trace(HEAD, head);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeWidth(4.2);
  paint.setStrokeCap(kit.StrokeCap.Round);
  paint.setBlendMode(kit.BlendMode.Clear);
  trace(RULES, INK);

  if (ground) {
    canvas.concat(kit.Matrix.invert(canvas.getTotalMatrix())!);
    paint.setStyle(kit.PaintStyle.Fill);
    paint.setBlendMode(kit.BlendMode.DstOver);
    paint.setColor(kit.parseColorString(ground));
    canvas.drawRRect(kit.RRectXY([0, 0, size, size], corner, corner), paint);
  }
  return surface.makeImageSnapshot().encodeToBytes()!;
}

initCanvasKit().then((kit) => {
  for (const [name, picture] of Object.entries(PICTURES)) {
    writeFileSync(`assets/${name}.png`, draw(kit, picture));
  }
});
