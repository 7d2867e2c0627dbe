import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnboarded } from '../../store/profile/profileSlice';
import { retrySave } from '../../store/storage/recoveryThunks';
import {
  corruptionNoticeDismissed,
  selectStorage,
  type ReadFailure,
} from '../../store/storage/storageSlice';
import { Banner } from '../Banner';
import { describeReadFailure } from './messages';
import { useRetryFlow } from './useRetryFlow';

function BannerFrame({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: top + SPACING.small }]}>{children}</View>;
}

function ReadFailureBanner({ launchFailure }: { launchFailure: ReadFailure }) {
  const { start, sheet, failure } = useRetryFlow();
  return (
    <BannerFrame>
      <Banner
        tone="warning"
        {...describeReadFailure(failure ?? launchFailure, failure !== null)}
        action={{ label: 'Try again', onPress: start }}
      />
      {sheet}
    </BannerFrame>
  );
}

/** Shows the most urgent storage problem above every screen, or nothing. */
export function StorageBanner() {
  const dispatch = useAppDispatch();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const { hasSaveFailed, readFailure, corruptKeyCount, dismissedKeyCount } =
    useAppSelector(selectStorage);

  if (hasSaveFailed) {
    return (
      <BannerFrame>
        <Banner
          tone="error"
          title="Could not save"
          message="Keep the app open and free up some space."
          action={{ label: 'Try again', onPress: () => dispatch(retrySave()) }}
        />
      </BannerFrame>
    );
  }
  if (readFailure && !isOnboarded) {
    return <ReadFailureBanner launchFailure={readFailure} />;
  }
  if (corruptKeyCount > dismissedKeyCount) {
    return (
      <BannerFrame>
        <Banner
          tone="warning"
          title="Some data could not be read"
          message="It’s kept on this phone. You can try again from Settings."
          action={{ label: 'OK', onPress: () => dispatch(corruptionNoticeDismissed()) }}
        />
      </BannerFrame>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.screenMargin, paddingBottom: SPACING.tiny },
});
