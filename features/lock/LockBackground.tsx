import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { themes } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';

const { gradientStart, gradientEnd } = themes.dark.colors;

/** An opaque full-screen gradient. It is dark in both colour schemes, so its content is too. */
export function LockBackground({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={themes.dark}>
      <LinearGradient
        colors={[gradientStart, gradientEnd]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={styles.background}
      >
        {children}
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ background: { flex: 1, justifyContent: 'center' } });
