import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillSwitch } from '@/components/form/PillSwitch';
import { Page } from '@/components/screens/Page';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { usePreferences } from '@/services/preferences';
import { ArchiveGroup } from '@/src/features/market';
import { DisclaimerSheet, ErasureGroup, SubscriptionGroup } from '@/src/features/settings';

const SCHEMES = ['dark', 'light'] as const;

export function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  const scheme = usePreferences((preferences) => preferences.scheme);
  const [reading, setReading] = useState(false);
  const close = (): void => setReading(false);
  return (
    <Page title={t('tabs.Settings')}>
      <SubscriptionGroup />
      <Group title={t('settings.theme')}>
        <PillSwitch
          label={t('settings.theme')}
          options={SCHEMES.map((value) => ({ value, label: t(`settings.schemes.${value}`) }))}
          value={scheme}
          onChange={(value) => void usePreferences.setState({ scheme: value })}
        />
      </Group>
      <ArchiveGroup />
      <ErasureGroup />
      <Group title={t('settings.about')}>
        <MainButton look="outlined" label={t('settings.disclaimer')} onPress={() => setReading(true)} />
        <Label variant="caption" tone="mutedText">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Label>
      </Group>
      {reading && <DisclaimerSheet onAccept={close} onClose={close} />}
    </Page>
  );
}
