export const CAPTION =
  /^(fig(ure|ura)?|abb(ildung)?|diagram|scheme|exhibit|图)\.?\s*\d+([.-]\d+)*[a-z]?\s*[.:–—-]?\s*/i;
/** Says how the picture is drawn or whose it is, not what a part is called. */
export const VIEW = /^(\([a-z]\)\s*)?(\S+\s){1,2}(view|section|aspect)$/i;
const CREDIT =
  /^(source|credit|photo|image|copyright|adapted|key|legend|note|table)\b|©|https?:|www\.|\.(com|org|edu)\b|\bet al\b|not to scale/i;
const PANEL = /^\([a-z]\)/i;

/** The name alone. In "Lysosome: digests waste" the mask covers all of it, and the name is asked. */
export const tidyLabel = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .replace(/(?<=\p{L}{3}): \p{Ll}.*/u, '')
    .replace(/^[\s•*_|—–-]+|[\s*_|:;,.—–-]+$/g, '');

/** Whether a student could be expected to know where this label goes. */
export function isAskable(label: string): boolean {
  const letters = label.match(/\p{L}/gu)?.length ?? 0;
  const hasWord = /\p{L}{3}|\p{Lo}{2}/u.test(label);
  const balanced = label.split('(').length === label.split(')').length;
  return (
    hasWord &&
    balanced &&
    label.length <= 60 &&
    label.split(' ').length <= 7 &&
    letters >= label.replace(/\s/g, '').length * 0.6 &&
    !/[=?\ufffd]|^(yes|and|the|for|not|with)$/i.test(label) &&
    ![CAPTION, VIEW, CREDIT, PANEL].some((pattern) => pattern.test(label))
  );
}
