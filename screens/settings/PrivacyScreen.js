import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Hero } from '../../components/common/Hero';
import { IconTile } from '../../components/common/IconTile';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/screen/Screen';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const sections = t('privacy.sections', { returnObjects: true });
  return (
    <Screen title={t('privacy.title')} isRefreshable={false}>
      <Hero>
        <IconTile icon="lock-closed" tone="accent" />
        <Text variant="input" color="onHero">
          {t('privacy.introduction')}
        </Text>
      </Hero>
      {Object.entries(sections).map(([key, { title, body }]) => (
        <Card key={key} title={title}>
          <Text color="textMuted">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
