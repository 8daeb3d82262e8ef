import Archive from '@lucide/icons/icons/archive';
import BottleWine from '@lucide/icons/icons/bottle-wine';
import Bubbles from '@lucide/icons/icons/bubbles';
import Flame from '@lucide/icons/icons/flame';
import Pencil from '@lucide/icons/icons/pencil';
import type { ReactElement } from 'react';

import type { Stage } from '@/domain/batch';
import { STAGE_NAMES } from '@/domain/words';
import { Badge, type BadgeProps } from '@/ui/Badge';

const LOOKS: Record<Stage, Omit<BadgeProps, 'label'>> = {
  planned: { tone: 'dashed', icon: Pencil },
  brewing: { tone: 'accent', icon: Flame },
  fermenting: { tone: 'wash', icon: Bubbles },
  packaged: { tone: 'ink', icon: BottleWine },
  archived: { tone: 'plain', icon: Archive },
};

export function StageBadge({ stage }: { stage: Stage }): ReactElement {
  return <Badge label={STAGE_NAMES[stage]} {...LOOKS[stage]} />;
}
