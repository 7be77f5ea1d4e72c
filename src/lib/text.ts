/** "1 message", "2,000 messages" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** "Tom", "Tom and Linda", "Tom, Linda and Sam" */
export function joinNames(names: readonly string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}
