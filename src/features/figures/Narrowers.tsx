import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Facets, Narrowing } from '@/store/types';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/layout';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useLog } from '../log/LogProvider';
import { LISTS } from '../log/refresh';

const LABELS: Record<keyof Facets, string> = { year: 'Year', style: 'Style', yeast: 'Yeast' };
const LONGEST_LABEL = 16;
// On a narrower screen the three would not fit beside the Name button.
const ROOM_FOR_ARROWS = 360;
const TIGHT = { rowGap: 0, maxWidth: '100%' } as const;

interface Props {
  narrowing: Narrowing;
  onChange(narrowing: Narrowing): void;
}

function FacetSheet({ facet, narrowing, onChange }: Props & { facet: keyof Facets }): ReactElement {
  const log = useLog();
  const { data = [] } = useQuery({
    queryKey: [LISTS, 'facet', facet],
    queryFn: () => log.facet(facet),
  });
  return (
    <MenuSheet
      title={LABELS[facet]}
      items={[undefined, ...data].map((value) => ({
        label: value === undefined ? `Any ${facet}` : String(value),
        isSelected: value === narrowing[facet],
        onPress: () => onChange({ ...narrowing, [facet]: value }),
      }))}
    />
  );
}

/** Narrows the table to one year, style or yeast. */
export function Narrowers(props: Props): ReactElement {
  const { open } = useSheets();
  const hasArrows = useWindowDimensions().width >= ROOM_FOR_ARROWS;
  return (
    <Row wrap gap="xs" style={TIGHT}>
      {(Object.keys(LABELS) as (keyof Facets)[]).map((facet) => {
        const chosen = props.narrowing[facet]?.toString();
        const label = chosen ?? LABELS[facet];
        return (
          <Pill
            key={facet}
            label={label.length > LONGEST_LABEL ? `${label.slice(0, LONGEST_LABEL - 1)}…` : label}
            name={chosen ? `${LABELS[facet]}: ${chosen}` : label}
            icon={hasArrows ? ChevronDown : undefined}
            tone={chosen ? 'accent' : 'plain'}
            onPress={() => open(<FacetSheet facet={facet} {...props} />)}
          />
        );
      })}
    </Row>
  );
}
