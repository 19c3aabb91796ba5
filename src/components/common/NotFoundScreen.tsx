import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen, ScreenScrollView } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A screen that deletes its own record closes within this delay, so the message never shows there. */
const FADE_DELAY_MS = 400;
const FILL_STYLE = { flex: 1 };

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <Animated.View entering={FadeIn.delay(FADE_DELAY_MS)} style={FILL_STYLE}>
        <ScreenHeader title="Not found" />
        <ScreenScrollView>
          <EmptyState
            icon="map-marker-question-outline"
            title="This isn’t here anymore"
            message="It may have been deleted."
          >
            <Button label="Go to Garage" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        </ScreenScrollView>
      </Animated.View>
    </Screen>
  );
}
