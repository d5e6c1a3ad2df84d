const DIALOG_STYLE = `
  width: min(78vw, 420px); display: grid; grid-template-columns: 1fr 1fr; gap: 8px; padding: 20px;
  border: 0; border-radius: 20px; font: 15px system-ui, sans-serif; color-scheme: light dark`;
const BUTTON_STYLE = `
  min-height: 44px; border: 0; border-radius: 12px; font: inherit; cursor: pointer; background: #8882`;
const MAIN_BUTTON_STYLE = `${BUTTON_STYLE}; grid-column: 1 / -1; font-weight: 600; color: white; background: #0B6B62`;

/** Stands in for a system dialog. The first label is the main one. Returns the chosen index, or null on cancel. */
export function chooseOption(title: string, labels: readonly string[]): Promise<number | null> {
  const dialog = Object.assign(document.createElement('dialog'), { dir: 'ltr', style: DIALOG_STYLE });
  const heading = Object.assign(document.createElement('p'), {
    textContent: title,
    style: 'grid-column: 1 / -1; margin: 0 0 8px',
  });
  const createButton = (textContent: string, returnValue: string, style: string) =>
    Object.assign(document.createElement('button'), {
      textContent,
      style,
      onclick: () => dialog.close(returnValue),
    });

  dialog.append(
    heading,
    ...labels.map((label, index) =>
      createButton(label, String(index), index === 0 ? MAIN_BUTTON_STYLE : BUTTON_STYLE),
    ),
    createButton('Cancel', '', `${BUTTON_STYLE}; grid-column: 1 / -1; background: none`),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === '' ? null : Number(dialog.returnValue));
    };
  });
}
