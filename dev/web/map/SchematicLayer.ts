import { type Coords, CRS, GridLayer, latLng, type LatLngTuple } from 'leaflet';

import { TILE_SIZE } from '@/utils/geometry';

import { MAIN_ROADS, type MapLine, PARKS, RIVERS } from './cityFeatures';

const LIGHT_PALETTE = {
  land: '#EFEEE9',
  street: '#FFFFFF',
  road: '#FBE0A6',
  park: '#D6E7CD',
  water: '#B9D7EC',
};
const DARK_PALETTE = {
  land: '#25282C',
  street: '#363A40',
  road: '#5C5340',
  park: '#25392C',
  water: '#1C3850',
};
type Palette = typeof LIGHT_PALETTE;

/** At Ukraine's latitude. */
const METERS_PER_PIXEL_AT_ZOOM_0 = 100_000;
const STREET_GRID_ANGLE = -0.3;

/** Returns a number from 0 to 1 that depends only on the arguments, so that tiles join. */
function hashCoordinates(column: number, row: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43_758.5453) % 1;
}

/** Draws invented city blocks, which keep the map from being blank anywhere. */
function drawStreetGrid(context: CanvasRenderingContext2D, tile: Coords, palette: Palette): void {
  const blockSize = tile.z % 2 === 0 ? 84 : 56;
  const cosine = Math.cos(STREET_GRID_ANGLE);
  const sine = Math.sin(STREET_GRID_ANGLE);
  const { x: left, y: top } = tile.multiplyBy(TILE_SIZE);
  const originColumn = Math.round((left * cosine + top * sine) / blockSize);
  const originRow = Math.round((top * cosine - left * sine) / blockSize);

  function formatCorner(column: number, row: number): string {
    const x = (column + hashCoordinates(column, 0) * 0.6) * blockSize;
    const y = (row + hashCoordinates(0, row) * 0.6) * blockSize;
    return `${x * cosine - y * sine - left},${x * sine + y * cosine - top}`;
  }

  const streets = new Path2D();
  context.fillStyle = palette.park;
  for (let column = originColumn - 4; column < originColumn + 8; column += 1) {
    for (let row = originRow - 4; row < originRow + 8; row += 1) {
      const block = new Path2D(
        `M${formatCorner(column, row)} ${formatCorner(column + 1, row)} ${formatCorner(column + 1, row + 1)} ${formatCorner(column, row + 1)}Z`,
      );
      if (hashCoordinates(column, row) < 0.05) context.fill(block);
      streets.addPath(block);
    }
  }
  context.strokeStyle = palette.street;
  context.lineWidth = blockSize / 20;
  context.stroke(streets);
}

function createPath(points: LatLngTuple[], tile: Coords): Path2D {
  const path = new Path2D();
  for (const point of points) {
    const { x, y } = CRS.EPSG3857.latLngToPoint(latLng(point), tile.z).subtract(
      tile.multiplyBy(TILE_SIZE),
    );
    path.lineTo(x, y);
  }
  return path;
}

function drawLines(
  context: CanvasRenderingContext2D,
  tile: Coords,
  lines: MapLine[],
  color: string,
): void {
  context.strokeStyle = color;
  context.lineJoin = 'round';
  context.lineCap = 'round';
  for (const { widthMeters, points } of lines) {
    context.lineWidth = 2 + (widthMeters * 2 ** tile.z) / METERS_PER_PIXEL_AT_ZOOM_0;
    context.stroke(createPath(points, tile));
  }
}

/** A base layer that is drawn in the browser, without a tile server. */
export class SchematicLayer extends GridLayer {
  private readonly palette: Palette;

  constructor(isDark: boolean) {
    super();
    this.palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
    const context = canvas.getContext('2d');
    if (!context) return canvas;

    context.scale(devicePixelRatio, devicePixelRatio);
    context.fillStyle = this.palette.land;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
    drawStreetGrid(context, tile, this.palette);
    context.fillStyle = this.palette.park;
    for (const park of PARKS) context.fill(createPath(park, tile));
    drawLines(context, tile, RIVERS, this.palette.water);
    drawLines(context, tile, MAIN_ROADS, this.palette.road);
    return canvas;
  }
}
