import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ElementType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DialogHost } from '../components/DialogHost';
import { ToastHost } from '../components/ToastHost';
import { advanceTime } from './testApp';

const Stack = createNativeStackNavigator();

interface RenderedScreen {
  /** Called with `(routeName, params)` when the screen navigates to another route. */
  onNavigate: jest.Mock;
  /** Called when the screen goes back. */
  onGoBack: jest.Mock;
}

/** Renders a screen, or any component, with the providers of `App`, and lets its first requests finish. */
export async function renderScreen(Component: ElementType, params?: object): Promise<RenderedScreen> {
  const onNavigate = jest.fn();
  const onGoBack = jest.fn();
  const renderRoute = (props: object): ReactElement => <Component {...props} />;

  render(
    <GestureHandlerRootView>
      <NavigationContainer
        onUnhandledAction={({ payload }) => {
          if (payload && 'name' in payload) {
            onNavigate(payload.name, 'params' in payload ? payload.params : undefined);
          } else {
            onGoBack();
          }
        }}
      >
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" initialParams={params}>
              {renderRoute}
            </Stack.Screen>
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
      <DialogHost />
      <ToastHost />
    </GestureHandlerRootView>,
  );
  await advanceTime();
  return { onNavigate, onGoBack };
}
