import { PortalHost, PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateHost } from '../components/overlays/DateHost';
import { DialogHost } from '../components/overlays/DialogHost';
import { MenuHost } from '../components/overlays/MenuHost';
import { useIsOverlayOpen } from '../components/overlays/Overlay';
import { ToastHost } from '../components/overlays/ToastHost';
import { LockGate } from '../features/lock/LockGate';
import { useLockStore } from '../features/lock/lockStore';
import { RecoveryPrompt } from '../features/recovery/RecoveryPrompt';
import { useTheme } from '../hooks/useTheme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const RootNavigator = RootStack.getComponent();

/** Not collapsable: flattening the view when an overlay closes would re-attach every screen. */
function Screens({ children }: { children: ReactElement }): ReactElement {
  return (
    <View collapsable={false} style={styles.screens} aria-hidden={useIsOverlayOpen()}>
      {children}
    </View>
  );
}

/** The screens, with sheets, dialogs and toasts above them and the lock above everything. */
export function Navigation(): ReactElement {
  const { scheme, colors } = useTheme();
  // A hidden toast would still be announced by a screen reader.
  const isLocked = useLockStore((state) => state.isLocked);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
      <LockGate>
        <PortalProvider shouldAddRootHost={false}>
          <Screens>
            <RootNavigator />
          </Screens>
          <MenuHost />
          <DateHost />
          <DialogHost />
          <RecoveryPrompt />
          <PortalHost name="root" />
          {!isLocked && <ToastHost />}
        </PortalProvider>
      </LockGate>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
