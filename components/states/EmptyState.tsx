import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { PressHandler } from '../../hooks/useAsyncPress';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { IconTile } from '../Tile';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: PressHandler; icon?: IconName };
  /** Secondary actions, under the main one. */
  children?: ReactNode;
}

/** On a lower window, at normal text size, the full layout reaches under the floating button. */
const MIN_ILLUSTRATED_HEIGHT = 760;

export function EmptyState({
  icon,
  tone = 'highlight',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_ILLUSTRATED_HEIGHT;
  return (
    <Column
      align="center"
      justify="center"
      gap={6}
      style={[styles.state, isCompact && styles.compactState]}
    >
      {isCompact ? (
        <IconTile icon={icon} tone={tone} size={48} />
      ) : (
        <Illustration icon={icon} tone={tone} />
      )}
      <Text
        role="heading"
        variant="title"
        align="center"
        style={isCompact ? styles.compactTitle : styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 24 },
  compactState: { paddingHorizontal: 4, paddingTop: 6, paddingBottom: 12 },
  title: { marginTop: 10 },
  compactTitle: { marginTop: 4 },
  message: { maxWidth: 300 },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
