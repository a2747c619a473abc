// STUB: static map with the club's pin; opens the phone's maps app
export function MapSnippet(_props: {
  name: string;
  lat: number;
  lng: number;
  activityAreas: string[];
  categories: string[];
}): null {
  return null;
}
