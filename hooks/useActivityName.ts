// STUB
/** Returns a function that translates a catalog key and leaves a coach's own text unchanged. */
export function useActivityName(): (activityArea: string) => string {
  return (activityArea) => activityArea;
}
