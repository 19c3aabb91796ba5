const CSS_PIXELS_PER_POINT = 96 / 72;
const RASTER_SCALE = 2;

/** Lays out `html` as one row of CSS columns, which follow the same break rules as pages. */
async function layOutColumns(html: string, width: number, height: number) {
  const frame = document.createElement('iframe');
  frame.style.cssText = `position: fixed; visibility: hidden; width: ${width}px`;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const { body, documentElement } = frame.contentDocument!;
  body.style.cssText = `width: ${width}px; height: ${height}px; columns: ${width}px; column-gap: 0; column-fill: auto`;
  const columnCount = Math.round(body.scrollWidth / width);
  const xhtml = new XMLSerializer().serializeToString(documentElement);
  frame.remove();
  return { xhtml, columnCount };
}

/** Returns one JPEG per page of `html`, for a content area of the given size. */
export async function rasterizePages(
  html: string,
  widthPoints: number,
  heightPoints: number,
): Promise<ArrayBuffer[]> {
  const width = Math.round(widthPoints * CSS_PIXELS_PER_POINT);
  const height = Math.round(heightPoints * CSS_PIXELS_PER_POINT);
  const { xhtml, columnCount } = await layOutColumns(html, width, height);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * columnCount}" height="${height}">
    <foreignObject width="100%" height="100%">${xhtml}</foreignObject>
  </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = new OffscreenCanvas(width * RASTER_SCALE, height * RASTER_SCALE);
  const context = canvas.getContext('2d')!;
  context.scale(RASTER_SCALE, RASTER_SCALE);
  context.fillStyle = 'white';

  const jpegs: ArrayBuffer[] = [];
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    context.fillRect(0, 0, width, height);
    context.drawImage(image, -columnIndex * width, 0);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
    jpegs.push(await jpeg.arrayBuffer());
  }
  return jpegs;
}
