import Languages from 'lucide-react-native/icons/languages';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ApiError } from '../../../api';
import {
  AppText,
  buildRules,
  createSubmitHandler,
  FeatureSlot,
  Notice,
  PasswordField,
  SubmitButton,
  TextField,
  Touchable,
} from '../../../components';
import { LANGUAGE_NAMES } from '../../../i18n';
import { useRuntime } from '../../../runtime';
import { createStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import { LanguageSheet } from '../components/LanguageSheet';
import { ServerSheet } from '../components/ServerSheet';
import { WelcomeLayout } from '../components/WelcomeLayout';

function FooterLink({ icon: Icon, text, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable style={styles.footerLink} {...touchableProps}>
      <Icon size={16} color={colors.muted} />
      <AppText color="muted" numberOfLines={1} style={styles.footerText}>
        {text}
      </AppText>
    </Touchable>
  );
}

export function SignInScreen() {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const { signIn, getServerUrl } = useRuntime();
  const { email, wasRejected } = useSelector((state) => state.session);
  const form = useForm({ defaultValues: { email, password: '' } });
  const [openSheet, setOpenSheet] = useState(null);
  const serverUrl = getServerUrl();
  const closeSheet = () => setOpenSheet(null);

  async function submitCredentials(credentials) {
    if (!serverUrl) {
      setOpenSheet('server');
      return;
    }
    await signIn(credentials).catch((error) => {
      throw error.code === 'invalid_credentials'
        ? new ApiError({ ...error, message: error.message, fields: { password: error.code } })
        : error;
    });
  }

  const footer = (
    <View>
      <FooterLink
        icon={Server}
        aria-label={t('server.change')}
        text={serverUrl.replace('https://', '') || t('server.change')}
        onPress={() => setOpenSheet('server')}
      />
      <FooterLink
        icon={Languages}
        text={Object.values(LANGUAGE_NAMES).join(' · ')}
        onPress={() => setOpenSheet('language')}
      />
    </View>
  );

  return (
    <WelcomeLayout title="Crewday" subtitle={t('tagline')} footer={footer}>
      {wasRejected && <Notice message={t('sessionEnded')} />}
      <TextField
        isRound
        control={form.control}
        name="email"
        rules={buildRules('LoginRequest', 'email')}
        label={t('email')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isRound
        control={form.control}
        name="password"
        rules={buildRules('LoginRequest', 'password')}
        label={t('password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={createSubmitHandler(form, submitCredentials)}
      />
      <SubmitButton form={form} onSubmit={submitCredentials} label={t('signIn')} style={styles.submit} />
      <FeatureSlot name="signInLinks" getEmail={() => form.getValues('email')} />
      {openSheet === 'server' && <ServerSheet serverUrl={serverUrl} onClose={closeSheet} />}
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
    </WelcomeLayout>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  submit: { marginTop: 8, borderRadius: radii.round, boxShadow: shadows.brand },
  footerLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  footerText: { flexShrink: 1 },
}));
