import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormTextField } from '@/components/form-text-field';
import { Notice } from '@/components/notice';
import { requestConfirmation } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { SplitLayout } from '@/components/screen/split-layout';
import { useWindowClass } from '@/components/use-window-class';
import type { MediaFile } from '@/data/media';
import { brandingFormSchema, type PdfBranding } from '@/domain/export/branding-schema';
import { navigateBack } from '@/lib/navigation';
import { SPACING } from '@/lib/theme';
import { useDatabase } from '@/services/database-context';

import { BrandingSample } from './branding-sample';
import { LogoCard } from './logo-card';
import { saveBranding, useMediaFile } from '../api';

export function BrandingForm({ branding }: { branding: PdfBranding }): ReactNode {
  const database = useDatabase();
  const { isShort } = useWindowClass();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(brandingFormSchema),
    defaultValues: { signature: branding.signature ?? '', link: branding.link ?? '' },
  });
  const [signature, link] = useWatch({ control, name: ['signature', 'link'] });
  const { data: storedLogo = null } = useMediaFile(branding.logoKey);
  const [logoChange, setLogoChange] = useState<{ logo: MediaFile | null } | null>(null);
  const logoKey = logoChange ? null : branding.logoKey;
  const logo = logoChange ? logoChange.logo : storedLogo;

  const { mutate, isPending, isError, isSuccess } = useMutation({
    mutationFn: (values: { signature: string; link: string }) =>
      saveBranding(
        database,
        { signature: values.signature || null, link: values.link || null, logoKey },
        logoChange?.logo ?? null,
      ),
  });
  const submitForm = handleSubmit((values) => mutate(values));

  usePreventRemove((formState.isDirty || logoChange !== null) && !isSuccess, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'Your PDFs keep the branding that you saved before.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // The guard above is lifted only by the render that follows the save.
  useEffect(() => {
    if (!isSuccess) return;
    showToast('Branding saved.');
    navigateBack();
  }, [isSuccess]);

  const sample = <BrandingSample signature={signature} link={link} logo={logo} />;
  return (
    <SplitLayout picture={isShort && sample}>
      <ScreenScroll>
        {!isShort && <View>{sample}</View>}
        <Card style={styles.fields}>
          <FormTextField
            control={control}
            name="signature"
            label="Signature"
            placeholder="Your name or studio"
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="link"
            label="Link"
            placeholder="https://"
            hint="Your shop or website."
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
        <LogoCard
          hasLogo={logo !== null || logoKey !== null}
          onChange={(nextLogo) => setLogoChange({ logo: nextLogo })}
        />
      </ScreenScroll>
      <ScreenFooter>
        {isError && (
          <Notice
            tone="danger"
            message="Your branding wasn’t saved. Free up some space on this device, then try again."
          />
        )}
        <Button label="Save" isBusy={isPending} onPress={() => void submitForm()} />
      </ScreenFooter>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.card } });
