// STUB
export interface MapViewProps {
  children?: unknown;
}
