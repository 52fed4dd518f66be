interface MethodPart {
  text: string;
  /** Null for a heading, such as "For the icing". */
  step: number | null;
}

// "1.5 hours" and "2 eggs" start with a number too, but not with a step's.
const STEP_MARK = /^(?:step\s*\d+\s*[.):–-]?|\d{1,2}[.):](?!\d)|[-*•–]\s)\s*/i;
const SENTENCE_END = /([a-z)°CF]{2}[.!?]) +(?=[A-Z]|\d{1,2}[.)] )/g;
const HEADING = /^[^.]{1,40}:$/;

const linesOf = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map(line => line.trim().replace(STEP_MARK, ''))
    .filter(Boolean);

/** A step for each line or, where the method is one paragraph, for each sentence. */
export function methodParts(method: string): MethodPart[] {
  const lines = linesOf(method);
  let step = 0;
  return (lines.length > 1 ? lines : linesOf(method.replace(SENTENCE_END, '$1\n'))).map(text =>
    HEADING.test(text) ? { text: text.slice(0, -1), step: null } : { text, step: ++step },
  );
}
