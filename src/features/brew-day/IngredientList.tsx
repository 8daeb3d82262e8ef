import Plus from '@lucide/icons/icons/plus';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { inOrderOfUse, timingText } from '@/domain/ingredients';
import { env } from '@/platform/env';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { Checkbox } from '@/ui/fields/choices';
import { Card, Column, Section } from '@/ui/layout';
import { showError } from '@/ui/toast';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

import { toggleAdded } from './taps';

interface Props {
  batchId: string;
  ingredients: Batch['ingredients'];
  /** Whether brew day is still to come, or under way. */
  isAhead: boolean;
  onEdit(): void;
}

/** The plan's lines in the order in which they go in, each with a tick that logs it. */
export function IngredientList({ batchId, ingredients, isAhead, onEdit }: Props): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { edit } = useWrites();

  if (!ingredients?.length) {
    const label = 'Add ingredients';
    if (!isAhead) return <Button label={label} kind="link" icon={Plus} onPress={onEdit} />;
    return (
      <Card gap="sm">
        <Text variant="name">What goes in, and when?</Text>
        <Text variant="small" color="muted">
          Write or paste your list, and be told as each addition falls due.
        </Text>
        <Button label={label} kind="secondary" icon={Plus} onPress={onEdit} />
      </Card>
    );
  }

  return (
    <Section title="Ingredients">
      <Column>
        {inOrderOfUse(ingredients).map((ingredient) => {
          const { id, text, addedAt } = ingredient;
          const added = addedAt && `Added ${display.when(addedAt, today)}`;
          return (
            <Checkbox
              key={id}
              label={text}
              detail={[timingText(ingredient), added].filter(Boolean).join(' · ') || undefined}
              checked={!!addedAt}
              onChange={() => edit(batchId, toggleAdded(ingredient, env)).catch(showError)}
            />
          );
        })}
        <Button label="Edit ingredients" kind="link" onPress={onEdit} />
      </Column>
    </Section>
  );
}
