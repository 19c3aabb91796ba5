import type { Dialogs } from '@/device/dialogs';

function createElement(tagName: string, textContent: string, cssText = ''): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = textContent;
  element.style.cssText = cssText;
  return element;
}

export const browserDialogs: Dialogs = {
  requestChoice: ({ title, message, choices, cancelLabel }) =>
    new Promise((resolve) => {
      const dialog = document.createElement('dialog');
      dialog.role = 'alertdialog';
      dialog.ariaLabel = title;
      dialog.style.cssText = 'width: 250px; border: 0; border-radius: 14px; font: 14px sans-serif';
      dialog.append(
        createElement('strong', title),
        createElement('p', message, 'white-space: pre-line'),
      );

      for (const { label, value } of [...choices, { label: cancelLabel, value: null }]) {
        const button = createElement(
          'button',
          label,
          'width: 100%; min-height: 44px; margin-top: 4px',
        );
        button.addEventListener('click', () => {
          resolve(value);
          dialog.close();
        });
        dialog.append(button);
      }

      dialog.addEventListener('close', () => {
        resolve(null);
        dialog.remove();
      });
      document.body.append(dialog);
      dialog.showModal();
    }),
};
