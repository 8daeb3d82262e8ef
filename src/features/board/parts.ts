import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Pill } from '@/ui/Pill';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ToastArea } from '@/ui/ToastArea';
import { Field } from '@/ui/fields/Field';
import { SearchField } from '@/ui/fields/TextField';
import { Row } from '@/ui/layout';

import { BatchCard } from './BatchCard';
import { Board } from './Board';
import { CardTop } from './CardTop';

/** A module runs when it is first named. These are the ones that the first draw would wait for. */
export const loadBoardParts = (): unknown[] => [
  [Screen, ToastArea, Text, Row, Button, Pill, Badge, Field, SearchField, List],
  [Board, BatchCard, CardTop],
];
