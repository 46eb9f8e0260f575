import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import CodeInput from '../components/common/CodeInput';
import FieldError from '../components/common/FieldError';
import PageHeading from '../components/common/PageHeading';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import useEmailCode from '../hooks/useEmailCode';
import { backdropColors } from '../utils/theme';

function EmailCodeScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useEmailCode(email);
  const canResend = form.resendSeconds === 0;
  return (
    <Screen
      backdropColor={backdropColors.brand}
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('sign_in.title')}
          isLoading={form.isVerifying}
          isDisabled={!form.isComplete}
          onPress={form.submitCode}
        />
      }
    >
      <PageHeading
        title={t('sign_in.code_title')}
        subtitle={t('sign_in.code_subtitle', { email })}
      />
      <CodeInput
        label={t('sign_in.code_label')}
        code={form.code}
        onChangeText={form.changeCode}
        isInvalid={Boolean(form.errorKey)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FieldError message={form.errorKey && t(form.errorKey)} isCentered />
      <Button
        label={
          canResend ? t('sign_in.resend') : t('sign_in.resend_in', { seconds: form.resendSeconds })
        }
        variant={canResend ? 'secondary' : 'text'}
        size="small"
        isLoading={form.isResending}
        isDisabled={!canResend}
        isDimmed={false}
        onPress={form.resendCode}
      />
    </Screen>
  );
}

export default EmailCodeScreen;
