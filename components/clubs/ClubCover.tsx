// STUB: photo, or the activity's PlaceholderImage
export function ClubCover(_props: {
  clubId: string;
  photoUrl: string | null;
  activityAreas: string[];
  categories: string[];
  style?: object;
}): null {
  return null;
}
