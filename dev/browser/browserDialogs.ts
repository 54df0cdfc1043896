import type { DialogOptions, Dialogs } from '../../src/device/types';

/** Alert.alert does nothing in a browser. */
export const browserDialogs: Dialogs = {
  choose: <Value extends string>({ title, message, cancelLabel, choices }: DialogOptions<Value>) =>
    new Promise<Value | null>((resolve) => {
      const dialog = createElement('dialog', { role: 'alertdialog', ariaLabel: title });
      const buttons = [...choices, { value: '', label: cancelLabel, isDestructive: false }].map(
        ({ value, label, isDestructive }) =>
          createElement('button', {
            textContent: label,
            className: isDestructive ? 'destructive' : '',
            onclick: () => dialog.close(value),
          }),
      );
      dialog.append(
        createElement('h2', { textContent: title }),
        createElement('p', { textContent: message }),
        ...buttons,
      );
      dialog.onclose = () => {
        dialog.remove();
        resolve((dialog.returnValue as Value) || null);
      };
      document.body.append(dialog);
      dialog.showModal();
    }),
};

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}
