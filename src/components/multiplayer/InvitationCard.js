import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDispatch } from 'react-redux';
import { createInvitationLink } from '../../game/codes';
import useAsyncAction from '../../hooks/useAsyncAction';
import useContentWidth from '../../hooks/useContentWidth';
import useServices from '../../hooks/useServices';
import { toastShown } from '../../redux/slices/toastsSlice';
import { colors, radii, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import CodeCells from '../common/CodeCells';

const MIN_BUTTON_WIDTH = 136;
const MIN_WIDTH_WITH_ICONS = 340;

function InvitationCard({ code }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const { fontScale } = useWindowDimensions();
  const hasIcons = useContentWidth() >= MIN_WIDTH_WITH_ICONS;
  const link = createInvitationLink(code);
  const [shareInvitation] = useAsyncAction(() =>
    sharing.shareText(`${t('lobby.invitation', { code })}\n${link}`),
  );
  const [copyCode] = useAsyncAction(async () => {
    await sharing.copyText(code);
    dispatch(toastShown({ messageKey: 'lobby.copied', tone: 'success' }));
  });
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color={colors.gold} isCentered>
        {t('lobby.share_code')}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`${t('multiplayer.code_label')}: ${[...code].join(' ')}`}
      >
        <CodeCells code={code} />
      </View>
      <View style={styles.row}>
        <View accessible role="img" aria-label={t('lobby.qr_label')} style={styles.qrCode}>
          <QRCode value={link} size={80} color={colors.background} backgroundColor={colors.text} />
        </View>
        <View style={[styles.buttons, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          <Button
            label={t('lobby.copy')}
            icon={hasIcons && 'copy-outline'}
            variant="secondary"
            size="small"
            onPress={copyCode}
          />
          <Button
            label={t('lobby.invite')}
            icon={hasIcons && 'share-outline'}
            variant="secondary"
            size="small"
            onPress={shareInvitation}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  qrCode: { padding: 10, borderRadius: radii.small, backgroundColor: colors.text },
  buttons: { flexGrow: 1, maxWidth: '100%', gap: spacing.md },
});

export default InvitationCard;
