import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { IntroFrame } from '../../components/onboarding/IntroFrame';
import { IntroPage } from '../../components/onboarding/IntroPage';
import { useServices } from '../../hooks/useServices';
import { savePreferences } from '../../store/preferencesSlice';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

const PAGES = [
  {
    name: 'mission',
    icon: 'hammer',
    cornerIcons: ['cut-outline', 'sunny-outline', 'restaurant-outline', 'laptop-outline'],
  },
  {
    name: 'wallet',
    icon: 'wallet',
    cornerIcons: ['calculator-outline', 'moon-outline', 'cloud-offline-outline', 'receipt-outline'],
  },
  {
    name: 'training',
    icon: 'school',
    cornerIcons: [
      'document-text-outline',
      'construct-outline',
      'ribbon-outline',
      'briefcase-outline',
    ],
  },
  {
    name: 'giving',
    icon: 'heart',
    cornerIcons: ['water-outline', 'people-outline', 'shield-checkmark-outline', 'book-outline'],
  },
];

export function WalkthroughScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { PagerView } = useServices();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);

  const footer = (
    <>
      <Row
        gap="sm"
        accessible
        aria-label={t('common.step', { step: pageIndex + 1, stepCount: PAGES.length })}
        style={styles.dots}
      >
        {PAGES.map(({ name }, index) => (
          <View key={name} style={[styles.dot, index === pageIndex && styles.activeDot]} />
        ))}
      </Row>
      {pageIndex < PAGES.length - 1 ? (
        <Button label={t('common.next')} onPress={() => pagerRef.current.setPage(pageIndex + 1)} />
      ) : (
        <Button
          label={t('onboarding.getStarted')}
          onPress={() => dispatch(savePreferences({ walkthroughDone: true }))}
        />
      )}
    </>
  );

  return (
    <IntroFrame footer={footer}>
      <PagerView
        ref={pagerRef}
        style={styles.fill}
        onPageSelected={({ nativeEvent }) => setPageIndex(nativeEvent.position)}
      >
        {PAGES.map(({ name, ...icons }) => (
          <View key={name} collapsable={false} style={styles.fill}>
            <IntroPage
              {...icons}
              title={t(`onboarding.pages.${name}.title`)}
              message={t(`onboarding.pages.${name}.message`)}
            />
          </View>
        ))}
      </PagerView>
    </IntroFrame>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  dots: { justifyContent: 'center', marginBottom: spacing.lg },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.progressTrack },
  activeDot: { width: 24, backgroundColor: colors.primary },
}));
