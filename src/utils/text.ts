/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns the first character of the first and the last word of `name`. */
export function getInitials(name: string): string[] {
  const initials = name
    .trim()
    .split(/\s+/)
    .flatMap((word) => [...word.toUpperCase()].slice(0, 1));
  return initials.filter((_, index) => index === 0 || index === initials.length - 1);
}

export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatMemberHeadline(member: {
  role: string | null;
  company: string | null;
}): string {
  return joinDetails(member.role, member.company);
}
