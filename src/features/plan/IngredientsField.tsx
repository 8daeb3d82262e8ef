import Plus from '@lucide/icons/icons/plus';
import X from '@lucide/icons/icons/x';
import { type ReactElement, useState } from 'react';

import { timingText } from '@/domain/ingredients';
import { Button, IconButton } from '@/ui/Button';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/fields/TextField';
import { Column, Row } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';

import { LineFields } from './LineFields';
import { type LineValues, type ListValues, readLine, withNextEntered } from './ingredients-form';

interface LineProps {
  line: LineValues;
  isHot: boolean;
  isOpen: boolean;
  onToggle(): void;
  onChange(line: LineValues): void;
  onRemove(): void;
}

function Line({ line, isHot, isOpen, onToggle, onChange, onRemove }: LineProps): ReactElement {
  const styles = useStyles();
  const { changes, errors } = readLine(line, useDisplay());
  const error = errors.text ?? errors.count;
  const detail = error ?? timingText(changes);

  if (isOpen) {
    return (
      <Column gap="sm" style={[styles.line, styles.open]}>
        <LineFields line={line} isHot={isHot} onChange={onChange} onSubmit={onToggle}>
          <TextField
            label="Text"
            value={line.text}
            error={errors.text}
            onChange={(text) => onChange({ ...line, text })}
            onSubmitEditing={onToggle}
          />
        </LineFields>
        <Button label="Done" kind="secondary" onPress={onToggle} />
      </Column>
    );
  }
  return (
    <Row style={styles.line}>
      <Tappable
        aria-label={[`Edit ${line.text}`, detail].filter(Boolean).join(', ')}
        onPress={onToggle}
        style={styles.text}
      >
        <Text numberOfLines={3}>{line.text}</Text>
        {detail && (
          <Text variant="small" color={error ? 'danger' : 'accentInk'}>
            {detail}
          </Text>
        )}
      </Tappable>
      <IconButton label={`Remove ${line.text}`} icon={X} color="muted" onPress={onRemove} />
    </Row>
  );
}

interface Props {
  value: ListValues;
  isHot: boolean;
  autoFocus?: boolean;
  onChange(value: ListValues): void;
}

/** The lines so far, and a field in which Return or a paste makes more. */
export function IngredientsField({ value, isHot, autoFocus, onChange }: Props): ReactElement {
  const display = useDisplay();
  const [opened, setOpened] = useState<number | null>(null);
  const { lines, next } = value;
  const enter = (): void => onChange(withNextEntered(value));
  const write = (text: string): void => {
    const written = { lines, next: { ...next, text } };
    onChange(/[\r\n]/.test(text) ? withNextEntered(written) : written);
  };

  const [pending] = withNextEntered({ lines: [], next }).lines;
  const draft = pending && readLine(pending, display);
  const timing = draft && !draft.errors.count && timingText(draft.changes);

  return (
    <Column gap="md">
      {lines.length > 0 && (
        <Column>
          {lines.map((line, index) => (
            <Line
              key={index}
              line={line}
              isHot={isHot}
              isOpen={index === opened}
              onToggle={() => setOpened(index === opened ? null : index)}
              onChange={(changed) =>
                onChange({ next, lines: lines.map((old) => (old === line ? changed : old)) })
              }
              onRemove={() => {
                setOpened(null);
                onChange({ next, lines: lines.filter((old) => old !== line) });
              }}
            />
          ))}
        </Column>
      )}
      {opened === null && (
        <>
          <LineFields
            line={next}
            isHot={isHot}
            onChange={(line) => onChange({ lines, next: line })}
            onSubmit={() => pending && enter()}
          >
            <TextField
              label="Ingredient"
              placeholder={isHot ? '25 g Citra at 15 min' : '5 g nutrient on day 2'}
              // A field of one line would run a pasted list together.
              multiline
              autoFocus={autoFocus && lines.length === 0}
              value={next.text}
              error={draft?.errors.text}
              hint={
                timing ? `Reads as ${pending.text} · ${timing}` : 'One to a line, or paste a list.'
              }
              onChange={write}
            />
          </LineFields>
          <Button
            label="Add line"
            kind="secondary"
            icon={Plus}
            disabled={!pending}
            onPress={enter}
          />
        </>
      )}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  line: { borderBottomWidth: 1, borderColor: colors.rule },
  open: { paddingVertical: space.md },
  text: { flex: 1, justifyContent: 'center', paddingVertical: space.xs },
}));
