/** Whether `text` starts like a JSON object and ends before that object's closing brace. */
export function isTruncatedJsonObject(text: string): boolean {
  if (!/^\s*\{\s*("|$)/.test(text)) return false;

  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (character === '{' && !isInString) depth += 1;
    else if (character === '}' && !isInString) depth -= 1;
  }
  return depth > 0;
}
