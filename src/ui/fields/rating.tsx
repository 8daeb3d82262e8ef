import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOP_RATING } from '@/domain/batch';
import { counted } from '@/domain/words';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Row } from '../layout';

import { Field, type FieldProps } from './Field';

const RATINGS = Array.from({ length: TOP_RATING }, (_, index) => index + 1);

function OneStar({ isLit, size }: { isLit: boolean; size: number }): ReactElement {
  return <Icon glyph={Star} size={size} filled={isLit} color={isLit ? 'accentInk' : 'outline'} />;
}

export function Stars({ rating }: { rating: number }): ReactElement {
  return (
    <Row style={styles.stars}>
      {RATINGS.map((star) => (
        <OneStar key={star} size={18} isLit={star <= rating} />
      ))}
    </Row>
  );
}

/** Zero is no rating, which a second tap on the same star gives back. */
export function RatingField({
  value,
  onChange,
  ...field
}: FieldProps & { value: number; onChange(rating: number): void }): ReactElement {
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} style={styles.stars}>
        {RATINGS.map((star) => (
          <Tappable
            key={star}
            role="radio"
            aria-label={counted(star, 'star')}
            aria-checked={star === value}
            onPress={() => onChange(star === value ? 0 : star)}
            style={styles.target}
          >
            <OneStar size={32} isLit={star <= value} />
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 2 },
  target: { alignItems: 'center', justifyContent: 'center' },
});
