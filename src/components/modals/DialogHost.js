import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DialogContext } from '../../hooks/useDialog';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import SheetModal from './SheetModal';

function MenuContent({ actions, onSelect }) {
  return (
    <View style={styles.menu}>
      {actions.map(({ id, label, icon, variant }) => {
        const color = variant === 'danger' ? colors.danger : undefined;
        return (
          <ListRow
            key={id}
            title={label}
            icon={icon}
            iconColor={color}
            titleColor={color}
            trailing={null}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </View>
  );
}

function QuestionContent({ message, actions, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText color={colors.textSecondary} style={styles.message}>
        {message}
      </AppText>
      {actions.map(({ id, label, icon, variant }) => (
        <Button key={id} label={label} icon={icon} variant={variant} onPress={() => onSelect(id)} />
      ))}
      <Button label={t('common.cancel')} variant="muted" onPress={() => onSelect(null)} />
    </>
  );
}

/** Shows the dialogs of `useDialog`: a question when there is a message, otherwise a menu. */
function DialogHost({ children }) {
  const [dialog, setDialog] = useState(null);
  const resolveRef = useRef(null);

  const showDialog = useCallback((options) => {
    Keyboard.dismiss();
    // A replaced dialog counts as dismissed. Otherwise the action that awaits it stays pending.
    resolveRef.current?.(null);
    setDialog({ ...options, key: nanoid(), isVisible: true });
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function selectAction(actionId) {
    setDialog((current) =>
      current?.isVisible ? { ...current, actionId, isVisible: false } : current,
    );
  }

  // iOS cannot present a modal while another is closing, so the promise waits for the animation.
  function resolveDialog() {
    setDialog(null);
    resolveRef.current(dialog.actionId);
  }

  const Content = dialog?.message ? QuestionContent : MenuContent;
  return (
    <DialogContext.Provider value={showDialog}>
      {children}
      {dialog && (
        <SheetModal
          // react-native-modal can no longer close if it is reopened as it finishes closing.
          key={dialog.key}
          isVisible={dialog.isVisible}
          onClose={() => selectAction(null)}
          onHidden={resolveDialog}
          heading={
            <AppText role="heading" variant="title">
              {dialog.title}
            </AppText>
          }
        >
          <Content message={dialog.message} actions={dialog.actions} onSelect={selectAction} />
        </SheetModal>
      )}
    </DialogContext.Provider>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -spacing.lg },
  message: { marginBottom: spacing.sm },
});

export default DialogHost;
