export function parsedOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Some chat templates open the thinking tag themselves, so only the closing one may show. */
export const withoutThinking = (text: string): string =>
  text.replace(/^[^]*(?:<\/think(?:ing)?>|\[\/THINK\])/, '').replace(/(?:<think(?:ing)?>|\[THINK\])[^]*$/, '');

/** Each object that the text closes, with the brackets that are open round it. */
function* objectsIn(text: string): Generator<{ within: string; source: string }> {
  const open: { bracket: string; at: number }[] = [];
  for (const { 0: token, index } of text.matchAll(/"(?:[^"\\\n]|\\.)*"|[{}[\]]/g)) {
    if (token === '{' || token === '[') open.push({ bracket: token, at: index });
    else if (token === '}' || token === ']') {
      const start = open.pop();
      if (start?.bracket !== '{' || open.length > 2) continue;
      yield { within: open.map(({ bracket }) => bracket).join(''), source: text.slice(start.at, index + 1) };
    }
  }
}

/** The reply's last whole JSON object, whatever prose or fences stand round it. */
export function objectIn(text: string): unknown {
  return [...objectsIn(text)]
    .filter(({ within }) => within === '')
    .map(({ source }) => parsedOrUndefined(source))
    .findLast((value) => value !== undefined);
}

/** The whole objects in the reply's list, even if it is cut off. One that is not JSON comes back as undefined. */
export function listIn(text: string): unknown[] {
  return [...objectsIn(text)]
    .filter(({ within }) => within === '[' || within === '{[')
    .map(({ source }) => parsedOrUndefined(source));
}
