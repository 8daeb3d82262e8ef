import type { StepKind } from '@/domain/batch';

/** What each step is, for somebody who has not brewed before. */
export const STEP_MEANINGS: Record<StepKind, string> = {
  mash: 'Steep the grain hot',
  sparge: 'Rinse out its sugar',
  boil: 'Boil it with the hops',
  chill: 'Cool it for the yeast',
  pitch: 'Add the yeast',
  clean: 'Wash up',
};

/** The same in full, in the step's own sheet. */
export const STEP_EXPLANATIONS: Record<StepKind, string> = {
  mash: 'Steeping crushed grain in hot water turns its starch into sugar.',
  sparge: 'Rinsing the mashed grain with hot water collects the rest of its sugar.',
  boil: 'The sweet liquid, called wort, is boiled with the hops.',
  chill: 'The wort is cooled until yeast can live in it, and goes into the fermenter.',
  pitch: 'Pitching is adding the yeast. Days in the fermenter count from here.',
  clean: 'Washing up ends brew day, and stops its clock.',
};

/** What the step under way asks for, until something is measured. */
export const STEP_PROMPTS: Partial<Record<StepKind, string>> = {
  mash: 'Add temperature and pH',
  boil: 'Add pre-boil gravity',
  chill: 'Add volume',
  pitch: 'Add temperature',
};
