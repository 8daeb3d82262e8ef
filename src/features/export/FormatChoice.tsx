import FolderDown from '@lucide/icons/icons/folder-down';
import Share from '@lucide/icons/icons/share';
import type { ReactElement } from 'react';

import { folders } from '@/platform/files/folders';
import { Button } from '@/ui/Button';
import type { Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';

import type { Format } from './export-file';
import type { Destination } from './use-export';

interface Props {
  format: Format;
  icon: Glyph;
  detail: string;
  /** The one thing that the screen leads with. */
  isMain?: boolean;
  disabled: boolean;
  onPress(format: Format, destination: Destination): void;
}

const EQUALLY_TALL = { alignItems: 'stretch' } as const;
const FILLS_ITS_LINE = { flexGrow: 1, minWidth: 148, maxWidth: '100%' } as const;

/** A format's own button shares it, or downloads it in a browser. A phone can also save it. */
export function FormatChoice({
  format,
  icon,
  detail,
  isMain,
  disabled,
  onPress,
}: Props): ReactElement {
  const isBackup = format === 'JSON';
  // Only a backup in a folder is known to be kept.
  const main: Destination = isBackup && folders ? 'folder' : 'share';
  const button = (destination: Destination) =>
    ({
      kind: isMain && destination === main ? 'primary' : 'secondary',
      disabled,
      style: FILLS_ITS_LINE,
      onPress: () => onPress(format, destination),
    }) as const;

  return (
    <Column gap="xs">
      <Row wrap style={EQUALLY_TALL}>
        <Button label={format} icon={folders ? Share : icon} {...button('share')} />
        {folders && (
          <Button
            label="Save to a folder"
            name={isBackup ? undefined : `Save to a folder as ${format}`}
            icon={FolderDown}
            {...button('folder')}
          />
        )}
      </Row>
      <Text variant="small" color="muted">
        {detail}
      </Text>
    </Column>
  );
}
