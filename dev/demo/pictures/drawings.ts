export interface Drawing {
  background: string;
  /** SVG shapes in a 100-unit square, standing on y = 84. */
  shapes: string;
}

function drawRectangle(
  [x, y, width, height]: [number, number, number, number],
  fill: string,
  radius = 2,
): string {
  const geometry = `x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`;
  return `<rect ${geometry} fill="${fill}"/><rect ${geometry} fill="url(#sheen)"/>`;
}

function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/><path d="${path}" fill="url(#sheen)"/>`;
}

function drawStroke(path: string, stroke: string, width = 1.6): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawCaption(y: number, color: string): string {
  return drawStroke(`M43 ${y}h14M46 ${y + 4}h8`, color);
}

function combineShapes(background: string, ...shapes: string[]): Drawing {
  return { background, shapes: shapes.join('') };
}

export const DRAWINGS = {
  serum: combineShapes(
    '#E9E3FB',
    drawRectangle([45, 13, 10, 20], '#FFFFFF', 5),
    drawRectangle([42, 29, 16, 11], '#D9B36C'),
    drawRectangle([34, 39, 32, 45], '#7657D6', 8),
    drawRectangle([38, 52, 24, 23], '#F8F5FF'),
    drawCircle(50, 59, 3, '#7657D6'),
    drawCaption(66, '#B4A3EA'),
  ),
  lipBalm: combineShapes(
    '#FDE4E6',
    drawPath('M34 44V27q0-3 3-5l10-5q3-1 3 2v25z', '#D93A5B'),
    drawRectangle([32, 42, 20, 13], '#E3BE7B', 1),
    drawRectangle([30, 54, 24, 30], '#F59BAE'),
    drawRectangle([59, 52, 20, 32], '#F59BAE', 3),
    drawRectangle([59, 77, 20, 3], '#E3BE7B', 0),
  ),
  matcha: combineShapes(
    '#E6F2DC',
    drawRectangle([20, 35, 34, 49], '#3F7D45', 3),
    drawRectangle([19, 27, 36, 12], '#D8B86F', 3),
    drawCircle(37, 58, 10, '#F4F1DF'),
    drawPath('M32 63q-1-11 11-11 0 12-11 11z', '#6FAE4C'),
    drawPath('M50 63h36q-1 17-11 21H61q-10-4-11-21z', '#FBF7EC'),
    '<ellipse cx="68" cy="63" rx="17.5" ry="4" fill="#8CC152"/>',
  ),
  sunscreen: combineShapes(
    '#DDEEFC',
    drawPath('M31 18h38l-8 54H39z', '#FFD15C'),
    drawRectangle([30, 15, 40, 5], '#F5B731', 1),
    drawRectangle([38, 71, 24, 13], '#2563B8'),
    drawCircle(50, 40, 6, '#FFFFFF'),
    drawStroke(
      'M50 28v3M50 49v3M38 40h3M59 40h3M42 32l2 2M56 46l2 2M58 32l-2 2M44 46l-2 2',
      '#FFF',
    ),
    drawCaption(60, '#2563B8'),
  ),
  eyeMask: combineShapes(
    '#DFF4EE',
    drawRectangle([20, 28, 60, 56], '#4DB6A0', 4),
    drawPath('M28 53q0-11 22-11t22 11q0 12-11 12-6 0-11-5-5 5-11 5-11 0-11-12z', '#FFFFFF'),
    drawStroke('M35 53q5 5 10 0M55 53q5 5 10 0', '#2B7F6F'),
    drawCaption(73, '#E2F7F2'),
  ),
  vitamins: combineShapes(
    '#FFF0D6',
    drawRectangle([31, 33, 38, 51], '#C9701D', 8),
    drawRectangle([35, 21, 30, 13], '#FFFFFF', 3),
    drawRectangle([31, 46, 38, 27], '#FFFBF2', 0),
    drawCircle(50, 56, 5.5, '#F7A928'),
    drawStroke('M41 67h18', '#C9701D'),
    drawRectangle([71, 78, 13, 6], '#F7B733', 3),
  ),
  scarf: combineShapes(
    '#F4E6DC',
    drawPath('M52 34h18l4 42H55z', '#96302F'),
    drawPath('M30 34h20l-2 44H28z', '#BE4340'),
    drawRectangle([24, 19, 52, 20], '#CF524C', 10),
    drawStroke('M30 62h18M29.5 68h18M55 59h17M55.5 65h17', '#F6DFC4', 2.4),
    drawStroke('M30 78v5M35 78v5M41 78v5M46 78v5M57 76v5M62 76v5M67 76v5M72 76v5', '#96302F', 2),
  ),
  jacket: combineShapes(
    '#E2E8F5',
    drawPath('M36 26q-13 3-15 16l-4 28h11l6-26zM64 26q13 3 15 16l4 28H72l-6-26z', '#2C4078'),
    drawRectangle([31, 24, 38, 60], '#38519A', 7),
    drawRectangle([38, 15, 24, 13], '#26376A', 5),
    drawStroke('M32 39h36M32 50h36M32 61h36M32 72h36', '#26376A', 1.2),
    drawStroke('M50 18v65', '#E9C886'),
  ),
  handCream: combineShapes(
    '#FCE9DC',
    drawPath('M21 30h27l-6 44H27z', '#FFFFFF'),
    drawRectangle([27, 73, 15, 11], '#E8825A'),
    drawCircle(34.5, 46, 6, '#F6A97F'),
    drawPath('M52 22h27l-6 52H58z', '#F3A07C'),
    drawRectangle([58, 73, 15, 11], '#FFFFFF'),
    drawCircle(65.5, 40, 6, '#FFFFFF'),
  ),
  cookies: combineShapes(
    '#FBF0DC',
    drawRectangle([17, 36, 54, 48], '#2F5FA8', 3),
    drawRectangle([15, 29, 58, 12], '#3F76C7', 3),
    drawRectangle([39, 29, 10, 55], '#F2D18A', 0),
    drawStroke('M44 28q-16-16-14-3 4 4 14 3 16-16 14-3-4 4-14 3', '#E4BC66', 3),
    drawCircle(72, 71, 13, '#E2A95E'),
    drawCircle(68, 66, 2, '#6B3E22'),
    drawCircle(77, 70, 2, '#6B3E22'),
    drawCircle(70, 76, 2, '#6B3E22'),
  ),
  thermos: combineShapes(
    '#E3F1F4',
    drawRectangle([36, 29, 28, 55], '#6DB3C2', 7),
    drawRectangle([38, 14, 24, 15], '#F7FAFB', 5),
    drawRectangle([37, 27, 26, 4], '#B9C4CA', 1),
    drawCircle(50, 21, 2.5, '#6DB3C2'),
    drawCaption(66, '#EAF7FA'),
  ),
  perfume: combineShapes(
    '#FBE6F1',
    drawRectangle([40, 18, 20, 15], '#33283F', 3),
    drawRectangle([44, 33, 12, 7], '#DDB872', 1),
    drawRectangle([27, 39, 46, 45], '#FFF6FA', 7),
    drawRectangle([31, 46, 38, 33], '#EE8FB8', 4),
    drawRectangle([39, 54, 22, 16], '#FFFFFF', 1),
    drawCaption(60, '#33283F'),
  ),
  faceCream: combineShapes(
    '#E0ECFA',
    drawRectangle([24, 52, 52, 32], '#FBFDFF', 9),
    drawRectangle([23, 37, 54, 16], '#1F3C88', 4),
    drawRectangle([23, 50, 54, 3], '#DDB872', 0),
    drawCaption(66, '#1F3C88'),
  ),
  toteBag: combineShapes(
    '#EDEBE3',
    drawStroke('M38 42V30q0-13 12-13t12 13v12', '#7A4A2B', 3),
    drawPath('M25 38h50l5 42q0 4-4 4H24q-4 0-4-4z', '#C58B55'),
    drawPath('M25 38h50l1.5 13h-53z', '#A96F3E'),
    drawRectangle([45, 47, 10, 9], '#F0D590'),
  ),
} satisfies Record<string, Drawing>;
