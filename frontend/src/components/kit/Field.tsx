import type { ReactNode } from 'react';
import { Announced } from './Announced';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface FieldWords {
  label: string;
  /** The label is then only spoken. For a box whose purpose is plain, such as search. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, children }: FieldWords & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <Announced urgent message={error}>
          <Row gap="xs">
            <Icon name="alert-circle" size={18} tone="danger" />
            <Text variant="small" tone="danger">
              {error}
            </Text>
          </Row>
        </Announced>
      )}
      {!error && !!hint && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
