import Star from '@lucide/icons/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOP_RATING } from '@/domain/batch';
import { counted } from '@/domain/words';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Row } from '../layout';
import { Path, Svg } from '../plain';
import { useColors } from '../theme';

import { Field, type FieldProps } from './Field';

const RATINGS = Array.from({ length: TOP_RATING }, (_, index) => index + 1);

const STAR_BOX = 20;

const pathOf = (stars: number[]): string =>
  stars
    .map(
      (star) =>
        `M${(star - 0.5) * STAR_BOX} 2l2.5 5 5.5.8-4 3.9 1 5.5-5-2.6-5 2.6 1-5.5-4-3.9 5.5-.8z`,
    )
    .join('');

/** One drawing and not five icons, since every card of a long list may have it. */
export function Stars({ rating, size = 20 }: { rating: number; size?: number }): ReactElement {
  const { accentInk, outline } = useColors();
  return (
    <Svg
      aria-hidden
      width={size * TOP_RATING}
      height={size}
      viewBox={`0 0 ${STAR_BOX * TOP_RATING} ${STAR_BOX}`}
      strokeWidth={1.4}
      strokeLinejoin="round"
    >
      <Path d={pathOf(RATINGS.slice(0, rating))} fill={accentInk} stroke={accentInk} />
      <Path d={pathOf(RATINGS.slice(rating))} fill="none" stroke={outline} />
    </Svg>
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
            <Icon
              glyph={Star}
              size={32}
              filled={star <= value}
              color={star <= value ? 'accentInk' : 'outline'}
            />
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
