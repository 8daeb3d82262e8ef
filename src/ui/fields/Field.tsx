import type { ReactElement, ReactNode, Ref } from 'react';

import { Text } from '../Text';
import { View } from '../plain';
import { fonts, RADIUS, space, TARGET, themed, typeScale } from '../theme';
import { useAnnouncement } from '../use-announcement';

export interface FieldProps {
  label: string;
  /** Shown below the field while there is no error. */
  hint?: string | null;
  error?: string | null;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
  ref,
}: FieldProps & { children: ReactNode; ref?: Ref<View> }): ReactElement {
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View ref={ref} collapsable={false} style={useFieldStyles().field}>
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      {children}
      {message && (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {message}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = themed((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: TARGET },
  focused: { borderColor: colors.accentInk, boxShadow: `0 0 0 1px ${colors.accentInk}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  hero: { fontFamily: fonts.sansBold, fontSize: typeScale.hero.fontSize },
  multiline: { minHeight: 76, maxHeight: 160, paddingTop: space.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: space.md },
  leading: { paddingLeft: space.md },
}));
