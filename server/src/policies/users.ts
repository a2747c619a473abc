/** Admits every signed-in user. The route's service reads and writes by `context.userId` only. */
export function allowSignedInUser(): Promise<void> {
  return Promise.resolve();
}
