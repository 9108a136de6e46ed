export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  cssText = '',
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.style.cssText = cssText;
  return element;
}

/** Shows `content` where Android would show a system screen. Resolves to false on Escape. */
export function showSystemDialog(title: string, content: HTMLElement): Promise<boolean> {
  const dialog = createElement(
    'dialog',
    { ariaLabel: title },
    'width: 290px; border: 0; border-radius: 20px; font: 14px system-ui, sans-serif',
  );
  const form = createElement('form', { method: 'dialog' }, 'display: grid; gap: 12px');
  form.append(
    createElement('b', { textContent: `${title} (stand-in for Android)` }),
    content,
    createElement('button', { textContent: 'Done', value: 'done' }, 'min-height: 48px'),
  );
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'done');
    };
  });
}
