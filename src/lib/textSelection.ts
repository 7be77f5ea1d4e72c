export interface TextSelection {
  start: number;
  end: number;
}

/** Puts `insertion` at `selection`, or at the end, with a space where it would touch a word. */
export function replaceSelection(
  text: string,
  selection: TextSelection | undefined,
  insertion: string,
): { text: string; selection: TextSelection } {
  const before = text.slice(0, selection?.start);
  const after = text.slice(selection?.end ?? text.length);
  const head = `${before}${/[^\s(“"]$/.test(before) ? ' ' : ''}${insertion}`;
  const tail = `${/^[^\s.,;:!?)”"’']/.test(after) ? ' ' : ''}${after}`;
  return { text: head + tail, selection: { start: head.length, end: head.length } };
}
