// STUB
export function MyClassesScreen(): null {
  return null;
}
