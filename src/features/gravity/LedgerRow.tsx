import ArrowRightLeft from '@lucide/icons/icons/arrow-right-left';
import CirclePlus from '@lucide/icons/icons/circle-plus';
import Hop from '@lucide/icons/icons/hop';
import Snowflake from '@lucide/icons/icons/snowflake';
import ThermometerSun from '@lucide/icons/icons/thermometer-sun';
import type { ReactElement } from 'react';

import type { Entry, Reading } from '@/domain/batch';
import type { JournalEvent } from '@/domain/events';
import { entryTitle } from '@/domain/journal';
import { listed } from '@/domain/words';
import type { Glyph } from '@/ui/Icon';

import { useDisplay } from '../display/DisplayProvider';

import { EntrySheet } from './EntrySheet';
import { Line } from './Line';
import { useBatchSheet, useReadingSheet } from './use-reading-sheet';

const EVENT_ICONS: Record<JournalEvent, Glyph> = {
  dryHop: Hop,
  racked: ArrowRightLeft,
  coldCrash: Snowflake,
  diacetylRest: ThermometerSun,
  added: CirclePlus,
};

export function ReadingRow({
  reading,
  previous,
  day,
}: {
  reading: Reading;
  previous: Reading | undefined;
  day: number | null;
}): ReactElement {
  const display = useDisplay();
  const openReading = useReadingSheet();
  return (
    <Line
      record={reading}
      day={day}
      action="Edit reading"
      marker={reading.role !== 'none' && reading.role.toUpperCase()}
      temperature={display.temperature(reading)}
      subject={display.gravityNumber(reading)}
      look={{ variant: 'figure' }}
      detail={display.change(previous, reading)}
      isAddition={!!reading.addition}
      afterword={listed(', ', display.correction(reading), display.dilution(reading))}
      onPress={() => openReading(reading.batchId, { reading })}
    />
  );
}

export function EntryRow({ entry, day }: { entry: Entry; day: number | null }): ReactElement {
  const display = useDisplay();
  const openSheet = useBatchSheet();
  const { event, ph, note } = entry;
  const measured = [ph != null && `pH ${display.number(ph)}`, display.temperature(entry)];
  // Where there is nothing else to it, a measurement is its title.
  const [subject, ...rest] = [(event || note) && entryTitle(entry), ...measured].filter(Boolean);
  return (
    <Line
      record={entry}
      day={day}
      action="Edit note"
      subject={subject || entryTitle(entry)}
      look={{ variant: 'name', color: event ? 'accentInk' : 'muted' }}
      icon={event ? EVENT_ICONS[event] : undefined}
      detail={listed(' · ', ...rest)}
      onPress={() =>
        openSheet(entry.batchId, (batch) => <EntrySheet batch={batch} entry={entry} />)
      }
    />
  );
}
