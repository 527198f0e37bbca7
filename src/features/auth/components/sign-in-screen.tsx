import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen/screen';
import { BackButton } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { useWindowClass } from '@/components/use-window-class';
import { SPACING } from '@/lib/theme';
import { useUser } from '@/stores/session';

import { parseReturnPath } from '../return-path';
import { SignInArtwork } from './sign-in-artwork';
import { SignInBackground } from './sign-in-background';
import { SignInCard } from './sign-in-card';

const MAX_FORM_WIDTH = 440;

export function SignInScreen(): ReactNode {
  const { isLandscape: isSideBySide } = useWindowClass();
  const returnPath = parseReturnPath(useLocalSearchParams().returnTo);
  const isSignedIn = useUser() !== null;

  // `dismissTo` returns to the screen that opened this one with its state intact, and otherwise replaces this one.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) router.dismissTo(returnPath ?? '/');
    }, [isSignedIn, returnPath]),
  );

  return (
    <Screen width="wide" background={<SignInBackground isSideBySide={isSideBySide} />}>
      <ScreenScroll contentContainerStyle={[styles.content, isSideBySide && styles.row]}>
        <SignInArtwork isBesideForm={isSideBySide} />
        <View style={styles.form}>
          <SignInCard />
        </View>
      </ScreenScroll>
      {returnPath !== null && router.canGoBack() && (
        <View style={styles.backButton}>
          <BackButton />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 0, paddingHorizontal: 0, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.gutter },
  backButton: { position: 'absolute', top: SPACING.gap, left: SPACING.gutter },
});
