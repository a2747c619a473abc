// STUB
export function WelcomeScreen(): null {
  return null;
}
