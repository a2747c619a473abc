// STUB: search-as-you-type with a draggable pin
export function AddressPicker(_props: {
  label: string;
  value: { address: string; lat: number; lng: number } | null;
  onChange: (value: { address: string; lat: number; lng: number } | null) => void;
  error?: string;
}): null {
  return null;
}
