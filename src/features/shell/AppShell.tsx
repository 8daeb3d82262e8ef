import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useColorScheme } from 'react-native';

import { View } from '@/ui/plain';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { ColorsContext, colorsFor } from '@/ui/theme';
import { useAppFonts } from '@/ui/use-app-fonts';

import { Alarms } from '../alarms/Alarms';
import { BackupKeeper } from '../backups/BackupKeeper';
import { readBoardAhead } from '../board/read-ahead';
import { DisplayProvider } from '../display/DisplayProvider';
import { LogProvider } from '../log/LogProvider';
import { ProProvider } from '../pro/ProProvider';
import { RecoveryScreen } from '../recovery/RecoveryScreen';

import { AppStack } from './AppStack';
import { Housekeeping } from './Housekeeping';
import { newQueryClient } from './query-client';

/** Everything that the screens stand on. */
export function AppShell(): ReactElement {
  const [client] = useState(newQueryClient);
  const colors = colorsFor(useColorScheme());
  const hasFonts = useAppFonts();

  return (
    <View style={{ flex: 1, backgroundColor: colors.ground }}>
      <StatusBar style="auto" />
      <ColorsContext value={colors}>
        <QueryClientProvider client={client}>
          <ProProvider>
            <LogProvider fallback={RecoveryScreen} readAhead={readBoardAhead}>
              <Housekeeping>
                <DisplayProvider>
                  <SheetHost>{hasFonts && <AppStack />}</SheetHost>
                  {hasFonts && <Alarms />}
                  <BackupKeeper />
                </DisplayProvider>
              </Housekeeping>
            </LogProvider>
          </ProProvider>
        </QueryClientProvider>
      </ColorsContext>
    </View>
  );
}
