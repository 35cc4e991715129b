export const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

export const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const drawPath = (commands, fill) =>
  `<path d="${commands}" fill="${fill}"/>`;

export const drawLine = (commands, stroke, width) =>
  `<path d="${commands}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawGradient = (topColor, bottomColor) =>
  `<linearGradient id="backdrop" x2="0" y2="0.7"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>` +
  drawRect(0, 0, 1200, 1200, 'url(#backdrop)');
