import { createFilterParameters } from './listingFilters.js';
import { CLUB_PAGE_SIZE, type ListingPageRow, PAGE_QUERIES } from './listingPageQuery.js';
import { decodePriceKey } from './priceKeys.js';
import type { AppContext } from '../../config/context.js';
import {
  type ClubCursor,
  type ClubListing,
  type ClubListQuery,
  formatClubCursor,
} from '../../schemas/discover.js';
import { calculateDistanceMeters, type GeoPoint, projectToMercator } from '../../utils/geometry.js';
import type { Page } from '../../utils/pagination.js';
import { getPhotoUrl } from '../../utils/photoUrls.js';

const KYIV_CENTER: GeoPoint = { lat: 50.45, lng: 30.523 };
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

function getDefaultOrigin({ bbox }: ClubListQuery): GeoPoint {
  return bbox
    ? { lat: (bbox.south + bbox.north) / 2, lng: (bbox.west + bbox.east) / 2 }
    : KYIV_CENTER;
}

function convertToListing(
  { environment }: AppContext,
  row: ListingPageRow,
  origin: GeoPoint | null,
): ClubListing {
  const { priceMinor, priceUnit } = decodePriceKey(row.priceKey);
  return {
    id: row.id,
    name: row.name,
    categories: row.categories,
    activityAreas: row.activityAreas,
    lat: row.lat,
    lng: row.lng,
    format: row.format,
    photoUrl: row.coverPhotoId && getPhotoUrl(environment, row.coverPhotoId, 'thumbnail'),
    ageMin: row.ageMin,
    ageMax: row.ageMax,
    lowestPriceMinor: priceMinor,
    priceUnit,
    currency: row.currency,
    distanceMeters: origin && calculateDistanceMeters(origin, row),
  };
}

export async function listClubs(
  context: AppContext,
  query: ClubListQuery,
): Promise<Page<ClubListing>> {
  const { lat, lng, sort = 'distance' } = query;
  const origin = lat === undefined || lng === undefined ? null : { lat, lng };
  const filterParameters = createFilterParameters(query);
  const cursor: ClubCursor = query.cursor ?? {
    strategy: 'ordered',
    sortKey: sort === 'price' ? filterParameters.minPriceKey : 0,
    clubId: NIL_UUID,
  };
  const parameters = {
    ...filterParameters,
    ...cursor,
    ...projectToMercator(origin ?? getDefaultOrigin(query)),
  };

  let { strategy } = cursor;
  let rows = await PAGE_QUERIES[sort][strategy](context.database).execute(parameters);
  if (strategy === 'ordered' && rows.length <= CLUB_PAGE_SIZE) {
    strategy = 'filtered';
    rows = await PAGE_QUERIES[sort].filtered(context.database).execute(parameters);
  }

  const lastRow = rows.length > CLUB_PAGE_SIZE ? rows[CLUB_PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, CLUB_PAGE_SIZE).map((row) => convertToListing(context, row, origin)),
    nextCursor: lastRow
      ? formatClubCursor({ strategy, sortKey: lastRow.sortKey, clubId: lastRow.id })
      : null,
  };
}
