/** The server sends no profile for a member who deleted their account. */
export function getDisplayName(profile: { displayName: string } | null): string {
  return profile?.displayName ?? 'Deleted member';
}
