import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { View } from '@/ui/plain';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { ColorsContext, colorsFor } from '@/ui/theme';

import { Alarms } from '../alarms/Alarms';
import { BackupKeeper } from '../backups/BackupKeeper';
import { loadBoardParts } from '../board/parts';
import { DisplayProvider } from '../display/DisplayProvider';
import { LogProvider } from '../log/LogProvider';
import { ProProvider } from '../pro/ProProvider';
import { RecoveryScreen } from '../recovery/RecoveryScreen';

import { AppStack } from './AppStack';
import { CoveredLists } from './CoveredLists';
import { Housekeeping } from './Housekeeping';
import { opening } from './launch';

/** Everything that the screens stand on. */
export function AppShell(): ReactElement {
  const colors = colorsFor(useColorScheme());
  // While the log opens there is nothing else to do.
  useEffect(() => void loadBoardParts(), []);

  return (
    <View style={{ flex: 1, backgroundColor: colors.ground }}>
      <StatusBar style="auto" />
      <ColorsContext value={colors}>
        <ProProvider>
          <LogProvider opening={opening} fallback={RecoveryScreen}>
            <Housekeeping>
              <DisplayProvider>
                <SheetHost>
                  <AppStack />
                </SheetHost>
                <CoveredLists />
                <Alarms />
                <BackupKeeper />
              </DisplayProvider>
            </Housekeeping>
          </LogProvider>
        </ProProvider>
      </ColorsContext>
    </View>
  );
}
