import { openFile } from '@/formats/importers/open';
import { planImport } from '@/formats/importers/plan';
import { review } from '@/formats/importers/review';
import { openTables } from '@/formats/importers/table';
import { guessFields } from '@/formats/importers/table/guess';
import { readWorkbook } from '@/formats/workbook/read';
import { List } from '@/ui/List';

import { BatchRow } from './BatchRow';
import { Overview } from './Overview';
import { PreviewScreen } from './PreviewScreen';
import { SectionedList } from './SectionedList';

/** A module runs when it is first named. These can run while the brewer looks for the file. */
export const PARTS = [
  (): unknown => [openFile, readWorkbook, openTables, guessFields, review, planImport],
  (): unknown => [PreviewScreen, SectionedList, List, Overview, BatchRow],
];
