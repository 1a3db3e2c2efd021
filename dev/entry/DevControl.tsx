import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { LedgerRequest } from './ledgerRequest';

const CHOICES: { label: string; request: LedgerRequest }[] = [
  { label: 'Demo ledger, English', request: { kind: 'demo', language: 'en' } },
  { label: 'Demo ledger, 中文', request: { kind: 'demo', language: 'zh-Hans' } },
  { label: 'Long names, large amounts', request: { kind: 'stress', language: 'en' } },
  { label: 'Empty ledger', request: { kind: 'empty', language: 'en' } },
];

interface DevControlProps {
  onChoose: (request: LedgerRequest) => void;
}

/** A tab on the left edge of the screen that opens the list of sample ledgers. */
export function DevControl({ onChoose }: DevControlProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      {isOpen && (
        <View style={styles.panel}>
          <Text style={styles.heading}>Replace this ledger with</Text>
          {CHOICES.map(({ label, request }) => (
            <Pressable
              key={label}
              role="button"
              style={styles.choice}
              onPress={() => onChoose(request)}
            >
              <Text style={styles.label}>{label}</Text>
            </Pressable>
          ))}
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Developer menu"
        aria-expanded={isOpen}
        style={styles.tab}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, top: '55%', flexDirection: 'row' },
  panel: { backgroundColor: '#111827', padding: 12, borderBottomRightRadius: 12 },
  heading: { color: '#A3ABC6', fontSize: 12 },
  choice: { minHeight: 44, justifyContent: 'center' },
  label: { color: '#FFFFFF', fontSize: 15 },
  tab: {
    width: 15,
    height: 52,
    justifyContent: 'center',
    backgroundColor: '#111827B3',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
  tabLabel: { color: '#FFFFFF', fontSize: 9, textAlign: 'center' },
});
