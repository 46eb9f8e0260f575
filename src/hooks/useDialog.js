import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

export default function useDialog() {
  /**
   * Shows `{ title, message?, actions: [{ id, label, icon?, variant? }] }` and resolves to the id
   * of the chosen action, or to null when the dialog is dismissed.
   */
  const showDialog = useContext(DialogContext);

  async function requestConfirmation({ title, message, confirmLabel, isDestructive = false }) {
    const variant = isDestructive ? 'danger' : 'primary';
    const actions = [{ id: 'confirm', label: confirmLabel, variant }];
    return (await showDialog({ title, message, actions })) === 'confirm';
  }

  /** Shows `actions` ({ label, icon, variant?, onSelect }) and runs the one that is chosen. */
  async function showMenu(title, actions) {
    const chosenIndex = await showDialog({
      title,
      actions: actions.map((action, index) => ({ ...action, id: index })),
    });
    await actions[chosenIndex]?.onSelect();
  }

  return { showDialog, showMenu, requestConfirmation };
}
