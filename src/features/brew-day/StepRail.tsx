import Bubbles from '@lucide/icons/icons/bubbles';
import Droplets from '@lucide/icons/icons/droplets';
import Flame from '@lucide/icons/icons/flame';
import Snowflake from '@lucide/icons/icons/snowflake';
import Sparkles from '@lucide/icons/icons/sparkles';
import Wheat from '@lucide/icons/icons/wheat';
import type { ReactElement } from 'react';

import type { StepKind } from '@/domain/batch';
import { type Glyph, Icon } from '@/ui/Icon';
import { View } from '@/ui/plain';
import { themed } from '@/ui/theme';

const RING = 36;
const RING_TOP = 14;

const GLYPHS: Record<StepKind, Glyph> = {
  mash: Wheat,
  sparge: Droplets,
  boil: Flame,
  chill: Snowflake,
  pitch: Bubbles,
  clean: Sparkles,
};

interface Props {
  kind: StepKind;
  isFirst: boolean;
  isNext: boolean;
  isStamped: boolean;
}

/** A step's mark, on the line that runs through the day. It stands first in its row. */
export function StepRail({ kind, isFirst, isNext, isStamped }: Props): ReactElement {
  const styles = useStyles();
  const ink = isStamped ? 'ground' : isNext ? 'accentInk' : 'muted';
  return (
    <>
      <View style={[styles.line, isFirst && styles.start, kind === 'clean' && styles.end]} />
      <View style={[styles.ring, isNext && styles.next, isStamped && styles.stamped]}>
        <Icon glyph={GLYPHS[kind]} size={19} color={ink} />
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: RING / 2 - 1,
    width: 2,
    backgroundColor: colors.rule,
  },
  start: { top: RING_TOP },
  end: { bottom: undefined, height: RING_TOP },
  ring: {
    width: RING,
    height: RING,
    marginTop: RING_TOP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  next: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  stamped: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
