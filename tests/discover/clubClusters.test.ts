import { createClusterIndex, listClusters } from '@/components/discover/clubClusters';

const KYIV_BOUNDS = { west: 30, south: 50, east: 31, north: 51 };

function clusterCells(cells, zoom) {
  return listClusters(
    createClusterIndex({ pins: [], cells, cellSizeDegrees: 0.25 }),
    KYIV_BOUNDS,
    zoom,
  );
}

it('sums the club counts of merged cells', () => {
  const clusters = clusterCells(
    [
      { lat: 50.45, lng: 30.5, clubCount: 400 },
      { lat: 50.46, lng: 30.5, clubCount: 250 },
    ],
    9,
  );

  expect(clusters).toMatchObject([{ clubCount: 650, expansionZoom: 11 }]);
});

it('offers the box of a cell that no zoom splits', () => {
  const clusters = clusterCells([{ lat: 50.5, lng: 30.5, clubCount: 700 }], 19);

  expect(clusters).toMatchObject([
    { clubCount: 700, expansionZoom: undefined, bbox: '30.25,50.25,30.75,50.75' },
  ]);
});
