import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ControlRow } from './ControlRow';
import { Icon } from './Icon';
import { Column } from './layout';
import type { space } from './theme';

interface Props {
  label?: string;
  /** Says what is inside, while it is closed: "Today 14:05 · 20 °C". */
  detail?: string;
  startsOpen?: boolean;
  /** Opens it and keeps it open, as for an error in one of its fields. */
  mustShow?: boolean;
  gap?: keyof typeof space;
  children: ReactNode;
}

/** Keeps the rest of a form or a list one tap away, and mounts none of it until then. */
export function Fold({
  label = 'More',
  detail,
  startsOpen = false,
  mustShow,
  gap = 'lg',
  children,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (mustShow && !isOpen) setIsOpen(true);
  return (
    <Column>
      <ControlRow
        label={label}
        labelLook={{ variant: 'strong', color: 'accentInk' }}
        detail={isOpen ? undefined : detail}
        trailing={<Icon glyph={isOpen ? ChevronUp : ChevronDown} color="accentInk" />}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Column gap={gap}>{children}</Column>}
    </Column>
  );
}
