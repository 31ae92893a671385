import { isProse } from './classifyLine';
import { isPlainHeading } from './detectHeadings';
import type { SourceLine } from './splitSourceLines';

export type BodyLineClass =
  'marker' | 'metadata' | 'heading' | 'ingredient' | 'stepHeading' | 'step' | 'note';

type Section = 'unmarked' | 'introduction' | 'ingredients' | 'method' | 'notes';

const SECTION_BY_MARKER: Partial<Record<SourceLine['form'], Section>> = {
  ingredientsMarker: 'ingredients',
  methodMarker: 'method',
  notesMarker: 'notes',
};

/** A longer sentence in an ingredient list is a note. */
const MAX_INGREDIENT_LENGTH = 100;
const MAX_STEP_HEADING_WORD_COUNT = 5;
const TIMED_STEP_PATTERN = /^(?:bake|cook|chill) (?!time)/i;
const STEP_HEADING_PATTERN = /^(?:make|prepare|assemble) the /i;

function isMeasuredIngredient({ form, text, ingredient, analysis }: SourceLine): boolean {
  return (
    form === 'phrase' &&
    /^[\d¼-¾⅐-⅞]/.test(text) &&
    !/[.!]$/.test(text) &&
    ingredient.amount !== null &&
    analysis.matches.length > 0
  );
}

function classifyList(list: SourceLine[]): BodyLineClass[] {
  const isHeading = (index: number, hasOtherHeadings: boolean): boolean =>
    list[index]?.form === 'heading' || isPlainHeading(list, index, hasOtherHeadings);
  const hasHeadings = list.some((_, index) => isHeading(index, false));
  return list.map((_, index) => (hasHeadings && isHeading(index, true) ? 'heading' : 'ingredient'));
}

function classifyProse(
  line: SourceLine,
  next: SourceLine | undefined,
  section: Section
): BodyLineClass {
  if (section === 'introduction' || section === 'notes') {
    return 'note';
  }
  const { form, text } = line;
  const isShort = text.split(' ').length <= MAX_STEP_HEADING_WORD_COUNT && !/[.!\d]/.test(text);
  const isName = form === 'phrase' || STEP_HEADING_PATTERN.test(text);
  const isAboveSentence = next !== undefined && /[.!]$/.test(next.text);
  return form === 'heading' || (isShort && isName && isAboveSentence) ? 'stepHeading' : 'step';
}

/**
 * Assigns a class to each line below the title. Markers and prose divide the text into runs, and a
 * run is an ingredient list or a part of the method as a whole.
 */
export function assignLineClasses(lines: SourceLine[]): Map<SourceLine, BodyLineClass> {
  const classes = new Map<SourceLine, BodyLineClass>();
  const methodIndex = lines.findLastIndex(line => line.form === 'methodMarker');
  const hasIngredientsMarker = lines.some(line => line.form === 'ingredientsMarker');
  let section: Section = hasIngredientsMarker ? 'introduction' : 'unmarked';
  let run: SourceLine[] = [];
  let hasSteps = false;

  function flushRun(next: SourceLine | undefined): void {
    const canStartList = section === 'unmarked' || section === 'ingredients';
    const isUnpunctuatedList =
      run.length > 1 &&
      run.every(({ text, analysis }) => analysis.isRecognized && !/[.!]$/.test(text));
    const isList =
      run.some(isMeasuredIngredient) || (canStartList && (!hasSteps || isUnpunctuatedList));
    // Outside a list's own section, only the lines from its heading to its last measure belong to it.
    const start = canStartList ? 0 : Math.max(0, run.findIndex(isMeasuredIngredient) - 1);
    const end =
      run.findLastIndex(line =>
        canStartList ? line.form !== 'heading' || !next : isMeasuredIngredient(line)
      ) + 1;
    const listClasses = classifyList(isList ? run.slice(start, end) : []);
    run.forEach((line, index) =>
      classes.set(
        line,
        listClasses[index - start] ?? classifyProse(line, run[index + 1] ?? next, section)
      )
    );
    run = [];
  }

  for (const [index, line] of lines.entries()) {
    const markedSection = SECTION_BY_MARKER[line.form];
    // A sentence between two ingredients describes a third, unless it is an instruction.
    const isRemark: boolean =
      line.form === 'sentence' &&
      !hasSteps &&
      run.length > 0 &&
      lines.slice(index + 1, index + 2).some(isMeasuredIngredient);
    const isInList: boolean = isRemark || (section === 'ingredients' && index < methodIndex);
    // Below the ingredients, "Bake 20 minutes" is a step.
    const isTimedStep: boolean =
      TIMED_STEP_PATTERN.test(line.text) && (hasSteps || section === 'method' || run.length > 0);
    if (markedSection) {
      flushRun(line);
      section = markedSection;
      hasSteps = false;
      classes.set(line, line.text.includes('(') ? 'metadata' : 'marker');
    } else if (line.form === 'metadata' && !isTimedStep) {
      classes.set(line, 'metadata');
    } else if (isInList && isProse(line) && line.text.length > MAX_INGREDIENT_LENGTH) {
      classes.set(line, 'note');
    } else if ((isProse(line) || line.form === 'metadata') && !isInList) {
      flushRun(line);
      hasSteps = section !== 'introduction' && classes.size > 0;
      classes.set(line, classifyProse(line, lines[index + 1], section));
    } else {
      run.push(line);
    }
  }
  flushRun(undefined);
  return classes;
}
