import Pencil from '@lucide/icons/icons/pencil';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import type { Settings } from '@/domain/settings';
import { INSTRUMENT_NAMES } from '@/domain/words';
import { SCHEMA_VERSION } from '@/formats/backup/versions';
import { Icon } from '@/ui/Icon';
import { Fact, ListRow } from '@/ui/ListRow';
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ChoiceField } from '@/ui/fields/choices';
import { Section } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showError } from '@/ui/toast';

import { BackupSettings } from '../backups/BackupSettings';
import { useChangeSettings, useDisplay } from '../display/DisplayProvider';
import { ProSettings } from '../pro/ProSettings';
import { ReminderSettings } from '../reminders/ReminderSettings';

import { WortFactorSheet } from './WortFactorSheet';

export function SettingsScreen(): ReactElement {
  const { settings, number } = useDisplay();
  const { open } = useSheets();
  const changeSettings = useChangeSettings();
  const change = (changed: Partial<Settings>): void =>
    void changeSettings(changed).catch(showError);
  const bound = <Key extends keyof Settings>(key: Key) => ({
    value: settings[key],
    onChange: (value: Settings[Key]) => change({ [key]: value }),
  });

  return (
    <Screen title="Settings">
      <Page>
        <Section title="Units">
          <ChoiceField label="Gravity" options={{ SG: 'SG', P: '°P' }} {...bound('gravityUnit')} />
          <ChoiceField label="Temperature" options={{ C: '°C', F: '°F' }} {...bound('tempUnit')} />
          <ChoiceField
            label="Volume"
            options={{ L: 'Litres', usGal: 'US gallons', impGal: 'Imperial gallons' }}
            {...bound('volumeUnit')}
          />
          <ChoiceField
            label="Weight"
            options={{ g: 'Grams', oz: 'Ounces' }}
            {...bound('weightUnit')}
          />
          <ChoiceField
            label="Time format"
            options={{ h12: '12 hours', h24: '24 hours' }}
            value={settings.clock24 ? 'h24' : 'h12'}
            onChange={(clock) => change({ clock24: clock === 'h24' })}
          />
        </Section>
        <Section title="Instruments">
          <ChoiceField
            label="New readings come from a"
            options={INSTRUMENT_NAMES}
            {...bound('instrument')}
          />
          <ChoiceField
            label="Hydrometer calibrated at"
            options={{ '20C': '20 °C', '60F': '60 °F' }}
            {...bound('calibration')}
          />
          <ListRow
            label={`Wort factor: ${number(settings.wortFactor)}`}
            trailing={<Icon glyph={Pencil} color="accentInk" />}
            onPress={() => open(<WortFactorSheet />)}
          />
          <Text variant="small" color="muted">
            Saved readings keep the calibration and factor that they were taken with.
          </Text>
        </Section>
        <ReminderSettings />
        <ProSettings />
        <BackupSettings />
        <Section title="About">
          <Fact label="App version" value={Constants.expoConfig?.version} />
          <Fact label="Data version" value={SCHEMA_VERSION} />
          <Text variant="small" color="muted">
            Your log stays on this phone. There is no account, and nothing is collected.
          </Text>
        </Section>
      </Page>
    </Screen>
  );
}
