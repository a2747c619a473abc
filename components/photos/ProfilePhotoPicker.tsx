// STUB: large avatar that uploads or removes the user's photo
export function ProfilePhotoPicker(_props: { name: string; photoUrl: string | null }): null {
  return null;
}
