import type { Draft } from '../types';
import { quantityIn } from '../values/numbers';

import type { Brew, Element } from './beerxml-brews';
import { amountText, type Item, type Recipe } from './recipe';

const EBC_PER_SRM = 1.97;

/** Without any unit after it, as in "6.8 SRM". */
export const numberIn = (text = ''): number | undefined =>
  quantityIn(text.replace(/\s+\p{L}.*$/u, ''))?.value;

function itemOf(element: Element, use = element.get('use') ?? ''): Item {
  const isWeight = /^true$/i.test(element.get('amount_is_weight') ?? 'true');
  // The amount as the brewer saw it, in their own unit.
  const [, shown, unit] =
    /^([\d.,]+) ?(\p{L}[\p{L} ]*)$/u.exec(element.get('display_amount') ?? '') ?? [];
  const amount =
    (unit && amountText(numberIn(shown), unit)) ||
    amountText(numberIn(element.get('amount')), isWeight ? 'kg' : 'L');
  return { name: element.get('name') ?? '', amount, use, minutes: numberIn(element.get('time')) };
}

export function recipeOf({ recipe, parts }: Brew, { method, drink }: Draft): Recipe {
  const useOf = (fermentable: Element): string => {
    if (/^true$/i.test(fermentable.get('add_after_boil') ?? '')) return 'After the boil';
    if (drink) return '';
    if (!/grain|adjunct/i.test(fermentable.get('type') ?? '')) return 'Boil';
    return method === 'extract' ? 'Steep' : 'Mash';
  };
  const colour = [recipe.get('color'), recipe.get('est_color')].find(numberIn) ?? '';
  return {
    items: [
      ...parts.fermentable.map((one) => itemOf(one, useOf(one))),
      ...[...parts.hop, ...parts.misc].map((one) => itemOf(one)),
    ],
    yeasts: parts.yeast.map((one) => ({
      name: one.get('name') ?? '',
      code: one.get('product_id') ?? '',
    })),
    mashSteps: parts.mash_step.map((step) => ({
      name: step.get('name') ?? '',
      minutes: numberIn(step.get('step_time')),
      tempC: numberIn(step.get('step_temp')),
    })),
    boilMinutes: numberIn(recipe.get('boil_time')),
    srm: (numberIn(colour) ?? 0) / (/ebc/i.test(colour) ? EBC_PER_SRM : 1),
  };
}
